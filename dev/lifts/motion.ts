/** The bar's true path: metres above where it began, for any time from 0 to `durationS`. */
export interface Motion {
  durationS: number;
  positionAt: (timeS: number) => number;
}

/** The share of a stroke's distance covered after a share of its time; both run from 0 to 1. */
export type Profile = (share: number) => number;

/** Velocity swells and fades as two half cosines that meet at `peakAt`. */
export function bell(peakAt: number): Profile {
  const half = (share: number): number => share - Math.sin(Math.PI * share) / Math.PI;
  return (share) =>
    share < peakAt
      ? peakAt * half(share / peakAt)
      : 1 - (1 - peakAt) * half((1 - share) / (1 - peakAt));
}

/** One movement in one direction: up for a positive distance, down for a negative one. */
export function stroke(distanceM: number, durationS: number, profile = bell(0.5)): Motion {
  return {
    durationS,
    positionAt: (timeS) => distanceM * profile(Math.min(1, Math.max(0, timeS / durationS))),
  };
}

export function pause(durationS: number): Motion {
  return { durationS, positionAt: () => 0 };
}

/** A rise at one velocity, with a dead start and a dead stop. */
export function steadyRise(rise: { velocityMs: number; distanceM: number }): Motion {
  return stroke(rise.distanceM, rise.distanceM / rise.velocityMs, (share) => share);
}

/** One motion after another, each starting where the last one ended. */
export function sequence(...parts: Motion[]): Motion {
  if (parts.length < 2) return parts[0] ?? pause(0);
  const first = sequence(...parts.slice(0, parts.length >> 1));
  const rest = sequence(...parts.slice(parts.length >> 1));
  const jointM = first.positionAt(first.durationS);
  return {
    durationS: first.durationS + rest.durationS,
    positionAt: (timeS) =>
      timeS < first.durationS
        ? first.positionAt(timeS)
        : jointM + rest.positionAt(timeS - first.durationS),
  };
}

/** Motions that happen at the same time, added together. */
export function together(...parts: Motion[]): Motion {
  return {
    durationS: Math.max(...parts.map((part) => part.durationS)),
    positionAt: (timeS) =>
      parts.reduce((sum, part) => sum + part.positionAt(Math.min(timeS, part.durationS)), 0),
  };
}
