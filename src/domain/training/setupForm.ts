import { z } from 'zod';
import { loadField, numberField, optionalField } from '../fields';
import { formatVelocity } from '../format';
import { LIMITS, type SessionWithSets } from '../records';
import type { MassUnit } from '../units';
import type { Entrant, Plan } from './workout';

const DEFAULT_LOSS_LIMIT_PCT = 20;

interface PlanText {
  mode: Plan['mode'];
  lossLimit: string;
  targetReps: string;
  rest: string;
  zoneFrom: string;
  zoneTo: string;
}

/** Session setup as it is typed. */
export interface SetupText extends PlanText {
  lifters: { athleteId: string; load: string }[];
  exerciseId: string;
}

export interface Setup {
  plan: Plan;
  entrants: Entrant[];
}

export function setupSchema(unit: MassUnit): z.ZodType<Setup, SetupText> {
  const zoneEnd = optionalField(numberField({ ...LIMITS.zoneMs, unit: 'm/s' }));
  return z
    .object({
      lifters: z
        .array(z.object({ athleteId: z.string(), load: loadField(unit) }))
        .min(1, 'Choose who is lifting.'),
      exerciseId: z.string().min(1, 'Choose an exercise.'),
      mode: z.enum(['auto', 'lab']),
      lossLimit: numberField({ ...LIMITS.lossLimitPct, whole: true }),
      targetReps: optionalField(numberField({ ...LIMITS.targetReps, whole: true })),
      rest: numberField({ ...LIMITS.restSec, whole: true }),
      zoneFrom: zoneEnd,
      zoneTo: zoneEnd,
    })
    .superRefine(({ zoneFrom, zoneTo }, context) => {
      const refuse = (field: string, message: string): void =>
        context.addIssue({ code: 'custom', path: [field], message });
      if (zoneFrom === null && zoneTo === null) return;
      if (zoneFrom === null) refuse('zoneFrom', 'Enter both ends of the zone.');
      else if (zoneTo === null) refuse('zoneTo', 'Enter both ends of the zone.');
      else if (zoneTo <= zoneFrom) refuse('zoneTo', `Enter more than ${zoneFrom} m/s.`);
    })
    .transform(({ lifters, exerciseId, mode, lossLimit, targetReps, rest, zoneFrom, zoneTo }) => ({
      entrants: lifters.map(({ athleteId, load }) => ({ athleteId, loadKg: load })),
      plan: {
        exerciseId,
        mode,
        lossLimitPct: lossLimit,
        targetReps,
        restSec: rest,
        zone: zoneFrom === null || zoneTo === null ? null : { minMs: zoneFrom, maxMs: zoneTo },
      },
    }));
}

/** The choices made for an earlier session, or the defaults when there is none. */
export function planText(last: SessionWithSets | null, defaultRestSec: number): PlanText {
  const zone = last?.session.zone;
  return {
    mode: last?.session.mode ?? 'auto',
    lossLimit: String(last?.session.lossLimitPct ?? DEFAULT_LOSS_LIMIT_PCT),
    targetReps: String(last?.sets[0]?.targetReps ?? ''),
    rest: String(last?.session.restSec ?? defaultRestSec),
    zoneFrom: zone ? formatVelocity(zone.minMs) : '',
    zoneTo: zone ? formatVelocity(zone.maxMs) : '',
  };
}

/** Takes a new suggestion for every field but those that the user changed from the earlier one. */
export function keepTyped(typed: SetupText, earlier: SetupText, suggested: SetupText): SetupText {
  const pick = <Key extends keyof PlanText>(key: Key): SetupText[Key] =>
    typed[key] === earlier[key] ? suggested[key] : typed[key];
  const loadIn = (setup: SetupText, id: string): string | undefined =>
    setup.lifters.find(({ athleteId }) => athleteId === id)?.load;
  return {
    exerciseId: suggested.exerciseId,
    lifters: suggested.lifters.map(({ athleteId, load }) => {
      const own = loadIn(typed, athleteId);
      return { athleteId, load: own && own !== loadIn(earlier, athleteId) ? own : load };
    }),
    mode: pick('mode'),
    lossLimit: pick('lossLimit'),
    targetReps: pick('targetReps'),
    rest: pick('rest'),
    zoneFrom: pick('zoneFrom'),
    zoneTo: pick('zoneTo'),
  };
}
