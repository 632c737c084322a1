import type { Logbook } from '@/data/api';
import type { Cue } from '@/domain/cues';
import { formatVelocity } from '@/domain/format';
import type { Call } from '@/domain/training/repCue';
import type { CuePlayer } from '@/ports/cues';

export interface Announcer {
  sound(cue: Cue): void;
  call(call: Call): void;
}

/** Plays cues as the user's audio settings ask. */
export function createAnnouncer(cues: CuePlayer, settings: Logbook['settings']): Announcer {
  const sound = (cue: Cue): void => {
    const { audioOn, volume } = settings.get();
    if (audioOn) cues.play(cue, volume);
  };

  const call = ({ cue, reachedTarget, velocityMs }: Call): void => {
    sound(cue);
    cues.tap();
    if (reachedTarget) sound('target');
    const { audioOn, speakVelocity, volume } = settings.get();
    if (audioOn && speakVelocity && velocityMs !== null)
      cues.speak(formatVelocity(velocityMs), volume);
  };

  return { sound, call };
}
