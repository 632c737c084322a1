import { useState, type ReactElement } from 'react';
import { BodyMassSheet } from '../../roster/BodyMassSheet';
import { RecordPicker } from './RecordPicker';
import { Button, Txt } from '@/components/ui';
import { bodyMassAfterMove, type Destination } from '@/domain/movedSet';
import type { LiftSet, Session } from '@/domain/records';
import { useLogbook } from '@/state/useLogbook';

interface MoveStepProps {
  session: Session;
  set: LiftSet;
  onMove: (to: Destination) => void;
}

export function MoveStep({ session, set, onMove }: MoveStepProps): ReactElement {
  const [athleteId, setAthleteId] = useState(session.athleteId);
  const [exerciseId, setExerciseId] = useState(session.exerciseId);
  const [askingMass, setAskingMass] = useState(false);
  const { athletes, exercises } = useLogbook((logbook) => ({
    athletes: logbook.athletes
      .list()
      .filter((one) => !one.archived || one.id === session.athleteId),
    exercises: logbook.exercises
      .list()
      .filter((one) => !one.retired || one.id === session.exerciseId),
  }));
  const athlete = athletes.find(({ id }) => id === athleteId);
  const exercise = exercises.find(({ id }) => id === exerciseId);
  const stays = athleteId === session.athleteId && exerciseId === session.exerciseId;
  const to = athlete && exercise && !stays ? { athlete, exercise } : null;

  function move(): void {
    if (!to) return;
    const { includeBodyMass, bodyMassKg } = bodyMassAfterMove(set, session, to);
    if (includeBodyMass && bodyMassKg === null) setAskingMass(true);
    else onMove(to);
  }

  return (
    <>
      <RecordPicker label="Athlete" choices={athletes} chosen={athlete} onChange={setAthleteId} />
      <RecordPicker
        label="Exercise"
        choices={exercises}
        chosen={exercise}
        onChange={setExerciseId}
      />
      <Txt type="caption" colour="muted">
        The set takes its repetitions along. It joins their session from the same visit, or starts a
        new one.
      </Txt>
      <Button label="Move set" disabled={!to} onPress={move} />
      {askingMass && to && (
        <BodyMassSheet
          athleteIds={[to.athlete.id]}
          reason={`${to.exercise.name} counts body mass in force and power.`}
          onDone={() => onMove(to)}
          onClose={() => setAskingMass(false)}
        />
      )}
    </>
  );
}
