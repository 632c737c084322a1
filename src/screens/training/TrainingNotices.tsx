import type { ReactElement } from 'react';
import { LinkBanner } from '../device/LinkBanner';
import { StorageNotice } from '../shell/StorageNotice';
import { WhoseSet } from './WhoseSet';
import type { Workout } from '@/domain/training/workout';
import { useServices } from '@/state/services';
import type { Turn } from '@/state/training/useLineUp';

/** Whatever needs the coach's attention during a set or a rest. */
export function TrainingNotices({
  workout,
  turns,
}: {
  workout: Workout;
  turns: readonly Turn[];
}): ReactElement {
  const { training } = useServices();
  // An earlier set is asked about at rest, so that the question never covers someone else's lift.
  const unclaimed = workout.unclaimedSetIds.find((id) => !workout.set || id === workout.set.id);
  return (
    <>
      <LinkBanner onEndSet={workout.set ? () => training.endSet() : undefined} />
      <StorageNotice />
      {unclaimed && <WhoseSet setId={unclaimed} turns={turns} />}
    </>
  );
}
