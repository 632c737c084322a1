import { useState, type ReactElement } from 'react';
import { useBodyMassGate } from '../useBodyMassGate';
import { withEntrants, type Workout } from '@/domain/training/workout';
import { AthleteSheet } from '@/screens/roster/AthleteSheet';
import { useServices } from '@/state/services';
import { lastOpeningLoadKg } from '@/state/training/pastSessions';

/** Adds athletes to the workout, each at their usual opening load or else at the bar's. */
export function useLatecomers(workout: Workout): { sheet: ReactElement | null; pick: () => void } {
  const { logbook, training } = useServices();
  const [picking, setPicking] = useState(false);
  const bodyMass = useBodyMassGate();
  const { exerciseId } = workout.plan;

  const add = (athleteIds: string[]): void => {
    setPicking(false);
    const entrants = athleteIds.map((athleteId) => ({
      athleteId,
      loadKg: lastOpeningLoadKg(logbook, athleteId, exerciseId) ?? workout.lifters[0].loadKg,
    }));
    const proceed = (): void => training.change((now) => withEntrants(now, entrants));
    bodyMass.check({ exerciseId, athleteIds, proceed });
  };

  const sheet = picking ? (
    <AthleteSheet
      chosen={[]}
      hidden={workout.lifters.map(({ athleteId }) => athleteId)}
      onDone={add}
      onClose={() => setPicking(false)}
    />
  ) : (
    bodyMass.sheet
  );
  return { sheet, pick: () => setPicking(true) };
}
