import { START_VELOCITY_MS } from '../definitions';
import type { Conditioned } from './condition';
import type { Edge } from './edges';
import { valueAt } from './grid';
import { type Readings, readingsWithin } from './readings';

/** The readings that a corner is fitted to: few enough that two terms describe the movement. */
const INSIDE_MS = 80;
const OUTSIDE_MS = 50;

/** Twice the four numbers that a corner has to choose. A slower recording shows no corners. */
const FEWEST_READINGS = 8;

/** Smoothing moves a corner outward by up to 40 ms. The search starts inside, and halves its step. */
const FIRST_STEP_MS = 16;
const LAST_STEP_MS = 0.25;

/** A corner is too gentle for the encoder to show unless the bar moves one step within this. */
const SHOWN_WITHIN_MS = 30;

/** At a dead edge the velocity jumps by at least twice the starting velocity. */
const LEAST_JUMP_M_PER_MS = (2 * START_VELOCITY_MS) / 1000;

interface Shape {
  kind: Edge['kind'];
  /** The bar's distance from the corner is a sum of these two terms, at `ms` into the phase. */
  lead: (ms: number) => number;
  next: (ms: number) => number;
  /** It is believed when its misfit is under this share of that of the more supple smooth curve. */
  misfitShare: number;
}

const outside = (ms: number): number => (ms < 0 ? ms : 0);
const linear = (ms: number): number => (ms > 0 ? ms : 0);
const square = (ms: number): number => (ms > 0 ? ms * ms : 0);
const cube = (ms: number): number => (ms > 0 ? ms * ms * ms : 0);
const fourth = (ms: number): number => (ms > 0 ? ms * ms * ms * ms : 0);

const FROM_REST: Shape = { kind: 'dead', lead: linear, next: square, misfitShare: 0.5 };
const REVERSED: Shape = { kind: 'dead', lead: linear, next: outside, misfitShare: 0.5 };
const BRAKED: Shape = { kind: 'rest', lead: square, next: cube, misfitShare: 2.5 };
const EASED: Shape = { kind: 'rest', lead: cube, next: fourth, misfitShare: 1.5 };

/** The exact start of a lift that is at full speed at once. Any other start is left as it is. */
export function sharpStart(signal: Conditioned, curve: Float64Array, start: Edge): Edge {
  return cornerNear(start, 1, [FROM_REST, REVERSED], signal, curve) ?? start;
}

/** The exact end of a lift that stops short, where a smooth curve runs on past it. */
export function sharpEnd(signal: Conditioned, curve: Float64Array, end: Edge): Edge {
  return (
    cornerNear(end, -1, [FROM_REST, REVERSED], signal, curve) ??
    cornerNear(end, -1, [BRAKED, EASED], signal, curve) ??
    end
  );
}

function cornerNear(
  { timeMs: edgeMs }: Edge,
  inward: 1 | -1,
  shapes: Shape[],
  { readings, stepM }: Conditioned,
  curve: Float64Array,
): Edge | null {
  const [beforeMs, afterMs] = inward === 1 ? [OUTSIDE_MS, INSIDE_MS] : [INSIDE_MS, OUTSIDE_MS];
  const near = readingsWithin(readings, edgeMs - beforeMs, edgeMs + afterMs);
  if (near.timeMs.length < FEWEST_READINGS) return null;

  let best: Edge | null = null;
  let toBeat = near.timeMs.reduce(
    (sum, timeMs, at) =>
      sum + near.weight[at]! * (near.positionM[at]! - valueAt(curve, timeMs)) ** 2,
    0,
  );
  for (const shape of shapes) {
    const fitInside = (ms: number): Fit => fitAt(edgeMs + inward * ms, shape, near, inward);
    const { timeMs, positionM, ofLead, misfit } = closestFit(fitInside);
    const leastLead =
      shape.kind === 'dead' ? LEAST_JUMP_M_PER_MS : stepM / shape.lead(SHOWN_WITHIN_MS);
    if (ofLead < leastLead || !(misfit < toBeat * shape.misfitShare)) continue;
    best = { timeMs, positionM, kind: shape.kind };
    toBeat = misfit / shape.misfitShare;
  }
  return best;
}

interface Fit {
  timeMs: number;
  positionM: number;
  ofLead: number;
  misfit: number;
}

function closestFit(fitInside: (ms: number) => Fit): Fit {
  let bestMs = FIRST_STEP_MS;
  let best = fitInside(bestMs);
  for (let stepMs = FIRST_STEP_MS; stepMs >= LAST_STEP_MS; stepMs /= 2) {
    for (const ms of [bestMs - stepMs, bestMs + stepMs]) {
      const rival = fitInside(ms);
      if (!(rival.misfit < best.misfit)) continue;
      best = rival;
      bestMs = ms;
      break;
    }
  }
  return best;
}

/** Weighted least squares for a level and the shape's two terms, with the corner at `cornerMs`. */
function fitAt(cornerMs: number, shape: Shape, readings: Readings, inward: 1 | -1): Fit {
  const { timeMs, positionM, weight } = readings;
  const { lead, next } = shape;
  const count = timeMs.length;
  const originM = positionM[0]!;
  let [w, l, n, y, ll, ln, nn, ly, ny, yy] = [0, 0, 0, 0, 0, 0, 0, 0, 0, 0];
  for (let at = 0; at < count; at += 1) {
    const ms = (timeMs[at]! - cornerMs) * inward;
    const trust = weight[at]!;
    const first = lead(ms);
    const second = next(ms);
    const height = (positionM[at]! - originM) * inward;
    w += trust;
    l += trust * first;
    n += trust * second;
    y += trust * height;
    ll += trust * first * first;
    ln += trust * first * second;
    nn += trust * second * second;
    ly += trust * first * height;
    ny += trust * second * height;
    yy += trust * height * height;
  }
  ll -= (l * l) / w;
  ln -= (l * n) / w;
  nn -= (n * n) / w;
  ly -= (l * y) / w;
  ny -= (n * y) / w;
  const ofLead = (ly * nn - ny * ln) / (ll * nn - ln * ln);
  const ofNext = (ny - ofLead * ln) / nn;
  const isSeen = cornerMs >= timeMs[0]! && cornerMs <= timeMs[count - 1]!;
  return {
    timeMs: cornerMs,
    ofLead,
    positionM: originM + (inward * (y - ofLead * l - ofNext * n)) / w,
    misfit: isSeen && ofLead > 0 ? yy - (y * y) / w - ofLead * ly - ofNext * ny : Infinity,
  };
}
