import type { Cue } from '@/domain/cues';

/** Every call returns at once. Volumes run from 0 to 1. */
export interface CuePlayer {
  play(cue: Cue, volume: number): void;
  /** Says the text after the cue that is playing, in place of anything not yet said. */
  speak(text: string, volume: number): void;
  /** A haptic tap. */
  tap(): void;
}
