import type { Cue } from '@/domain/cues';
import { createCuePlayer } from '@/lib/cuePlayer';
import type { CuePlayer } from '@/ports/cues';
import type { FaultReporter } from '@/ports/faults';

export interface LoggedCues extends CuePlayer {
  played: { cue: Cue; volume: number; atMs: number }[];
  spoken: string[];
  taps: number;
}

/** The app's real sounds, with a log of what was played for the panel and the tests. */
export function createLoggedCues(faults: FaultReporter): LoggedCues {
  const real = createCuePlayer(faults);
  /** A browser refuses sound and vibration until the page has been touched. */
  const allowed = (): boolean => navigator.userActivation.hasBeenActive;
  const cues: LoggedCues = {
    played: [],
    spoken: [],
    taps: 0,
    play(cue, volume) {
      cues.played.push({ cue, volume, atMs: performance.now() });
      if (allowed()) real.play(cue, volume);
    },
    speak(text, volume) {
      cues.spoken.push(text);
      if (allowed()) real.speak(text, volume);
    },
    tap() {
      cues.taps += 1;
      if (allowed()) real.tap();
    },
  };
  return cues;
}
