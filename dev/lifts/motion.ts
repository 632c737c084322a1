/** The bar's true path: metres above where it began, for any time from 0 to `durationS`. */
export interface Motion {
  durationS: number;
  positionAt: (timeS: number) => number;
}

/** The share of a stroke's distance covered after a share of its time; both run from 0 to 1. */
type Profile = (share: number) => number;

/** Velocity swells and fades as one wave of a cosine. */
const bell: Profile = (share) => share - Math.sin(2 * Math.PI * share) / (2 * Math.PI);

/** One movement in one direction: up for a positive distance, down for a negative one. */
export function stroke(distanceM: number, durationS: number, profile = bell): Motion {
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
