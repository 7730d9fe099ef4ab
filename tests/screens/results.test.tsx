import { fireEvent, screen } from 'expo-router/testing-library';
import { Share } from 'react-native';

import { TAB_ROLE } from '../../components/ui/Touchable';
import { fontFamilies } from '../../lib/theme';
import { buildDataset } from '../builders/datasetBuilder';
import { advanceTimers, renderApp } from '../harness';
import { getItineraryLabels, openItinerary, pressButton } from '../harness/planningSteps';
import { createResultsUrl } from '../harness/resultsUrl';

/** Opens Results from stop A to stop C of a small network whose trips have the given calls. */
function renderNetworkResults(callLists, { timeMinutes = 0, mode = 'departAfter' } = {}) {
  return renderApp({
    islands: [buildDataset({ trips: callLists.map((calls) => ({ calls })) })],
    url: `/results?from=pico:stop:A&to=pico:stop:C&date=2027-01-13&time=${timeMinutes}&mode=${mode}`,
  });
}

const HOURLY_TRIPS = Array.from({ length: 14 }, (_, index) => {
  const hour = String(6 + index).padStart(2, '0');
  return [`A ${hour}:00`, `C ${hour}:30`];
});

const SUNDAY_ON_FAIAL = {
  islands: ['faial'],
  url: createResultsUrl({ islandId: 'faial', from: 'horta', to: 'capelo', date: '2027-01-17' }),
};

describe('Results', () => {
  it('reads each itinerary as one sentence with its marks', async () => {
    await renderApp({ url: createResultsUrl() });

    expect(getItineraryLabels()).toEqual([
      'Leaves 10:00, arrives about 11:01, 1 hour 1 minute, bus 2, Direct, Next, Estimated',
      'Leaves 13:35, arrives 14:24, 49 minutes, bus 2, Direct',
      'Leaves 17:45, arrives about 18:46, 1 hour 1 minute, bus 2, Direct, No bus back, Estimated',
    ]);
  });

  it("marks today's buses that have left", async () => {
    await renderApp({ url: createResultsUrl(), now: '2027-01-12T11:00:00-01:00' });

    expect(getItineraryLabels()[0]).toContain('Departed');
  });

  it('marks the latest departure among the 8 that arrive in time', async () => {
    await renderNetworkResults(HOURLY_TRIPS, { timeMinutes: 18 * 60, mode: 'arriveBy' });

    expect(getItineraryLabels()).toHaveLength(8);
    expect(getItineraryLabels()[7]).toMatch(/^Leaves 17:00.*Latest departure/);
  });

  it('reaches the rest of the day with Earlier and Later', async () => {
    await renderNetworkResults(HOURLY_TRIPS, { timeMinutes: 9 * 60 });

    await pressButton('Earlier');
    await pressButton('Later');

    expect(getItineraryLabels()).toHaveLength(14);
  });

  it('names the next bus on a day without one', async () => {
    await renderApp(SUNDAY_ON_FAIAL);

    expect(screen.getByText('No bus connects these places on this day')).toBeOnTheScreen();
    expect(screen.getByText(/The next bus leaves on Monday 18 January at 12:45\./)).toBeOnTheScreen();
  });

  it('tries the next day', async () => {
    await renderApp(SUNDAY_ON_FAIAL);

    await pressButton('Try the next day');

    expect(screen.getByText('Monday 18 January · all day')).toBeOnTheScreen();
  });

  it('moves to the next date of another day type', async () => {
    await renderApp(SUNDAY_ON_FAIAL);

    await pressButton('Pick another day type');
    await pressButton('Saturday, Saturday 23 January');

    expect(screen.getByText('Saturday 23 January · all day')).toBeOnTheScreen();
  });

  it("gives the day's last bus when the time is too late", async () => {
    await renderApp({ url: createResultsUrl({ time: '19:00' }) });

    expect(screen.getByText(/Last bus of the day: 17:45\./)).toBeOnTheScreen();
  });

  it('plans to the nearest stop of a sight without a bus', async () => {
    await renderApp({ url: createResultsUrl({ to: 'casa-da-montanha' }) });
    expect(screen.getByText('No listed stop within a walk of Casa da Montanha')).toBeOnTheScreen();

    await pressButton(/^Plan to /);

    expect(getItineraryLabels().length).toBeGreaterThan(0);
  });

  it('shows the whole of a day tapped in the week strip', async () => {
    await renderApp({ url: createResultsUrl() });

    fireEvent.press(screen.getByRole(TAB_ROLE, { name: 'Sunday 17 January, 1 bus' }));
    await advanceTimers(50);

    expect(getItineraryLabels()).toEqual([expect.stringContaining('Leaves 9:15')]);
  });

  it('ends the week strip at validTo and names its holiday', async () => {
    await renderApp({ url: createResultsUrl({ date: '2027-06-09' }) });

    expect(screen.getAllByRole(TAB_ROLE, { name: /June/ })).toHaveLength(3);
    expect(screen.getByText(/^Thu 10 Jun is a holiday: /)).toBeOnTheScreen();
  });

  it('lists the returns in one tap', async () => {
    await renderApp({ url: createResultsUrl() });

    await pressButton(
      'Getting back: Last bus back at 17:50. Arrives in Madalena at 18:45. The one before it leaves at about 14:05.',
    );

    expect(screen.getByText('Lajes do Pico to Madalena')).toBeOnTheScreen();
    expect(getItineraryLabels().pop()).toBe('Leaves 17:50, arrives 18:45, 55 minutes, bus 2, Direct');
  });
});

describe('Itinerary detail', () => {
  it('acceptance 4: shows a terminus time in bold and an intermediate time with "~"', async () => {
    await renderApp({ url: createResultsUrl() });

    await openItinerary();

    expect(screen.getByText('10:00')).toHaveStyle({ fontFamily: fontFamilies.bold });
    expect(screen.getByText('~11:01')).toHaveStyle({ fontFamily: fontFamilies.regular });
    expect(screen.getByText('Confirm critical trips with the operator')).toBeOnTheScreen();
  });

  it('counts only the returns after its own arrival', async () => {
    await renderApp({ url: createResultsUrl() });

    await openItinerary(1);

    expect(
      screen.getByText('That gives you up to 3 h 26 min in Lajes do Pico. Arrives in Madalena at 18:45.'),
    ).toBeOnTheScreen();
  });

  it('warns about a short transfer that rests on an estimated time', async () => {
    await renderNetworkResults([
      ['A 08:00', 'B 08:20', 'D 08:40'],
      ['B 08:25', 'C 08:50'],
    ]);

    await openItinerary();

    expect(screen.getByText('Change · only 5 min to spare')).toBeOnTheScreen();
  });

  it('says that a transfer has no fallback', async () => {
    await renderNetworkResults([
      ['A 08:00', 'B 08:20'],
      ['B 09:00', 'C 09:30'],
    ]);

    await openItinerary();

    expect(
      screen.getByText('If you miss it, there is no later bus to your destination that day.'),
    ).toBeOnTheScreen();
  });

  it('shares the marks and the confirm note as text', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderApp({ url: createResultsUrl() });
    await openItinerary();

    await pressButton('Share this trip');

    expect(share.mock.lastCall[0].message.split('\n\n')).toEqual([
      'Madalena to Lajes do Pico\nTuesday 12 January · UTC Pico',
      'Bus 2 to Ribeirinha\n10:00 Madalena\n~11:01 Lajes do Pico',
      'Azores time. Times with ~ are estimates.\nConfirm critical trips with the operator',
    ]);
  });

  it('starts the shared text of a sample with the sample notice', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderApp({
      islands: ['sao-miguel'],
      url: createResultsUrl({ islandId: 'sao-miguel', from: 'ponta-delgada', to: 'furnas' }),
    });
    await openItinerary();

    await pressButton('Share this trip');

    expect(share.mock.lastCall[0].message).toMatch(/^Sample timetable, not for travel\n/);
  });

  it('says that a linked itinerary is no longer in the timetable', async () => {
    await renderApp({ url: `${createResultsUrl().replace('results', 'itinerary')}&itineraryId=unknown` });

    expect(screen.getByText('This trip isn’t in the timetable')).toBeOnTheScreen();
  });
});
