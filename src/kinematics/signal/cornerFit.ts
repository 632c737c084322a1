import type { Readings } from './readings';

/** Smoothing moves a corner outward by up to 40 ms. The search starts inside, and halves its step. */
const FIRST_STEP_MS = 16;
const LAST_STEP_MS = 0.25;

export interface Terms {
  /** The bar's distance from the corner is a sum of these two terms, at `ms` into the phase. */
  lead: (ms: number) => number;
  next: (ms: number) => number;
}

/** A smooth curve's edge, the way into the phase from it, and the readings around it. */
export interface Site {
  edgeMs: number;
  inward: 1 | -1;
  near: Readings;
}

interface Fit {
  timeMs: number;
  positionM: number;
  ofLead: number;
  ofNext: number;
  misfit: number;
}

/** Finds the time of the corner at which these terms fit the readings best. */
export function fitCorner(terms: Terms, site: Site): Fit {
  const fitInside = (ms: number): Fit => fitAt(site.edgeMs + site.inward * ms, terms, site);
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

/** Weighted least squares for a level and the two terms, with the corner at `cornerMs`. */
function fitAt(cornerMs: number, { lead, next }: Terms, { inward, near }: Site): Fit {
  const { timeMs, positionM, weight } = near;
  const count = timeMs.length;
  const originM = positionM[0]!;
  // Weighted sums of the lead term (l), the next (n), the height (y) and their products.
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
    ofNext,
    positionM: originM + (inward * (y - ofLead * l - ofNext * n)) / w,
    misfit: isSeen && ofLead > 0 ? yy - (y * y) / w - ofLead * ly - ofNext * ny : Infinity,
  };
}
