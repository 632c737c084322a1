import type { Cue } from '@/domain/cues';

/** Every call returns at once. Volumes run from 0 to 1. */
export interface CuePlayer {
  /** Sounds at once. Only "target" waits, for the cue of the repetition that reached it. */
  play(cue: Cue, volume: number): void;
  /** Says the text after the cue that is playing, in place of anything not yet said. */
  speak(text: string, volume: number): void;
  /** A haptic tap. */
  tap(): void;
}
