import { screen } from 'expo-router/testing-library';

import { renderApp } from '../harness';
import { getItineraryLabels, openItinerary, pressButton } from '../harness/planningSteps';
import { createResultsUrl } from '../harness/resultsUrl';

const DAY_TRIPS_URL = '/day-trips?from=pico:place:madalena&date=2027-01-12';

describe('the return card', () => {
  it('says that the last bus back has left', async () => {
    await renderApp({
      url: createResultsUrl({ date: '2027-01-16', time: '15:00' }),
      now: '2027-01-16T15:00:00-01:00',
    });

    expect(screen.getByText('The last bus back left at ~14:05')).toBeOnTheScreen();
  });

  it('says that the last bus back leaves before any listed arrival', async () => {
    await renderApp({ url: createResultsUrl({ date: '2027-01-16', time: '15:00' }) });

    expect(screen.getByText(/^That is before you could get there\./)).toBeOnTheScreen();
  });

  it('names the last direct bus when the last return has a transfer', async () => {
    await renderApp({
      url: createResultsUrl({ from: 'lajes-do-pico', to: 'ribeirinha', date: '2027-01-16', time: '00:00' }),
    });

    expect(screen.getByText(/with 1 change\..*The last direct bus leaves at 13:10\./)).toBeOnTheScreen();
  });

  it("gives the bus's own time and the walk to it", async () => {
    await renderApp({ url: createResultsUrl({ to: 'museu-da-industria-baleeira' }) });

    expect(screen.getByText('Last bus back at ~17:05')).toBeOnTheScreen();
    expect(screen.getByText(/^Allow 6 min to walk to the stop\./)).toBeOnTheScreen();
  });

  it('is absent from a saved return', async () => {
    const app = await renderApp({
      url: `${createResultsUrl({ from: 'lajes-do-pico', to: 'madalena', time: '17:00' })}&isReturn=true`,
    });
    await openItinerary();
    await pressButton('Save trip');
    await app.restart();

    await pressButton(/^Your trip today/);

    expect(screen.getByText('Confirm critical trips with the operator')).toBeOnTheScreen();
    expect(screen.queryByText('No bus back')).toBeNull();
  });
});

describe('an itinerary', () => {
  it('warns that the stop is far from the airport', async () => {
    await renderApp({ url: createResultsUrl({ to: 'aeroporto-do-pico' }) });

    await openItinerary();

    expect(screen.getByText(/^The stop Aeroporto is 970 m from Aeroporto do Pico/)).toBeOnTheScreen();
  });

  it('has no clock times when it is a walk on a whole-day query', async () => {
    await renderApp({
      url: createResultsUrl({ to: 'gare-maritima-da-madalena', date: '2027-01-13', time: '00:00' }),
    });

    expect(getItineraryLabels()).toEqual(['Any time, 8 minutes, Walk, Estimated']);
  });

  it('offers the next buses once a saved one has left', async () => {
    const app = await renderApp({ url: createResultsUrl() });
    await openItinerary();
    await pressButton('Save trip');
    await app.restart();
    await app.resumeAt('2027-01-12T10:05:00-01:00');
    await pressButton(/^Your trip today/);

    await pressButton('Missed it? See the next buses');

    expect(getItineraryLabels()[0]).toMatch(/^Leaves 13:35/);
  });
});

describe('a date that has passed', () => {
  it('is marked on Results left open overnight', async () => {
    const app = await renderApp({ url: createResultsUrl() });

    await app.resumeAt('2027-01-13T08:00:00-01:00');

    expect(screen.getByText('This date has passed')).toBeOnTheScreen();
    expect(getItineraryLabels()).toEqual(Array(3).fill(expect.stringContaining('Departed')));
  });

  it.each([
    ['Results', createResultsUrl()],
    ['Itinerary detail', `${createResultsUrl().replace('results', 'itinerary')}&itineraryId=any`],
    ['Day trips', DAY_TRIPS_URL],
    ['a day trip', '/day-trip?from=pico:place:madalena&to=pico:place:lajes-do-pico&date=2027-01-12&time=0'],
    ['Stop detail', '/stop?islandId=pico&stopId=madalena&date=2027-01-12'],
  ])('shows the validity message on %s once the timetable has expired', async (_name, url) => {
    await renderApp({ url, now: '2027-06-15T09:00:00Z', isOnline: false });

    expect(screen.getByText(/^This timetable is valid until 11 June 2027/)).toBeOnTheScreen();
    expect(screen.queryByText('10:00')).toBeNull();
  });
});

describe('Day trips', () => {
  it('gives the hours at a town with the outward bus and the last return', async () => {
    await renderApp({ url: DAY_TRIPS_URL });

    expect(
      screen.getByRole('button', {
        name: 'Lajes do Pico. 6 hours 49 minutes there. Out: Leaves 10:00, arrives about 11:01. Last return: Leaves 17:50, arrives 18:45',
      }),
    ).toBeOnTheScreen();
  });

  it('shows no times outside the validity window', async () => {
    await renderApp({ url: DAY_TRIPS_URL.replace('2027-01-12', '2027-07-01') });

    expect(screen.getByText(/^This timetable is valid until/)).toBeOnTheScreen();
    expect(screen.queryByText(/\d\d:\d\d/)).toBeNull();
  });

  it('offers the nearest stop of a place without one', async () => {
    await renderApp({ url: DAY_TRIPS_URL.replace('madalena', 'casa-da-montanha') });

    await pressButton('Plan from São Caetano');

    expect(screen.getByText('Towns')).toBeOnTheScreen();
  });
});
