import { activeExercises, lastSession } from '../lookups';
import { lastOpeningLoadKg } from './pastSessions';
import type { Logbook } from '@/data/api';
import { loadText } from '@/domain/fields';
import { planText, type SetupText } from '@/domain/training/setupForm';

/** The first athlete's last exercise if it is still listed, or else the only one there is. */
function usualExerciseId(logbook: Logbook, athleteId: string | undefined): string {
  const listed = activeExercises(logbook);
  const lastId = athleteId && lastSession(logbook, { athleteId })?.session.exerciseId;
  return listed.find(({ id }) => id === lastId || listed.length === 1)?.id ?? '';
}

/** Session setup as these athletes last had it: the first one's choices, and each one's load. */
export function rememberedSetup(
  logbook: Logbook,
  athleteIds: readonly string[],
  exerciseId = usualExerciseId(logbook, athleteIds[0]),
): SetupText {
  const { defaultRestSec, massUnit } = logbook.settings.get();
  const [athleteId] = athleteIds;
  const last = athleteId && exerciseId ? lastSession(logbook, { athleteId, exerciseId }) : null;
  return {
    ...planText(last, defaultRestSec),
    exerciseId,
    lifters: athleteIds.map((id) => {
      const loadKg = exerciseId ? lastOpeningLoadKg(logbook, id, exerciseId) : null;
      return { athleteId: id, load: loadKg === null ? '' : loadText(loadKg, massUnit) };
    }),
  };
}

/** The athletes that a link names and that exist, or else the only one there is. */
export function openingAthleteIds(logbook: Logbook, linked: readonly string[]): string[] {
  const known = [...new Set(linked)].filter((id) => logbook.athletes.get(id));
  if (known.length > 0) return known;
  const active = logbook.athletes.list().filter(({ archived }) => !archived);
  return active.length === 1 ? active.map(({ id }) => id) : [];
}
