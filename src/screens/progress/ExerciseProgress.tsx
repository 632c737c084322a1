import { router } from 'expo-router';
import ChartScatter from 'lucide-react-native/icons/chart-scatter';
import { useState, type ReactElement } from 'react';
import { PeriodSwitch } from './PeriodSwitch';
import { RecordRows } from './RecordRows';
import { TrendPanel } from './TrendPanel';
import { VelocityTrend } from './VelocityTrend';
import { Column, Pill } from '@/components/ui';
import { HEADLINES } from '@/domain/headline';
import type { Exercise } from '@/domain/records';
import { shownEstimate } from '@/domain/strength/oneRepMax';
import { CURRENT_WEEKS } from '@/domain/strength/recent';
import { usualLoad } from '@/domain/strength/trends';
import { readProgress } from '@/state/strength/progress';
import { useLogbook } from '@/state/useLogbook';
import { useSettings } from '@/state/useSettings';

export function ExerciseProgress({
  athleteId,
  exercise,
}: {
  athleteId: string;
  exercise: Exercise;
}): ReactElement {
  const { massUnit } = useSettings();
  const [weeks, setWeeks] = useState(CURRENT_WEEKS);
  const [chosenKg, setChosenKg] = useState<number>();
  const exerciseId = exercise.id;
  const { oneRepMax, velocities, bests, hasOlder } = useLogbook((logbook) =>
    readProgress(logbook, { athleteId, exerciseId }, weeks),
  );
  const atLoad = velocities.find(({ loadKg }) => loadKg === chosenKg) ?? usualLoad(velocities);

  return (
    <Column gap="m">
      <PeriodSwitch withAllTime weeks={weeks} hasOlder={hasOlder} onChange={setWeeks} />
      <TrendPanel
        title={exercise.includeBodyMass ? 'Estimated 1RM, external load' : 'Estimated 1RM'}
        trend={oneRepMax.map(({ at, value }) => ({ at, value: shownEstimate(value, massUnit) }))}
        unit={massUnit}
        formatValue={String}
        needs="The trend appears after two sessions with three or more loads, from light to heavy."
      >
        <Pill
          aria-label="Load–velocity profile"
          icon={ChartScatter}
          label="Profile"
          onPress={() =>
            router.navigate(`/one-rep-max?athleteId=${athleteId}&exerciseId=${exerciseId}`)
          }
        />
      </TrendPanel>
      {atLoad && (
        <>
          <VelocityTrend
            kind={HEADLINES[exercise.headline].short}
            trends={velocities}
            chosen={atLoad}
            onChoose={setChosenKg}
          />
          <RecordRows exerciseId={exerciseId} bests={bests} loadKg={atLoad.loadKg} />
        </>
      )}
    </Column>
  );
}
