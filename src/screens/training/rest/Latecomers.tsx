import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useBodyMassGate } from '../useBodyMassGate';
import { SquareButton } from '@/components/ui';
import { withEntrants, type Workout } from '@/domain/training/workout';
import { AthleteSheet } from '@/screens/roster/AthleteSheet';
import { useServices } from '@/state/services';
import { lastOpeningLoadKg } from '@/state/training/pastSessions';

/** Adds athletes to the workout, each at their usual opening load or else at the bar's. */
export function Latecomers({ workout }: { workout: Workout }): ReactElement {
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

  return (
    <>
      <SquareButton icon={UserPlus} label="Add an athlete" onPress={() => setPicking(true)} />
      {picking && (
        <AthleteSheet
          chosen={[]}
          hidden={workout.lifters.map(({ athleteId }) => athleteId)}
          onDone={add}
          onClose={() => setPicking(false)}
        />
      )}
      {bodyMass.sheet}
    </>
  );
}
