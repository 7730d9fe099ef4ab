import type { TimeSource } from './datasetSchema';

export const MINUTES_PER_DAY = 1440;

/** A scheduled time. `minutes` counts from 00:00 of a reference date, and can be negative or exceed one day. */
export interface ScheduledTime {
  minutes: number;
  timeSource: TimeSource;
}

/** Converts HH:MM or HH:MM:SS to whole minutes. The caller validates `text`. */
export function parseClockTime(text: string): number {
  return Number(text.slice(0, 2)) * 60 + Number(text.slice(3, 5));
}

/** Returns -1 for the date before the reference date, 0 for the date itself and 1 for the date after it. */
export function getDayOffset(minutes: number): number {
  return Math.floor(minutes / MINUTES_PER_DAY);
}

/** Formats as HH:MM without wrapping: 1460 gives "24:20". */
export function formatServiceTime(minutes: number): string {
  return `${String(Math.floor(minutes / 60)).padStart(2, '0')}:${String(minutes % 60).padStart(2, '0')}`;
}

/** Formats as HH:MM on a 24-hour clock: 1460 gives "00:20" and -45 gives "23:15". */
export function formatClockTime(minutes: number): string {
  return formatServiceTime(minutes - getDayOffset(minutes) * MINUTES_PER_DAY);
}
