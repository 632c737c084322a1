import type { Href } from 'expo-router';
import type { Training } from '@/state/training/training';

/** Finishes the workout, and returns the route of its summary. Null if it kept no session. */
export function finishWorkout(training: Training): Href | null {
  const lifters = training.store.getState().workout?.lifters ?? [];
  const sessionIds = training.finish();
  const [id] = sessionIds;
  if (!id) return null;
  if (sessionIds.length === 1 && lifters.length === 1)
    return { pathname: '/session/[id]', params: { id } };
  const athleteIds = lifters.map(({ athleteId }) => athleteId);
  return {
    pathname: '/group-summary',
    params: { sessionIds: sessionIds.join(), athleteIds: athleteIds.join() },
  };
}
