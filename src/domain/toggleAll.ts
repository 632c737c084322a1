/** Adds the items that are missing, in order, or removes them all if none is. */
export function toggleAll(chosen: readonly string[], items: readonly string[]): string[] {
  const joined = new Set([...chosen, ...items]);
  if (joined.size === chosen.length) items.forEach((item) => joined.delete(item));
  return [...joined];
}
