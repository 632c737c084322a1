import type { Logbook } from '@/data/api';
import { min, set, subDays, subHours, subMinutes } from 'date-fns';
import { seeded } from '../lifts';
import { seedLogbook } from '../storage/seed';
import { measuredLift, type Lift } from '../storage/seedLifts';
import { ATHLETES, LIFTS, type LiftKey } from './squad';
import { planSession, WEEKS } from './trainingPlan';

/** Repetitions within 0.01 m/s share one measured lift, which keeps thousands quick to make. */
function createLifter(key: LiftKey): (mpvMs: number) => Lift {
  const { rangeM, lowerFirst } = LIFTS[key];
  const measured: Record<number, Lift> = {};
  return (mpvMs) => {
    const step = Math.round(mpvMs * 100);
    const distanceM = rangeM * seeded(step)(0.97, 1.03);
    return (measured[step] ??= measuredLift(step / 100, step, { distanceM, lowerFirst }));
  };
}

/** Adds the sample athletes who are missing, each with twelve weeks of training up to today. */
export async function loadSampleSquad(
  logbook: Logbook,
  { now = new Date(), squad = ATHLETES } = {},
): Promise<void> {
  const { athletes, exercises } = logbook;
  const lifters = (Object.keys(LIFTS) as LiftKey[]).map((key) => [key, createLifter(key)] as const);

  for (const [place, athlete] of squad.entries()) {
    // Lets the page draw between athletes.
    await new Promise((resume) => setTimeout(resume));
    if (athletes.list().some(({ name }) => name === athlete.draft.name)) continue;
    athletes.add(athlete.draft);
    const draw = seeded(place + 1);

    for (const [key, lifter] of lifters) {
      const { draft, daysAgo } = LIFTS[key];
      if (draft.includeBodyMass && athlete.draft.bodyMassKg === null) continue;
      if (!exercises.list().some(({ name }) => name === draft.name)) exercises.add(draft);
      const sessions = Array.from({ length: WEEKS }, (_, week) => {
        const day = subDays(now, daysAgo + 7 * (WEEKS - 1 - week));
        const start = min([set(day, { hours: athlete.startHour, minutes: 30 }), subHours(now, 1)]);
        const startedAt = subMinutes(start, place).toISOString();
        return { ...planSession(athlete, key, week, draw), startedAt };
      });
      seedLogbook(logbook, { sessions }, lifter);
    }
  }
}
