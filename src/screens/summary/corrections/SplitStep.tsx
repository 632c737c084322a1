import { useState, type ReactElement } from 'react';
import { Button, Notice, RowGroup, showToast, TickRow } from '@/components/ui';
import { discardReason } from '@/domain/discardReason';
import { formatSeconds, formatVelocity } from '@/domain/format';
import type { LiftSet, Session } from '@/domain/records';
import { repTitle, reviewReps, splitPoints } from '@/domain/setReview';
import { headingOf } from '@/state/review/sessionHeading';
import { useServices } from '@/state/services';
import { useLogbook } from '@/state/useLogbook';

interface SplitStepProps {
  session: Session;
  set: LiftSet;
  onDone: () => void;
}

export function SplitStep({ session, set, onDone }: SplitStepProps): ReactElement {
  const { sets } = useServices().logbook;
  const points = useLogbook((logbook) => {
    const reps = logbook.sets.get(set.id)?.reps ?? [];
    return splitPoints(reviewReps(reps, headingOf(logbook, session).headline));
  });
  const [firstRepId, setFirstRepId] = useState(points.find(({ likeliest }) => likeliest)?.rep.id);

  if (!firstRepId) {
    return <Notice title="Nothing to split" message="This set holds only one movement." />;
  }

  const split = (): void => {
    sets.split(set.id, firstRepId);
    showToast(`Set ${set.index} is now two sets`);
    onDone();
  };
  return (
    <>
      <RowGroup label="The new set starts with">
        {points.map((point) => (
          <TickRow
            key={point.rep.id}
            role="radio"
            title={repTitle(point)}
            detail={
              point.count
                ? `${formatSeconds(point.waitS)} after the last`
                : discardReason(point.rep)
            }
            value={`${formatVelocity(point.velocityMs)} m/s`}
            on={point.rep.id === firstRepId}
            onChange={() => setFirstRepId(point.rep.id)}
          />
        ))}
      </RowGroup>
      <Button label="Split set" onPress={split} />
    </>
  );
}
