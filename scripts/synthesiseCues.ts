import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { CUE_TONES, cueLengthMs, type Tone } from '@/domain/cueTones';
import type { Cue } from '@/domain/cues';

const RATE_HZ = 44_100;
/** Overtones spread a cue over several bands, so that no one note of the music hides it. */
const HARMONIC_LEVELS = [1, 0.3, 0.4, 0.1];
/** Just long enough not to click. */
const ATTACK_MS = 1;
const RELEASE_MS = 15;
/** One decibel under full scale, which leaves room for the phone's resampling. */
const PEAK = 0.89 * 0x7fff;

function levelAt({ hz, atMs, forMs }: Tone, timeMs: number): number {
  const ms = timeMs - atMs;
  const envelope = Math.max(0, Math.min(1, ms / ATTACK_MS, (forMs - ms) / RELEASE_MS));
  const phase = (2 * Math.PI * hz * ms) / 1000;
  return HARMONIC_LEVELS.reduce(
    (sum, level, n) => sum + envelope * level * Math.sin((n + 1) * phase),
    0,
  );
}

function samplesOf(cue: Cue): Int16Array {
  const wave = Array.from({ length: Math.ceil((cueLengthMs(cue) * RATE_HZ) / 1000) }, (_, n) =>
    CUE_TONES[cue].reduce((sum, tone) => sum + levelAt(tone, (n * 1000) / RATE_HZ), 0),
  );
  const loudest = wave.reduce((most, level) => Math.max(most, Math.abs(level)), 0);
  return Int16Array.from(wave, (level) => Math.round((level / loudest) * PEAK));
}

/** 16-bit mono PCM. */
function wavOf(samples: Int16Array): Buffer {
  const u32 = (...values: number[]): Buffer => Buffer.from(Uint32Array.from(values).buffer);
  const u16 = (...values: number[]): Buffer => Buffer.from(Uint16Array.from(values).buffer);
  const chunk = (id: string, ...parts: Buffer[]): Buffer => {
    const body = Buffer.concat(parts);
    return Buffer.concat([Buffer.from(id), u32(body.length), body]);
  };
  const format = chunk('fmt ', u16(1, 1), u32(RATE_HZ, RATE_HZ * 2), u16(2, 16));
  return chunk('RIFF', Buffer.from('WAVE'), format, chunk('data', Buffer.from(samples.buffer)));
}

for (const cue of Object.keys(CUE_TONES) as Cue[]) {
  writeFileSync(join(__dirname, '../assets/sounds', `${cue}.wav`), wavOf(samplesOf(cue)));
}
