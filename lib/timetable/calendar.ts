import type { Locale } from 'date-fns';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';

import { MINUTES_PER_DAY } from './clockTime';
import type { DayType } from './datasetSchema';

/** A calendar date as YYYY-MM-DD, without a time zone. String order is date order. */
export type ServiceDate = string;

/** Both ends are inclusive. */
export interface ValidityWindow {
  validFrom: ServiceDate;
  validTo: ServiceDate;
}

type ValidityStatus = 'notStarted' | 'valid' | 'endingSoon' | 'expired';

export interface AzoresTime {
  date: ServiceDate;
  minutes: number;
}

const EXPIRY_NOTICE_DAYS = 14;
/** Monday to Sunday. */
export const ISO_WEEKDAYS: readonly number[] = [1, 2, 3, 4, 5, 6, 7];

export const MILLISECONDS_PER_MINUTE = 60_000;

/** Returns local noon of `date`, which no daylight-saving transition moves to another date. */
export function toNoonDate(date: ServiceDate): Date {
  return new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10)), 12);
}

/** Reads the calendar date of `localDate` in the device's time zone. The inverse of `toNoonDate`. */
export function toServiceDate(localDate: Date): ServiceDate {
  return lightFormat(localDate, 'yyyy-MM-dd');
}

export function addServiceDays(date: ServiceDate, dayCount: number): ServiceDate {
  return toServiceDate(addDays(toNoonDate(date), dayCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: ServiceDate, endDate: ServiceDate): number {
  return differenceInCalendarDays(toNoonDate(endDate), toNoonDate(startDate));
}

/** Counts from `now` to `minutes` on the clock of `date`. Negative for a time in the past. */
export function countMinutesUntil(date: ServiceDate, minutes: number, now: AzoresTime): number {
  return countDaysBetween(now.date, date) * MINUTES_PER_DAY + minutes - now.minutes;
}

/** Lists the dates from `startDate` to `endDate`, both included. */
export function listServiceDates(startDate: ServiceDate, endDate: ServiceDate): ServiceDate[] {
  const dateCount = Math.max(0, countDaysBetween(startDate, endDate) + 1);
  return Array.from({ length: dateCount }, (_, dayOffset) => addServiceDays(startDate, dayOffset));
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: ServiceDate): number {
  return getISODay(toNoonDate(date));
}

export function getWeekdayDayType(isoWeekday: number): DayType {
  if (isoWeekday === 7) return 'sunday';
  return isoWeekday === 6 ? 'saturday' : 'weekday';
}

export function getDayType(date: ServiceDate): DayType {
  return getWeekdayDayType(getIsoWeekday(date));
}

export function formatServiceDate(date: ServiceDate, pattern: string, locale: Locale): string {
  return format(toNoonDate(date), pattern, { locale });
}

export function isWithinValidity(date: ServiceDate, { validFrom, validTo }: ValidityWindow): boolean {
  return validFrom <= date && date <= validTo;
}

export function clampToValidity(date: ServiceDate, { validFrom, validTo }: ValidityWindow): ServiceDate {
  if (date < validFrom) return validFrom;
  return date > validTo ? validTo : date;
}

/** An expired timetable shows no times, so a date inside its window gives way to `today`, which is outside it. */
export function resolveVisibleDate(
  date: ServiceDate,
  today: ServiceDate,
  { validTo }: ValidityWindow,
): ServiceDate {
  return today > validTo && date <= validTo ? today : date;
}

export function getValidityStatus(date: ServiceDate, { validFrom, validTo }: ValidityWindow): ValidityStatus {
  if (date < validFrom) return 'notStarted';
  if (date > validTo) return 'expired';
  return countDaysBetween(date, validTo) <= EXPIRY_NOTICE_DAYS ? 'endingSoon' : 'valid';
}

/** Returns 01:00 UTC on the last Sunday of a 31-day month, in epoch milliseconds. */
function getClockChangeInstant(year: number, monthIndex: number): number {
  const lastDayWeekday = new Date(Date.UTC(year, monthIndex, 31)).getUTCDay();
  return Date.UTC(year, monthIndex, 31 - lastDayWeekday, 1);
}

/**
 * Atlantic/Azores is UTC+0 from the last Sunday of March to the last Sunday of October, and otherwise UTC-1.
 * The rule is explicit because Hermes's `Intl` time zone support varies by platform.
 */
function getAzoresOffsetMinutes(epochMilliseconds: number): number {
  const year = new Date(epochMilliseconds).getUTCFullYear();
  const isSummerTime =
    epochMilliseconds >= getClockChangeInstant(year, 2) && epochMilliseconds < getClockChangeInstant(year, 9);
  return isSummerTime ? 0 : -60;
}

export function getAzoresTime(epochMilliseconds: number): AzoresTime {
  const shifted = new Date(
    epochMilliseconds + getAzoresOffsetMinutes(epochMilliseconds) * MILLISECONDS_PER_MINUTE,
  );
  return {
    date: shifted.toISOString().slice(0, 10),
    minutes: shifted.getUTCHours() * 60 + shifted.getUTCMinutes(),
  };
}

export function isDeviceOnAzoresTime(epochMilliseconds: number): boolean {
  return new Date(epochMilliseconds).getTimezoneOffset() + getAzoresOffsetMinutes(epochMilliseconds) === 0;
}
