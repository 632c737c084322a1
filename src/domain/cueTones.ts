import type { Cue } from './cues';

export interface Tone {
  hz: number;
  atMs: number;
  forMs: number;
}

const tone = (hz: number, atMs: number, forMs: number): Tone => ({ hz, atMs, forMs });

/**
 * What each cue sounds like. The cues differ in rhythm as well as pitch, and lie above most of the
 * energy of music, where a phone's speaker is loudest. After a change, run `npm run sounds`.
 */
export const CUE_TONES: Record<Cue, readonly Tone[]> = {
  single: [tone(1760, 0, 130)],
  double: [tone(2093, 0, 90), tone(2093, 150, 90)],
  long: [tone(1319, 0, 900)],
  low: [tone(1109, 0, 130), tone(784, 150, 230)],
  target: [tone(1568, 0, 90), tone(1976, 110, 90), tone(2349, 220, 220)],
  restWarning: [tone(1175, 0, 80), tone(1175, 240, 80), tone(1175, 480, 80)],
  restOver: [tone(1175, 0, 160), tone(2349, 200, 560)],
};

export function cueLengthMs(cue: Cue): number {
  return Math.max(...CUE_TONES[cue].map(({ atMs, forMs }) => atMs + forMs));
}
