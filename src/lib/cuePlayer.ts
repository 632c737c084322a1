import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import * as Speech from 'expo-speech';
import { cueLengthMs } from '@/domain/cueTones';
import type { Cue } from '@/domain/cues';
import type { CuePlayer } from '@/ports/cues';
import type { FaultReporter } from '@/ports/faults';

/** The silence between a cue and what follows it. */
const BREATH_MS = 80;

/** Runs a step whose failure is reported, and must never reach the set being recorded. */
type Attempt = (step: () => unknown) => void;
type Sound = (volume: number) => Promise<void>;

/** A loaded sound that is wound back as it ends, so that the next play has nothing to wait for. */
function loadSound(asset: number, attempt: Attempt): Sound {
  const player = createAudioPlayer(asset, { keepAudioSessionActive: true });
  let atStart = true;
  player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
    if (!didJustFinish) return;
    attempt(async () => {
      player.pause();
      await player.seekTo(0, 0, 0);
      atStart = true;
    });
  });
  return async (volume) => {
    if (!atStart) await player.seekTo(0, 0, 0);
    atStart = false;
    player.volume = volume;
    player.play();
  };
}

export function createCuePlayer(faults: FaultReporter): CuePlayer {
  const attempt: Attempt = async (step) => {
    try {
      await step();
    } catch (error) {
      faults.report(error, 'device');
    }
  };
  attempt(() => setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }));

  const sounds: Record<Cue, Sound> = {
    single: loadSound(require('../../assets/sounds/single.wav'), attempt),
    double: loadSound(require('../../assets/sounds/double.wav'), attempt),
    long: loadSound(require('../../assets/sounds/long.wav'), attempt),
    low: loadSound(require('../../assets/sounds/low.wav'), attempt),
    target: loadSound(require('../../assets/sounds/target.wav'), attempt),
    restWarning: loadSound(require('../../assets/sounds/restWarning.wav'), attempt),
    restOver: loadSound(require('../../assets/sounds/restOver.wav'), attempt),
  };
  let quietAtMs = 0;
  let unsaid: ReturnType<typeof setTimeout> | undefined;
  const untilQuietMs = (): number => Math.max(0, quietAtMs - performance.now());

  return {
    play(cue, volume) {
      const waitMs = cue === 'target' ? untilQuietMs() : 0;
      const sound = (): void => attempt(() => sounds[cue](volume));
      if (waitMs > 0) setTimeout(sound, waitMs);
      else sound();
      quietAtMs = Math.max(quietAtMs, performance.now() + waitMs + cueLengthMs(cue) + BREATH_MS);
    },
    speak(text, volume) {
      const say = async (): Promise<void> => {
        await Speech.stop();
        Speech.speak(text, { volume, language: 'en', rate: 1.1 });
      };
      clearTimeout(unsaid);
      unsaid = setTimeout(() => attempt(say), untilQuietMs());
    },
    tap: () => void attempt(() => impactAsync(ImpactFeedbackStyle.Medium)),
  };
}
