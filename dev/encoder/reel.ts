import type { Trace } from '@/kinematics';
import { sample, toFrames, type Motion } from '../lifts';

/** A usual Bluetooth connection interval. */
const SEND_EVERY_MS = 30;
const FRAMES_PER_NOTIFICATION = 30;
const LONGEST_CATCH_UP_MS = 120_000;
/** A jump in a file's clock is passed on, but not waited for. */
const LONGEST_WAIT_MS = 1000;

/** The measuring half of an encoder: a clock, a cord, and the frames that they make. */
export interface Reel {
  /**
   * Moves the cord on from where it is, after anything already playing. With `atOnce` the frames
   * are sent before this returns, and the encoder's clock runs ahead by as much.
   */
  play(movement: Motion | Trace, options?: { atOnce?: boolean }): Promise<void>;
  /** Ends whatever is playing, and holds the cord where it is. */
  stop(): void;
  setRate(rateHz: number): void;
  /** Sets the clock and the position back to zero. */
  zero(): void;
  /** With no receiver the cord still moves, and its frames are lost. */
  sendTo(receiver: ((bytes: Uint8Array) => void) | null): void;
}

export function createReel(): Reel {
  const queue: { trace: Trace; next: number; done(): void }[] = [];
  let receiver: ((bytes: Uint8Array) => void) | null = null;
  let timer: ReturnType<typeof setInterval> | undefined;
  let rateHz = 100;
  let clockMs = 0;
  let positionUm = 0;
  let owedMs = 0;

  function nextStep(): { ms: number; um: number } {
    if (!queue[0]?.next) return { ms: 1000 / rateHz, um: 0 };
    const { trace, next } = queue[0];
    return {
      ms: (trace.tMs[next]! - trace.tMs[next - 1]!) | 0,
      um: trace.posUm[next]! - trace.posUm[next - 1]!,
    };
  }

  /** Takes samples and sends them for as long as `isDue` allows each one's wait. */
  function run(isDue: (waitMs: number) => boolean): void {
    const tMs: number[] = [];
    const posUm: number[] = [];
    const notify = (): void => {
      const batch = {
        tMs: Int32Array.from(tMs.splice(0)),
        posUm: Int32Array.from(posUm.splice(0)),
      };
      if (batch.tMs.length > 0) receiver?.(toFrames(batch));
    };
    for (;;) {
      const { ms, um } = nextStep();
      if (!isDue(Math.min(LONGEST_WAIT_MS, Math.max(0, ms)))) break;
      tMs.push((clockMs += ms));
      posUm.push((positionUm += um));
      if (queue[0] && ++queue[0].next >= queue[0].trace.tMs.length) queue.shift()!.done();
      if (tMs.length === FRAMES_PER_NOTIFICATION) notify();
    }
    notify();
    keepTime();
  }

  function spend(waitMs: number): boolean {
    if (waitMs > owedMs) return false;
    owedMs -= waitMs;
    return true;
  }

  /** Runs the timer only while there is something to play or someone to hear it. */
  function keepTime(): void {
    if (!receiver && queue.length === 0) {
      clearInterval(timer);
      timer = undefined;
      return;
    }
    let lastMs = performance.now();
    timer ??= setInterval(() => {
      const nowMs = performance.now();
      owedMs += Math.min(LONGEST_CATCH_UP_MS, Math.max(0, nowMs - lastMs));
      lastMs = nowMs;
      run(spend);
    }, SEND_EVERY_MS);
  }

  return {
    play: (movement, { atOnce = false } = {}) =>
      new Promise((done) => {
        const trace = 'tMs' in movement ? movement : sample(movement, { rateHz });
        queue.push({ trace, next: 0, done });
        run(() => atOnce && queue.length > 0);
      }),
    stop: () => queue.splice(0).forEach(({ done }) => done()),
    setRate: (given) => void (rateHz = given),
    zero: () => void (clockMs = positionUm = 0),
    sendTo(given) {
      receiver = given;
      // The first frame needs no timer, so a test can connect while its clock is paused.
      let greetings = given ? 1 : 0;
      run(() => greetings-- > 0);
    },
  };
}
