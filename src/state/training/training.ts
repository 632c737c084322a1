import { createStore, type StoreApi } from 'zustand/vanilla';
import { createAnnouncer } from './announcer';
import { claimSet } from './claimSet';
import { finishOpenSessions } from './finishOpenSessions';
import { openSetOf, withNewSet, withoutDeleted, withUncalledSet } from './openSet';
import { recentRangeM, sessionsToSumUp } from './pastSessions';
import { createRestCues } from './restCues';
import { SetRecorder } from './setRecorder';
import type { TrainingState } from './trainingState';
import type { Logbook } from '@/data/api';
import { stillnessToEndMs } from '@/domain/training/handsFree';
import {
  afterEmptySet,
  afterSet,
  forNewVisit,
  isFromEarlierVisit,
  restEndsAt,
  withLifter,
  workoutSchema,
  type Workout,
} from '@/domain/training/workout';
import type { Adapters } from '@/ports/adapters';
import type { FrameSource } from '@/state/link/encoderLink';

interface Needs extends Pick<Adapters, 'cues' | 'restAlarm'> {
  logbook: Logbook;
  link: FrameSource;
  phone: Pick<Adapters['phone'], 'onForeground'>;
}

const iso = (ms: number): string => new Date(ms).toISOString();

/** Runs the workout in progress. It lives outside React, so recording outlasts any screen. */
export class Training {
  readonly store: StoreApi<TrainingState>;
  private readonly logbook: Logbook;
  private readonly recorder: SetRecorder;
  private readonly keep: (workout: Workout | null) => void;
  private readonly restUntil: (endsAtMs: number | null) => void;
  private stillnessToEndMs = Infinity;

  constructor({ logbook, link, cues, restAlarm, phone }: Needs) {
    const kept = logbook.memo('workout', workoutSchema);
    const announcer = createAnnouncer(cues, logbook.settings);
    this.logbook = logbook;
    this.keep = (workout) => kept.set(workout);
    this.restUntil = createRestCues(announcer, restAlarm, phone);
    this.store = createStore<TrainingState>(() => ({
      workout: kept.get(),
      running: false,
      live: null,
      capturing: false,
    }));
    this.recorder = new SetRecorder(logbook, announcer, () => this.onUncalledLift());
    link.onFrame((bytes, direction) => this.onFrames(bytes, direction));
    link.onBreak(() => this.onBreak());
    logbook.subscribe(() => this.followLogbook());
    phone.onForeground((inFront) => {
      if (inFront && this.store.getState().running && this.wasLeftOpen()) this.resume();
    });
  }

  /** Starts a workout with its first lifter's first set. */
  begin(workout: Workout): void {
    this.finish();
    this.run(withNewSet(this.logbook, workout, workout.lifters[0].athleteId, iso(Date.now())));
  }

  resume(): void {
    this.change((workout) => workout);
  }

  /** Changes the workout with one of the functions in domain/training/workout. */
  change(next: (workout: Workout) => Workout): void {
    const { workout } = this.store.getState();
    if (!workout) return;
    const leftOpen = this.wasLeftOpen();
    if (leftOpen) finishOpenSessions(this.logbook, null);
    this.run(next(leftOpen ? forNewVisit(workout) : workout));
  }

  startSet(athleteId: string): void {
    this.change((workout) =>
      workout.set ? workout : withNewSet(this.logbook, workout, athleteId, iso(Date.now())),
    );
  }

  endSet(endedAtMs = Date.now()): void {
    this.stopCapture();
    this.change(({ set, ...workout }) => {
      const ended = { ...workout, set: null };
      if (!set) return ended;
      this.logbook.recording.endSet(set.id, iso(endedAtMs));
      if (workout.unclaimedSetIds.includes(set.id)) return ended;
      return this.store.getState().live?.set.repCount
        ? afterSet(ended, workout.lifters[0].athleteId, endedAtMs)
        : afterEmptySet(ended, endedAtMs);
    });
  }

  /** Sets a lifter's load from now on, their set in progress included. */
  setLoad(athleteId: string, loadKg: number): void {
    const { workout, live } = this.store.getState();
    if (live && workout?.lifters[0].athleteId === athleteId)
      this.logbook.sets.correct(live.set.id, { loadKg });
    this.change((current) => withLifter(current, athleteId, { loadKg }));
  }

  choose(repId: string, choice: 'keep' | 'discard'): void {
    this.logbook.reps.choose(repId, choice);
    this.resume();
  }

  claim(setId: string, athleteId: string | null): void {
    this.change((workout) => claimSet(this.logbook, workout, setId, athleteId));
  }

  startCapture(): void {
    this.recorder.tracker.startCapture();
    this.show({ capturing: true });
  }

  /** Returns a warning for the user, if the capture deserves one. */
  stopCapture(): string | null {
    if (!this.store.getState().capturing) return null;
    const warning = this.recorder.stopCapture();
    this.show({ capturing: false });
    return warning;
  }

  /** Finishes every session that this phone has open. Returns those to sum up. */
  finish(): string[] {
    this.stopCapture();
    const { workout, running } = this.store.getState();
    const endedAt = running && !this.wasLeftOpen() ? iso(Date.now()) : null;
    this.run(null);
    finishOpenSessions(this.logbook, endedAt);
    return workout ? sessionsToSumUp(this.logbook, workout) : [];
  }

  barPositionM(): number {
    return this.recorder.tracker.positionM;
  }

  private wasLeftOpen(): boolean {
    const { workout } = this.store.getState();
    return workout !== null && isFromEarlierVisit(workout, Date.now());
  }

  private run(workout: Workout | null, running = workout !== null): void {
    if (!workout) this.recorder.tracker.interrupt();
    if (!workout?.set) this.dropCapture();
    const open = workout && openSetOf(this.logbook, workout);
    const live = this.recorder.aim(open, workout && recentRangeM(this.logbook, workout));
    this.show({ workout, live, running });
    this.keep(workout);
    this.restUntil(workout && running ? restEndsAt(workout) : null);
  }

  private show(change: Partial<TrainingState>): void {
    const { workout, live } = { ...this.store.getState(), ...change };
    this.stillnessToEndMs =
      workout && live
        ? stillnessToEndMs(
            workout,
            live.reps,
            this.recorder.historyRangeM,
            this.logbook.settings.get(),
          )
        : Infinity;
    this.store.setState(change);
  }

  private onFrames(bytes: Uint8Array, direction: 1 | -1): void {
    if (!this.store.getState().running) return;
    const { tracker } = this.recorder;
    tracker.feed(bytes, direction);
    if (tracker.captureIsFull) this.stopCapture();
    if (tracker.stillForMs >= this.stillnessToEndMs) this.endSet(Date.now() - tracker.stillForMs);
  }

  private onBreak(): void {
    this.recorder.tracker.interrupt();
    this.dropCapture();
  }

  private dropCapture(): void {
    if (!this.store.getState().capturing) return;
    this.recorder.tracker.stopCapture();
    this.show({ capturing: false });
  }

  private onUncalledLift(): void {
    if (this.store.getState().workout?.plan.mode !== 'auto') return;
    this.change((workout) => withUncalledSet(this.logbook, workout, iso(Date.now())));
  }

  /** Shows the set as it is saved or corrected, and drops whoever or whatever has been deleted. */
  private followLogbook(): void {
    const { workout, running } = this.store.getState();
    const left = workout && withoutDeleted(this.logbook, workout);
    if (workout && !left) this.finish();
    else if (left !== workout) this.run(left, running);
    else if (running && workout?.set) this.show({ live: this.recorder.stored });
  }
}
