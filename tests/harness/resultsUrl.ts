import { parseClockTime } from '../../lib/timetable/clockTime';
import { TEST_DATE } from './testClock';

/** `from` and `to` are place ids. The default is Madalena to Lajes do Pico on `TEST_DATE` after 09:30. */
export function createResultsUrl({
  islandId = 'pico',
  from = 'madalena',
  to = 'lajes-do-pico',
  date = TEST_DATE,
  time = '09:30',
  mode = 'departAfter',
} = {}) {
  return `/results?from=${islandId}:place:${from}&to=${islandId}:place:${to}&date=${date}&time=${parseClockTime(time)}&mode=${mode}`;
}
