import { router, type Href } from 'expo-router';
import { showToast } from '@/components/ui';
import type { Training } from '@/state/training/training';

/** Leaves no earlier copy of the training screen, or of its setup, to go back to. */
export function showOverTabs(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(href);
}

/** Finishes the workout and shows its summary. False if it kept no session. */
export function finishWorkout(training: Training): boolean {
  const lifters = training.store.getState().workout?.lifters ?? [];
  const athleteIds = lifters.map(({ athleteId }) => athleteId);
  const sessionIds = training.finish();
  if (sessionIds.length === 0) {
    if (lifters.length > 0) showToast('Nothing was lifted, so no session was kept.');
    return false;
  }
  showOverTabs(
    sessionIds.length === 1 && lifters.length === 1
      ? `/session/${sessionIds[0]}`
      : `/group-summary?sessionIds=${sessionIds.join()}&athleteIds=${athleteIds.join()}`,
  );
  return true;
}
