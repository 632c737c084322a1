import type { Logbook } from '@/data/api';
import { min, set, subDays, subHours, subMinutes } from 'date-fns';
import { seeded } from '../lifts';
import { createMeasure } from './movements';
import { LOSS_LIMIT_PCT, planSession, WEEKS } from './programme';
import { recordSession } from './record';
import { ATHLETES, EXERCISES, type Lift } from './squad';

/** Adds the sample athletes who are missing, each with twelve weeks of training up to today. */
export async function loadSampleSquad(logbook: Logbook, now = new Date()): Promise<void> {
  const { athletes, exercises, recording, sessions } = logbook;
  const measure = createMeasure();
  for (const [place, athlete] of ATHLETES.entries()) {
    await new Promise((resume) => setTimeout(resume));
    if (athletes.list().some(({ name }) => name === athlete.draft.name)) continue;
    const athleteId = athletes.add(athlete.draft).id;
    const draw = seeded(place + 1);
    for (const lift of Object.keys(EXERCISES) as Lift[]) {
      const { draft, daysAgo } = EXERCISES[lift];
      if (draft.includeBodyMass && athlete.draft.bodyMassKg === null) continue;
      const exercise =
        exercises.list().find(({ name }) => name === draft.name) ?? exercises.add(draft);
      for (let week = 0; week < WEEKS; week += 1) {
        const day = subDays(now, daysAgo + 7 * (WEEKS - 1 - week));
        const hour = min([set(day, { hours: athlete.startHour, minutes: 30 }), subHours(now, 1)]);
        const startedAt = subMinutes(hour, place).toISOString();
        const id = recording.newId(startedAt);
        const { testing, sets } = planSession(athlete, lift, week, draw);
        recordSession(
          logbook,
          {
            id,
            athleteId,
            exerciseId: exercise.id,
            startedAt,
            mode: 'auto',
            lossLimitPct: LOSS_LIMIT_PCT,
            restSec: 120,
            zone: null,
          },
          sets.map(({ loadKg, velocitiesMs }) => ({
            loadKg,
            movements: velocitiesMs.map((mpvMs) => measure(lift, mpvMs)),
          })),
        );
        if (testing) sessions.saveNotes(id, 'Testing day: five rising loads, then a back-off set.');
      }
    }
  }
}
