import type { Diagnostics } from '../source/diagnostics';
import type { SourceCall } from '../source/sourceModel';
import { TIME_FORMAT } from './cellValues';

export interface StopRow {
  /** Null when the row's stop is unknown, which has been reported. */
  stopId: string | null;
  cells: string[];
  line: number;
}

const SECONDS_PER_DAY = 24 * 3600;
const LATE_EVENING_SECONDS = 20 * 3600;
const EARLY_MORNING_SECONDS = 4 * 3600;

const DASH = /^[\p{Pd}\u2212]+$/u;
const APPROXIMATE_PREFIX = /^~ ?/;

/** Printed tables wrap at midnight. Any other decrease is a typing error, which verification reports. */
export function isAfterMidnight(previousSeconds: number, seconds: number): boolean {
  if (previousSeconds >= SECONDS_PER_DAY) return seconds < SECONDS_PER_DAY / 2;
  return previousSeconds >= LATE_EVENING_SECONDS && seconds < EARLY_MORNING_SECONDS;
}

/** Returns the letters that a spreadsheet shows above the column: 0 gives "A" and 26 gives "AA". */
export function formatColumnLetters(columnIndex: number): string {
  const prefix = columnIndex < 26 ? '' : formatColumnLetters(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode(65 + (columnIndex % 26));
}

/** Two consecutive rows of one stop are the arrival and the departure of one call. */
function appendCall(calls: SourceCall[], call: SourceCall): void {
  const previous = calls.at(-1);
  if (previous?.stopId !== call.stopId) {
    calls.push(call);
    return;
  }
  previous.arrivalSeconds ??= call.arrivalSeconds;
  previous.departureSeconds = call.departureSeconds ?? previous.departureSeconds;
  previous.isApproximate ||= call.isApproximate;
}

/** Reads one trip's calls. Returns null when the column has no usable time, which is then reported. */
export function readTripColumn(
  stopRows: StopRow[],
  columnIndex: number,
  location: { file: string; line: number },
  diagnostics: Diagnostics,
): SourceCall[] | null {
  const calls: SourceCall[] = [];
  let previousSeconds = 0;
  let hasRejectedCell = false;
  for (const { stopId, cells, line } of stopRows) {
    const text = cells[columnIndex] ?? '';
    if (DASH.test(text)) continue;
    let seconds = text === '' ? null : TIME_FORMAT.parse(text.replace(APPROXIMATE_PREFIX, ''));
    const isInvalid = text !== '' && seconds === null;
    if (isInvalid) diagnostics.addError({ ...location, line }, `Expected ${TIME_FORMAT.expectation}`, text);
    if (isInvalid || stopId === null) {
      hasRejectedCell = true;
      continue;
    }
    if (seconds !== null) {
      if (isAfterMidnight(previousSeconds, seconds)) seconds += SECONDS_PER_DAY;
      previousSeconds = seconds;
    }
    appendCall(calls, {
      stopId,
      arrivalSeconds: seconds,
      departureSeconds: seconds,
      isApproximate: APPROXIMATE_PREFIX.test(text),
      pickupAllowed: true,
      dropOffAllowed: true,
      line,
    });
  }

  const timedCalls = calls.filter((call) => call.departureSeconds !== null);
  // The remaining times of a rejected trip are still verified, without follow-up errors about its blanks.
  if (hasRejectedCell) return timedCalls.length < 2 ? null : timedCalls;
  if (timedCalls.length >= 2) return calls;
  diagnostics.addError(
    location,
    'A trip needs at least two times',
    `column ${formatColumnLetters(columnIndex)}`,
  );
  return null;
}
