import { router, type Href } from 'expo-router';
import { showToast } from '@/components/ui';
import type { Services } from '@/state/services';

/** Leaves no earlier copy of the training screen, or of its setup, to go back to. */
export function showOverTabs(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(href);
}

/** Finishes the workout and shows its summary. False if it kept no session. */
export function finishWorkout({ training, logbook }: Services): boolean {
  const lifters = training.store.getState().workout?.lifters ?? [];
  const athleteIds = lifters.map(({ athleteId }) => athleteId);
  const sessionIds = training.finish();
  const lastId = sessionIds.at(-1);
  if (!lastId) {
    if (lifters.length > 0) showToast('Nothing was lifted, so no session was kept.');
    return false;
  }
  const lifted = sessionIds.map((id) => logbook.sessions.get(id)?.session.athleteId);
  showOverTabs(
    new Set([...athleteIds, ...lifted]).size === 1
      ? `/session/${lastId}`
      : `/group-summary?sessionIds=${sessionIds.join()}&athleteIds=${athleteIds.join()}`,
  );
  return true;
}
