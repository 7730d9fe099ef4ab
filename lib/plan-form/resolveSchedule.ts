import type { AzoresTime, ServiceDate, ValidityWindow } from '../timetable/calendar';
import { MINUTES_PER_DAY } from '../timetable/clockTime';
import type { PlanForm } from './PlanFormProvider';

interface PlanSchedule {
  date: ServiceDate;
  timeMinutes: number;
  /** True when the user set no time and `timeMinutes` excludes nothing on `date`. */
  isWholeDay: boolean;
}

/** Fills in the date and time that the user has not set. */
export function resolveSchedule(
  form: Pick<PlanForm, 'date' | 'timeMinutes' | 'mode'>,
  now: AzoresTime,
  { validFrom }: ValidityWindow,
): PlanSchedule {
  // After `validTo` the default stays today, so that a search gives the validity message and not old times.
  const date = form.date ?? (now.date < validFrom ? validFrom : now.date);
  if (form.timeMinutes !== null) return { date, timeMinutes: form.timeMinutes, isWholeDay: false };
  if (form.mode === 'arriveBy') return { date, timeMinutes: MINUTES_PER_DAY - 1, isWholeDay: true };
  return date === now.date
    ? { date, timeMinutes: now.minutes, isWholeDay: false }
    : { date, timeMinutes: 0, isWholeDay: true };
}
