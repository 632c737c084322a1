import type { Athlete, Exercise, LiftSet, Session } from './records';

type BodyMass = Pick<LiftSet, 'bodyMassKg' | 'includeBodyMass'>;

export interface Destination {
  athlete: Athlete;
  exercise: Exercise;
}

/** A moved set keeps its body mass with the same athlete, and its use of it in the same exercise. */
export function bodyMassAfterMove(
  set: BodyMass,
  from: Pick<Session, 'athleteId' | 'exerciseId'>,
  { athlete, exercise }: Destination,
): BodyMass {
  return {
    bodyMassKg: (from.athleteId === athlete.id ? set.bodyMassKg : null) ?? athlete.bodyMassKg,
    includeBodyMass: (from.exerciseId === exercise.id ? set : exercise).includeBodyMass,
  };
}
