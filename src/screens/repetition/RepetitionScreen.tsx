import { router } from 'expo-router';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactElement } from 'react';
import { MissingScreen } from '../shell/MissingScreen';
import { RepCurvesPanel } from './RepCurvesPanel';
import { RepVariables } from './RepVariables';
import { Button, Notice, Page, Row, Spotlight } from '@/components/ui';
import { canRestore, discardReason } from '@/domain/discardReason';
import { formatLoss, formatVelocity } from '@/domain/format';
import { HEADLINES } from '@/domain/headline';
import { repTitle } from '@/domain/setReview';
import { formatMass } from '@/domain/units';
import { findRep } from '@/state/review/repInSession';
import { useServices } from '@/state/services';
import { useLogbook } from '@/state/useLogbook';
import { useSettings } from '@/state/useSettings';

export function RepetitionScreen({ repId }: { repId: string }): ReactElement {
  const { reps } = useServices().logbook;
  const { massUnit } = useSettings();
  const found = useLogbook((logbook) => findRep(logbook, repId));
  if (!found) return <MissingScreen what="repetition" />;

  const { rep, count, set } = found;
  const place = `Set ${set.index} · ${formatMass(set.loadKg, massUnit)}`;
  return (
    <Page
      title={count ? `${repTitle(found)} of ${set.repCount}` : repTitle(found)}
      subtitle={`${found.athleteName} · ${found.exerciseName}`}
      footer={
        <Row>
          <StepButton label="Previous" toId={found.previousId} />
          <StepButton label="Next" toId={found.nextId} />
        </Row>
      }
    >
      {!count && (
        <Notice icon={CircleMinus} title="Not counted" message={`${discardReason(rep)}.`}>
          {canRestore(rep) && (
            <Button small grow label="Restore" onPress={() => reps.choose(rep.id, 'keep')} />
          )}
        </Notice>
      )}
      {rep.hasGap && (
        <Notice
          problem
          title="Gap in the signal"
          message="Some of the encoder’s samples never arrived, so these figures are less certain."
        />
      )}
      <Spotlight
        testID="repetition velocity"
        label={HEADLINES[found.headline].label}
        value={formatVelocity(found.velocityMs)}
        unit="m/s"
        detail={count ? `${place} · ${formatLoss(count.lossPct)} loss` : place}
      />
      <RepCurvesPanel rep={rep} movingMassKg={set.movingMassKg} />
      <RepVariables rep={rep} set={set} />
      {count && (
        <Button
          small
          kind="plain"
          icon={CircleMinus}
          label="Discard repetition"
          onPress={() => reps.choose(rep.id, 'discard')}
        />
      )}
    </Page>
  );
}

/** Steps within this screen, so the chosen curve and the scroll position stay for comparing. */
function StepButton({ label, toId }: { label: string; toId: string | undefined }): ReactElement {
  return (
    <Button
      small
      grow
      kind="soft"
      label={label}
      disabled={!toId}
      onPress={() => router.setParams({ id: toId })}
    />
  );
}
