import type { Announcer } from './announcer';
import type { Cue } from '@/domain/cues';
import type { Phone } from '@/ports/phone';
import type { RestAlarm } from '@/ports/restAlarm';

const BEEPS: { cue: Cue; beforeEndMs: number }[] = [
  { cue: 'restWarning', beforeEndMs: 10_000 },
  { cue: 'restOver', beforeEndMs: 0 },
];

/**
 * Marks the end of rest: with beeps while the app is in front, and with a notification while it is
 * not. Returns the function that sets the wall-clock time of that end, or null for no rest.
 */
export function createRestCues(
  announcer: Announcer,
  alarm: RestAlarm,
  phone: Pick<Phone, 'onForeground'>,
): (endsAtMs: number | null) => void {
  let endsAt: number | null = null;
  let inFront = true;
  let timers: ReturnType<typeof setTimeout>[] = [];

  const schedule = (): void => {
    timers.forEach((timer) => clearTimeout(timer));
    timers = [];
    const leftMs = endsAt === null ? 0 : endsAt - Date.now();
    if (!inFront && leftMs > 0) return alarm.set(Date.now() + leftMs, 'Time for the next set.');
    alarm.clear();
    timers = BEEPS.filter(({ beforeEndMs }) => leftMs > beforeEndMs).map(({ cue, beforeEndMs }) =>
      setTimeout(() => announcer.sound(cue), leftMs - beforeEndMs),
    );
  };

  phone.onForeground((now) => {
    inFront = now;
    schedule();
  });

  return (endsAtMs) => {
    if (endsAtMs === endsAt) return;
    endsAt = endsAtMs;
    if (endsAt !== null) alarm.prepare();
    schedule();
  };
}
