/** The ids in a route's parameter, as in "?athleteIds=a,b". A repeated one comes as a list. */
export function idsIn(parameter: string | string[] = []): string[] {
  return String(parameter).split(',').filter(Boolean);
}
