import { type Motion, sequence, stroke } from './motion';

/** Force builds up over this long. */
const ONSET_S = 0.08;
/** Braking fades from just before the top, so the bar dips a little and then springs back. */
const FADE_BEFORE_TOP_S = 0.05;
const FADE_AFTER_TOP_S = 0.11;
const SPRING_BACK_S = 0.14;

const TABLE_STEPS = 500;

interface RisePlan {
  distanceM: number;
  /** From the first movement to the top. */
  durationS: number;
  /** 1 puts the peak velocity halfway. More puts it later, and makes the braking harder. */
  lateness: number;
  /** The share of its velocity that the bar loses at the sticking point. */
  sticking?: number;
}

function smoothStep(share: number): number {
  const x = Math.min(1, Math.max(0, share));
  return x ** 3 * (10 - 15 * x + 6 * x * x);
}

/** Time as the drive has felt it: the integral of a force that builds up by a smooth step. */
function drivenS(timeS: number): number {
  const x = timeS / ONSET_S;
  return ONSET_S * (x < 1 ? x ** 4 * (2.5 - 3 * x + x * x) : x - 0.5);
}

/** Integrates a velocity by Simpson's rule, and joins the steps with cubics. */
function travelled(velocityAt: (timeS: number) => number, durationS: number): Motion['positionAt'] {
  const stepS = durationS / TABLE_STEPS;
  const slopes = Array.from({ length: TABLE_STEPS + 1 }, (_, at) => velocityAt(at * stepS) * stepS);
  const heights = [0];
  for (let at = 0; at < TABLE_STEPS; at += 1) {
    const middle = velocityAt((at + 0.5) * stepS) * stepS;
    heights.push(heights[at]! + (slopes[at]! + 4 * middle + slopes[at + 1]!) / 6);
  }
  return (timeS) => {
    const at = Math.min(TABLE_STEPS - 1, Math.max(0, Math.floor(timeS / stepS)));
    const x = timeS / stepS - at;
    const gain = heights[at + 1]! - heights[at]!;
    const bow = (1 - x) * (slopes[at]! - gain) - x * (slopes[at + 1]! - gain);
    return heights[at]! + x * gain + x * (1 - x) * bow;
  };
}

/** A rise as people make it, with no jump in velocity or acceleration. It ends at the top. */
export function humanRise({ distanceM, durationS, lateness, sticking = 0 }: RisePlan): Motion {
  const endS = durationS + FADE_AFTER_TOP_S;
  const heightAt = travelled((timeS) => {
    const share = drivenS(timeS) / drivenS(durationS);
    return (
      Math.sin(Math.PI * share ** lateness) *
      (1 - sticking * Math.exp(-(((share - 0.45) / 0.22) ** 2))) *
      smoothStep((endS - timeS) / (FADE_BEFORE_TOP_S + FADE_AFTER_TOP_S))
    );
  }, endS);
  const scale = distanceM / heightAt(durationS);
  const rise: Motion = { durationS: endS, positionAt: (timeS) => scale * heightAt(timeS) };
  return sequence(rise, stroke(distanceM - rise.positionAt(endS), SPRING_BACK_S));
}
