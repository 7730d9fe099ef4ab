import { fireEvent, screen } from 'expo-router/testing-library';

import { getPublishedDataset, pickDate, renderApp } from '../harness';
import {
  getItineraryLabels,
  planBetween,
  pressButton,
  submitPlanForm,
  typeSearchText,
} from '../harness/planningSteps';

describe('the Island chooser', () => {
  it('acceptance 1: downloads Pico on first launch and opens Plan with Pico leading the suggestions', async () => {
    const app = await renderApp({ islands: [] });

    await pressButton(/^Pico, UTC Pico/);

    const suggestions = await screen.findAllByRole('button', { name: /, (Locality|Stop) · / });
    expect(suggestions[0].props.accessibilityLabel).toMatch(/· Pico$/);
    expect(screen).toHavePathname('/');
    expect(app.server.requestedPaths).toContainEqual(expect.stringContaining('/datasets/pico/'));
  });

  it('acceptance 2: does not select Flores', async () => {
    await renderApp({ islands: [] });

    await pressButton('Flores, Not covered yet');

    expect(screen.getByText('Flores: Not covered yet')).toBeOnTheScreen();
    expect(screen).toHavePathname('/islands');
  });

  it('completes a failed download with Retry', async () => {
    const app = await renderApp({ islands: [] });
    await app.setOnline(false);
    await pressButton(/^Pico/);
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();

    await app.setOnline(true);
    await pressButton('Retry');

    expect(await screen.findByText('Works offline')).toBeOnTheScreen();
  });

  it('keeps the active island when another fails to download', async () => {
    await renderApp({ url: '/islands', isOnline: false });

    await pressButton(/^Faial/);

    expect(screen.getByRole('button', { name: /^Pico.*Your island$/ })).toBeOnTheScreen();
  });

  it('labels a sample timetable', async () => {
    await renderApp({ islands: [] });

    expect(
      await screen.findByRole('button', { name: /^Terceira.*Sample timetable, not for travel/ }),
    ).toBeOnTheScreen();
  });
});

describe('Plan', () => {
  it.each([
    ['sao-miguel', 'Ponta Delgada', 'Furnas'],
    ['pico', 'Madalena', 'Lajes do Pico'],
  ])('acceptance 3: plans on %s with no connection', async (islandId, origin, destination) => {
    const app = await renderApp({ islands: [islandId], isOnline: false });

    await planBetween(origin, destination);

    expect(getItineraryLabels().length).toBeGreaterThan(0);
    expect(app.server.requestedPaths).toEqual([]);
  });

  it('acceptance 8: lists no itinerary between two islands', async () => {
    await renderApp({ islands: ['faial', 'pico'] });

    await planBetween('Horta', 'Madalena');

    expect(
      screen.getByText(
        'These places are on different islands; inter-island ferries and flights are not included.',
      ),
    ).toBeOnTheScreen();
    expect(getItineraryLabels()).toEqual([]);
  });

  it('plans on a downloaded island that is not the active one', async () => {
    await renderApp({ islands: ['faial', 'pico'] });

    await planBetween('Madalena', 'Lajes do Pico');

    expect(getItineraryLabels()).toHaveLength(3);
  });

  it('asks for the origin when the form is empty', async () => {
    await renderApp();

    await submitPlanForm();

    expect(screen.getByText('Where from?')).toBeOnTheScreen();
  });

  it('swaps the origin and the destination', async () => {
    await renderApp();
    await pressButton(/^Madalena, Locality/);

    await pressButton('Swap start and destination');

    expect(screen.getByRole('button', { name: 'From: Madalena' })).toBeOnTheScreen();
  });

  it('searches the whole of a date other than today', async () => {
    await renderApp();
    fireEvent.press(screen.getByRole('button', { name: /^Date:/ }));
    await pickDate('2027-01-17');

    await planBetween('Madalena', 'Lajes do Pico');

    expect(getItineraryLabels()).toEqual([expect.stringContaining('Leaves 9:15, arrives about 10:16')]);
  });

  it('offers a recent search after a restart', async () => {
    const app = await renderApp();
    await planBetween('Madalena', 'Lajes do Pico');
    await app.restart();

    await pressButton('Madalena to Lajes do Pico');

    expect(getItineraryLabels()).toHaveLength(3);
  });

  it('uses the Azores date on a phone in Berlin', async () => {
    await renderApp({ now: '2027-01-16T01:30:00+01:00', timeZone: 'Europe/Berlin' });

    expect(screen.getByRole('button', { name: 'Date: Friday 15 January' })).toBeOnTheScreen();
    expect(screen.getByText('Azores time, where it is 23:30 now')).toBeOnTheScreen();
  });

  it('forgets a date and time that have passed', async () => {
    const app = await renderApp();
    fireEvent.press(screen.getByRole('button', { name: /^Date:/ }));
    await pickDate('2027-01-15');

    await app.resumeAt('2027-01-17T09:00:00-01:00');

    expect(screen.getByRole('button', { name: 'Date: Sunday 17 January' })).toBeOnTheScreen();
  });

  it("opens the departures of the origin's stop", async () => {
    await renderApp({ url: '/search?field=origin' });
    await pressButton(/^Madalena, Locality/);

    await pressButton('Departures, Every bus from Madalena');

    expect(screen.getByText('Departures today')).toBeOnTheScreen();
  });

  it('warns 14 days before the timetable ends', async () => {
    await renderApp({ now: '2027-05-28T09:30:00Z' });

    expect(screen.getByText('This timetable ends soon, on 11 June 2027')).toBeOnTheScreen();
  });

  it('gives the validity message after resuming past validTo', async () => {
    const dataset = getPublishedDataset('pico');
    dataset.island.validTo = '2027-01-30';
    const app = await renderApp({ islands: [dataset], isOnline: false });
    await app.resumeAt('2027-01-31T09:00:00-01:00');

    await planBetween('Madalena', 'Lajes do Pico');

    expect(
      screen.getByText('This timetable is valid until 30 January 2027. Newer times are not yet available'),
    ).toBeOnTheScreen();
    expect(getItineraryLabels()).toEqual([]);
  });
});

describe('Place search', () => {
  const url = '/search?field=destination';

  it('gives the name, type and island of a match typed without accents', async () => {
    await renderApp({ url });

    await typeSearchText('sao mateus');

    expect(screen.getByRole('button', { name: 'São Mateus, Locality · Pico' })).toBeOnTheScreen();
  });

  it('saves a sight, which then leads the suggestions', async () => {
    const app = await renderApp({ url });
    await typeSearchText('wine museum');

    await pressButton('Save Museu do Vinho');
    await app.restart();

    const suggestions = screen.getAllByRole('button', { name: /, (Saved|Locality|Stop) · / });
    expect(suggestions[0].props.accessibilityLabel).toBe('Museu do Vinho, Saved · Pico');
  });

  it('says that a place is on an uncovered island', async () => {
    await renderApp({ url });

    await typeSearchText('Velas');

    expect(screen.getByText('No matching place on covered islands')).toBeOnTheScreen();
    expect(screen.getByText('Velas is on São Jorge, which is not covered yet.')).toBeOnTheScreen();
  });

  it("downloads a matching place's island", async () => {
    await renderApp({ url });
    await typeSearchText('Horta');

    await pressButton('Horta, Download Faial');

    expect(await screen.findByRole('button', { name: 'Horta, Locality · Faial' })).toBeOnTheScreen();
  });
});

describe('an invalid link', () => {
  it.each([
    '/nowhere',
    '/results?from=pico',
    '/results?from=pico:place:atlantis&to=pico:place:madalena&date=2027-01-12&time=0&mode=departAfter',
    '/results?from=mars:place:a&to=mars:place:b&date=2027-01-12&time=0&mode=departAfter',
    '/day-trips?from=pico:place:madalena&date=2027-02-30',
    '/search?field=password',
  ])('%s shows the not-found screen', async (url) => {
    await renderApp({ url });

    expect(screen.getByText('We couldn’t find that')).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  function FailingPicker() {
    throw new Error('Picker render failure');
  }

  it('shows the recovery screen, which restarts the app', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    await renderApp({ dependencies: { DateTimePicker: FailingPicker } });
    await pressButton(/^Date:/);
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await pressButton('Start again');

    expect(await screen.findByText('Works offline')).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});
