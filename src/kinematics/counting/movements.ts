import { MAX_DURATION_MS, MIN_DISTANCE_M, MIN_DURATION_MS } from '../definitions';
import { LEAST_PART_M } from '../signal/edges';
import { measuresOf } from '../signal/measures';
import { type Phase, phaseOf } from '../signal/phase';
import { heightOf, joined, type Stroke } from '../stream/strokes';
import { cut } from '../trace';
import type { Movement, Trace } from '../types';
import { type Descent, descentBefore, descentWith, loweringOf, samplesOf } from './lowering';
import { resumes } from './stalls';

/** A stroke is measured only if its rough size is within this factor of passing the filter. */
const ROUGHLY = 1.25;

/** A failing sensor's scatter adds up to rises of a few times its size. A lift is hundreds. */
const LEAST_OVER_NOISE = 40;

interface Lift {
  stroke: Stroke;
  descent: Descent | null;
  isReported: boolean;
}

/** Joins the parts of a stalled lift, pairs it with its lowering, and applies the filter. */
export class MovementBuilder {
  private descent: Descent | null = null;
  private lift: Lift | null = null;

  forgetLift(): void {
    this.lift = null;
  }

  forgetAll(): void {
    this.lift = this.descent = null;
  }

  /** Takes each stroke as it closes, and returns the movement that it completes, if any. */
  add(stroke: Stroke, log: Trace, usualRangeM: number | null): Movement | null {
    if (stroke.direction === -1) {
      this.descent = descentWith(stroke, this.descent, log);
      return null;
    }
    if (heightOf(stroke) < LEAST_PART_M) return null;
    const lift = (this.lift = this.liftWith(stroke, usualRangeM));
    const movement = filtered(lift, log);
    if (movement) {
      lift.isReported = true;
      this.descent = null;
    }
    return movement;
  }

  private liftWith(rise: Stroke, usualM: number | null): Lift {
    const { lift, descent } = this;
    const loweredM = lift?.descent ? heightOf(lift.descent.stroke) : null;
    if (lift && resumes(lift.stroke, rise, { usualM, loweredM })) {
      return { ...lift, stroke: joined(lift.stroke, rise) };
    }
    return { stroke: rise, descent: descentBefore(rise, descent), isReported: false };
  }
}

function filtered(lift: Lift, log: Trace): Movement | null {
  const { stroke, descent } = lift;
  const isEndless = stroke.endMs - stroke.startMs > MAX_DURATION_MS * ROUGHLY;
  if (isEndless || heightOf(stroke) * ROUGHLY < MIN_DISTANCE_M) return null;
  const phase = phaseOf(cut(log, stroke), 1);
  if (!phase || !passesFilter(phase)) return null;
  if (phase.distanceM < LEAST_OVER_NOISE * phase.signal.noiseM) return null;
  return movementOf(lift, phase, samplesOf(stroke, descent, log));
}

export function movementOf(lift: Lift, phase: Phase, trace: Trace): Movement {
  const { stroke, descent, isReported } = lift;
  return {
    startMs: phase.startMs,
    endMs: phase.endMs,
    measures: measuresOf(phase),
    lowering: descent && loweringOf(descent, phase),
    hasGap: phase.hasGap || stroke.isCutShort,
    extendsPrevious: isReported,
    trace,
  };
}

/** Judged to the millimetre and the millisecond, so that a rise of exactly 0.10 m passes. */
function passesFilter({ distanceM, startMs, endMs }: Phase): boolean {
  const durationMs = Math.round(endMs - startMs);
  return (
    Math.round(distanceM * 1000) >= MIN_DISTANCE_M * 1000 &&
    durationMs >= MIN_DURATION_MS &&
    durationMs <= MAX_DURATION_MS
  );
}
