import type { SetWithReps } from '@/domain/records';
import type { Workout } from '@/domain/training/workout';

export interface TrainingState {
  workout: Workout | null;
  /** False for a workout found at launch, until the user resumes it. */
  running: boolean;
  /** The set in progress, from its first repetition on. */
  live: SetWithReps | null;
  /** Between Record and Stop in Lab mode. */
  capturing: boolean;
}

export function isLifting({ running, workout }: TrainingState): boolean {
  return running && Boolean(workout?.set);
}
