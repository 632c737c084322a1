import { differenceInDays, format, isSameDay, isSameYear, subDays } from 'date-fns';
import { shownLoss } from './velocityLoss';

export function formatVelocity(metresPerSecond: number): string {
  return metresPerSecond.toFixed(2);
}

export function formatLoss(lossPct: number): string {
  return `${shownLoss(lossPct)}%`;
}

/** Whole seconds as "1:05", or "1:01:05" from an hour up. */
export function formatSeconds(seconds: number): string {
  const pad = (part: number): string => String(part).padStart(2, '0');
  const minutes = Math.floor(seconds / 60);
  const lead = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${pad(minutes % 60)}`;
  return `${lead}:${pad(Math.floor(seconds) % 60)}`;
}

export function formatDay(instant: string, now: Date = new Date()): string {
  if (isSameDay(instant, now)) return 'Today';
  if (isSameDay(instant, subDays(now, 1))) return 'Yesterday';
  return format(instant, isSameYear(instant, now) ? 'EEE d MMM' : 'd MMM yyyy');
}

export function formatTimeOfDay(instant: string): string {
  return format(instant, 'HH:mm');
}

export function formatDayAndTime(instant: string): string {
  return `${formatDay(instant)}, ${formatTimeOfDay(instant)}`;
}

/** A date within a sentence. The year is left out while it cannot be mistaken. */
export function formatDate(instant: string): string {
  return format(instant, differenceInDays(Date.now(), instant) < 300 ? 'd MMM' : 'd MMM yyyy');
}

/** "+0.05", "−0.05". */
export function formatChange(change: number, formatSize: (size: number) => string): string {
  return (change < 0 ? '−' : '+') + formatSize(Math.abs(change));
}

/** "1 set", "3 sets". */
export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
