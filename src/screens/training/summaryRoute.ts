import type { Href } from 'expo-router';

/** Where a finished workout leads. Null if it kept no session. */
export function summaryRoute(sessionIds: readonly string[]): Href | null {
  const [id, ...others] = sessionIds;
  if (!id) return null;
  return others.length === 0
    ? { pathname: '/session/[id]', params: { id } }
    : { pathname: '/group-summary', params: { sessionIds: sessionIds.join(',') } };
}
