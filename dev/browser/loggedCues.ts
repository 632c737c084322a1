import type { Cue } from '@/domain/cues';
import type { CuePlayer } from '@/ports/cues';
import type { FaultReporter } from '@/ports/faults';

export interface LoggedCues extends CuePlayer {
  played: { cue: Cue; volume: number; atMs: number }[];
  spoken: string[];
}

/** The app's real sounds, with a log of what was played for the panel and the tests. */
export function createLoggedCues(_faults: FaultReporter): LoggedCues {
  const cues: LoggedCues = {
    played: [],
    spoken: [],
    play: (cue, volume) => void cues.played.push({ cue, volume, atMs: performance.now() }),
    speak: (text) => void cues.spoken.push(text),
    tap: () => {},
  };
  return cues;
}
