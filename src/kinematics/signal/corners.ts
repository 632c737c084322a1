import { START_VELOCITY_MS } from '../definitions';
import type { Conditioned } from './condition';
import { fitCorner, type Site, type Terms } from './cornerFit';
import type { Edge, Edges } from './edges';
import { valueAt } from './grid';
import { type Readings, readingsWithin } from './readings';

/** The readings that a corner is fitted to: few enough that two terms describe the movement. */
const INSIDE_MS = 130;
const OUTSIDE_MS = 50;
/** In a brief phase they stop short of its other edge. */
const MOST_INSIDE_SHARE = 0.7;

/** Twice the four numbers that a corner has to choose. A slower recording shows no corners. */
const FEWEST_READINGS = 8;

/** A corner is too gentle for the encoder to show unless the bar moves one step within this. */
const SHOWN_WITHIN_MS = 30;

/** At a dead edge the velocity jumps by at least twice the starting velocity. */
const LEAST_JUMP_M_PER_MS = (2 * START_VELOCITY_MS) / 1000;

/** The weight of a held position when it stands for the level that a dead edge leaves from. */
const HELD_AT_DEAD_EDGE = 0.2;

interface Corner extends Terms {
  kind: Edge['kind'];
  /** It is believed when its misfit is under this share of that of the more supple smooth curve. */
  misfitShare: number;
}

const outside = (ms: number): number => (ms < 0 ? ms : 0);
const linear = (ms: number): number => (ms > 0 ? ms : 0);
const square = (ms: number): number => (ms > 0 ? ms * ms : 0);
const cube = (ms: number): number => (ms > 0 ? ms * ms * ms : 0);
const fourth = (ms: number): number => (ms > 0 ? ms * ms * ms * ms : 0);

/** Full speed straight from rest, or straight from moving the other way. */
const DEAD: Corner[] = [
  { kind: 'dead', lead: linear, next: square, misfitShare: 0.5 },
  { kind: 'dead', lead: linear, next: outside, misfitShare: 0.5 },
];

/** Braking that holds until the bar is still, or that fades as it gets there. */
const TO_REST: Corner[] = [
  { kind: 'rest', lead: square, next: fourth, misfitShare: 2 },
  { kind: 'rest', lead: cube, next: fourth, misfitShare: 1.5 },
];

/** Times the edges again where the bar starts dead or stops short, which a smooth curve overruns. */
export function withCorners(
  { start, end }: Edges,
  signal: Conditioned,
  curve: Float64Array,
): Edges {
  const insideMs = Math.min(INSIDE_MS, MOST_INSIDE_SHARE * (end.timeMs - start.timeMs));
  const around = ({ timeMs }: Edge, beforeMs: number, afterMs: number): Readings =>
    readingsWithin(signal.readings, timeMs - beforeMs, timeMs + afterMs);
  const first: Site = {
    edgeMs: start.timeMs,
    inward: 1,
    near: around(start, OUTSIDE_MS, insideMs),
  };
  const last: Site = { edgeMs: end.timeMs, inward: -1, near: around(end, insideMs, OUTSIDE_MS) };
  const corner = (site: Site, shapes: Corner[]): Edge | null =>
    cornerAt(site, shapes, curve, signal.stepM);
  return {
    start: corner(levelled(first), DEAD) ?? start,
    end: corner(levelled(last), DEAD) ?? corner(last, TO_REST) ?? end,
  };
}

/** The smooth curve hardly heeds a held position, and swings past it beside a dead edge. */
function levelled(site: Site): Site {
  const weight = site.near.weight.map((trust) => Math.max(trust, HELD_AT_DEAD_EDGE));
  return { ...site, near: { ...site.near, weight } };
}

function cornerAt(site: Site, shapes: Corner[], curve: Float64Array, stepM: number): Edge | null {
  const { near } = site;
  if (near.timeMs.length < FEWEST_READINGS) return null;

  let best: Edge | null = null;
  let toBeat = near.timeMs.reduce(
    (sum, timeMs, at) =>
      sum + near.weight[at]! * (near.positionM[at]! - valueAt(curve, timeMs)) ** 2,
    0,
  );
  for (const shape of shapes) {
    const { timeMs, positionM, ofLead, ofNext, misfit } = fitCorner(shape, site);
    const leastLead =
      shape.kind === 'dead' ? LEAST_JUMP_M_PER_MS : stepM / shape.lead(SHOWN_WITHIN_MS);
    const risesOutside = -1000 * ofNext * shape.next(-1) > START_VELOCITY_MS;
    if (risesOutside || ofLead < leastLead || !(misfit < toBeat * shape.misfitShare)) continue;
    best = { timeMs, positionM, kind: shape.kind };
    toBeat = misfit / shape.misfitShare;
  }
  return best;
}
