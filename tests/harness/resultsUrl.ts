import { parseClockTime } from '../../lib/timetable/clockTime';

/** `from` and `to` are place ids. The default is Madalena to Lajes do Pico on Tuesday 2027-01-12 after 09:30. */
export function createResultsUrl({
  islandId = 'pico',
  from = 'madalena',
  to = 'lajes-do-pico',
  date = '2027-01-12',
  time = '09:30',
  mode = 'departAfter',
} = {}) {
  return `/results?from=${islandId}:place:${from}&to=${islandId}:place:${to}&date=${date}&time=${parseClockTime(time)}&mode=${mode}`;
}
