import { searchLocations } from '../../../lib/search';
import { createTimetable } from '../../../lib/timetable/timetable';
import { DEFAULT_FEED, importFeed } from './feedBuilder';

it('finds a town before its stops when the feed only abbreviates its name', async () => {
  const { dataset } = await importFeed({
    'stops.txt': [
      DEFAULT_FEED['stops.txt'][0],
      'A,S. ROQUE DO PICO (ESCOLA),38.515,-28.32',
      'B,S. ROQUE PICO (IGREJA),38.515,-28.31',
      'C,PRAINHA (R. DE S. ROQUE),38.47,-28.21',
    ],
  });
  const timetables = [createTimetable(dataset!)];
  const [firstResult] = searchLocations({ text: 'sao roque', timetables, activeIslandId: 'pico', limit: 5 });
  expect(firstResult).toMatchObject({ name: 'São Roque do Pico', kind: 'town', availability: 'downloaded' });
});
