import type { Announcer } from './announcer';
import type { OpenSet } from './openSet';
import type { Logbook } from '@/data/api';
import type { RepFacts } from '@/domain/deriveSet';
import type { Repetition, SetWithReps, Trace } from '@/domain/records';
import { captureWarning, stillMovement } from '@/domain/training/labCapture';
import { callFor } from '@/domain/training/repCue';
import { judgeMovements, looksLikeRepetition, MovementTracker, type Movement } from '@/kinematics';

/** Turns the encoder's movements into the repetitions of a set: judges, cues, then saves each. */
export class SetRecorder {
  readonly tracker = new MovementTracker((movement) => this.onMovement(movement));
  /** The lifter's usual range in earlier sets. */
  historyRangeM: number | null = null;
  private open: OpenSet | null = null;

  constructor(
    private readonly logbook: Logbook,
    private readonly announcer: Announcer,
    /** Someone lifted while no set was open. If a set is opened now, the lift counts in it. */
    private readonly onUncalledLift: () => void,
  ) {}

  /** Records into this set from now on, or into none. Returns what the set holds already. */
  aim(open: OpenSet | null, historyRangeM: number | null): SetWithReps | null {
    if (this.open && !open) this.tracker.beginSet();
    this.open = open;
    this.historyRangeM = historyRangeM;
    this.tracker.usualRangeM = judgeMovements(this.reps, historyRangeM).usualRangeM;
    return this.stored;
  }

  /** Ends a Lab capture and stores it. Returns a warning for the user, if it deserves one. */
  stopCapture(): string | null {
    const { trace, movement } = this.tracker.stopCapture();
    if (this.open) {
      const rep = this.repOf(movement ?? stillMovement(trace), this.open);
      const reps = [...this.reps, movement ? rep : { ...rep, strayReason: 'still' as const }];
      this.keep(
        this.open,
        reps,
        reps.map(() => true),
        new Map([[rep.id, trace]]),
      );
    }
    return captureWarning(movement);
  }

  get stored(): SetWithReps | null {
    return this.open && this.logbook.sets.get(this.open.set.id);
  }

  private get reps(): readonly Repetition[] {
    return this.stored?.reps ?? [];
  }

  private onMovement(movement: Movement): void {
    const shape = { ...movement, ...movement.measures };
    if (!this.open && looksLikeRepetition(shape, this.historyRangeM)) this.onUncalledLift();
    if (this.open?.session.mode !== 'auto') return;

    const lifted: RepFacts[] = [...this.reps];
    const extended = movement.extendsPrevious ? lifted.pop() : undefined;
    const rep = this.repOf(movement, this.open, extended);
    lifted.push(rep);
    const { verdicts, usualRangeM } = judgeMovements(lifted, this.historyRangeM);
    this.tracker.usualRangeM = usualRangeM;
    const judged = lifted.map((each, at) => ({
      ...each,
      strayReason: verdicts[at]?.stray ?? null,
    }));
    this.keep(
      this.open,
      judged,
      verdicts.map(({ settled }) => settled),
      new Map([[rep.id, movement.trace]]),
    );
  }

  private repOf(
    { startMs, endMs, measures, lowering, hasGap }: Movement,
    open: OpenSet,
    extended?: RepFacts,
  ): RepFacts {
    return {
      ...measures,
      id: extended?.id ?? this.logbook.recording.newId(open.session.startedAt),
      setId: open.set.id,
      recordedAt: new Date().toISOString(),
      startMs,
      endMs,
      lowering,
      hasGap,
      strayReason: null,
      userChoice: extended?.userChoice ?? null,
    };
  }

  private keep(
    open: OpenSet,
    reps: readonly RepFacts[],
    settled: readonly boolean[],
    traces: ReadonlyMap<string, Trace>,
  ): void {
    this.announcer.call(callFor(reps, settled, open.targets));
    const set = this.stored?.set ?? {
      ...open.set,
      sampleRateHz: Math.round(this.tracker.sampleRateHz),
    };
    this.logbook.recording.saveReps(open.session, set, reps, traces);
  }
}
