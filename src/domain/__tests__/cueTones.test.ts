import { readFileSync } from 'node:fs';
import { CUE_TONES, cueLengthMs } from '../cueTones';
import type { Cue } from '../cues';

test.each(Object.keys(CUE_TONES) as Cue[])(
  'the bundled %s sound starts at once, is loud and has its tones',
  (cue) => {
    const wav = readFileSync(`assets/sounds/${cue}.wav`);
    const perMs = wav.readUInt32LE(24) / 1000;
    const samples = Array.from(
      { length: wav.readUInt32LE(40) / 2 },
      (_, n) => wav.readInt16LE(44 + 2 * n) / 0x8000,
    );

    expect(samples.length / perMs).toBeCloseTo(cueLengthMs(cue), 0);
    expect(samples.slice(0, 3 * perMs).some((level) => Math.abs(level) > 0.8)).toBe(true);
    for (const { hz, atMs, forMs } of CUE_TONES[cue]) {
      const tone = samples.slice(atMs * perMs, (atMs + forMs) * perMs);
      const cycles = tone.filter((level, n) => level > 0 && tone[n - 1] <= 0).length;
      expect(cycles / (forMs / 1000) / hz).toBeCloseTo(1, 1);
    }
  },
);
