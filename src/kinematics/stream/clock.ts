/** Swapped or repeated notifications stay within this. A larger leap needs a second frame's word. */
const TRUSTED_STEP_MS = 500;

/** A clock that leaps further forward than this has restarted, like one that leaps back. */
const LONGEST_SILENCE_MS = 3_600_000;

interface SampleSink {
  add: (timeMs: number, posUm: number) => void;
}

/** Turns the encoder's stamps, which wrap and restart, into ms since its first frame. */
export class Clock {
  nowMs = 0;
  private newestStamp: number | null = null;
  /** The last step forward. A restart is taken to last as long, since the stamps cannot say. */
  private frameMs = 1;
  private mayRestart = false;
  /** A stamp that waits to be confirmed, with its one or, at 2000 Hz, two samples. */
  private leap: { stamp: number; positionsUm: number[] } | null = null;

  constructor(private readonly sink: SampleSink) {}

  get hasStarted(): boolean {
    return this.newestStamp !== null;
  }

  /** The next stamp is taken as it comes, and is never a late one. */
  interrupt(): void {
    this.mayRestart = true;
  }

  add(stamp: number, posUm: number): void {
    if (this.mayRestart) this.leapTo(stamp);
    // A 32-bit difference is right across a wrap.
    const stepMs = (stamp - (this.newestStamp ?? stamp)) | 0;
    if (stepMs > TRUSTED_STEP_MS || stepMs < -TRUSTED_STEP_MS) {
      this.addAfterLeap(stamp, posUm);
      return;
    }
    const timeMs = this.nowMs + stepMs;
    if (stepMs >= 0) {
      this.nowMs = timeMs;
      this.frameMs = stepMs || 1;
      this.newestStamp = stamp;
    }
    this.leap = null;
    this.sink.add(timeMs, posUm);
  }

  private addAfterLeap(stamp: number, posUm: number): void {
    const { leap } = this;
    if (!leap || Math.abs((stamp - leap.stamp) | 0) > TRUSTED_STEP_MS) {
      this.leap = { stamp, positionsUm: [posUm] };
    } else if (stamp === leap.stamp) {
      leap.positionsUm[1] = posUm;
    } else {
      this.leapTo(leap.stamp);
      for (const waitingUm of leap.positionsUm) this.add(leap.stamp, waitingUm);
      this.add(stamp, posUm);
    }
  }

  private leapTo(stamp: number): void {
    const silenceMs = (stamp - this.newestStamp!) | 0;
    this.nowMs += silenceMs > 0 && silenceMs <= LONGEST_SILENCE_MS ? silenceMs : this.frameMs;
    this.newestStamp = stamp;
    this.mayRestart = false;
  }
}
