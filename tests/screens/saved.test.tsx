import AsyncStorage from '@react-native-async-storage/async-storage';
import { impactAsync } from 'expo-haptics';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createPlaceRef, createStopRef } from '../builders/datasetBuilder';
import { buildPicoTrip, buildSavedPlace, createSavedItemRecords } from '../builders/savedItemBuilder';
import { advanceTimers, getPublishedDataset, pickDate, renderApp, type RenderAppOptions } from '../harness';
import { pressButton } from '../harness/planningSteps';
import { createResultsUrl } from '../harness/resultsUrl';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

const EMPTY_TEXT = 'Nothing saved yet. Plan a trip to save it.';
const PICO = getPublishedDataset('pico');
const TRIP = buildPicoTrip(PICO);
const PLACE = buildSavedPlace(PICO, 'Our guesthouse', createStopRef('sao-mateus'));
const TRIP_ROW_NAME = /^Whale museum day,/;

function renderSaved(items: Parameters<typeof createSavedItemRecords>[0], options: RenderAppOptions = {}) {
  return renderApp({ url: '/saved', records: createSavedItemRecords(items), ...options });
}

async function swipeFirstRow(translationX: number): Promise<void> {
  const [row] = screen.UNSAFE_getAllByType(Swipeable);
  const [measuredView] = row.findAll((node) => typeof node.type === 'string' && node.props.onLayout);
  fireEvent(measuredView, 'layout', { nativeEvent: { layout: { width: 350 } } });
  await act(async () =>
    fireGestureHandler(row.findAllByType(GestureDetector)[0].props.gesture, [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
  await advanceTimers(50);
}

describe('Saved', () => {
  it('acceptance 7: lists a saved itinerary, and is empty again after a swipe', async () => {
    const app = await renderSaved([]);
    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();

    await app.restart(createResultsUrl());
    fireEvent.press(screen.getAllByTestId('itinerary-card')[0]);
    await pressButton('Save trip');
    await pressButton(/^Saved\. Open/);
    expect(screen.getByRole('button', { name: /^Madalena to Lajes do Pico, Today/ })).toBeOnTheScreen();

    await swipeFirstRow(-200);

    expect(screen.queryByRole('button', { name: /^Madalena to Lajes do Pico,/ })).toBeNull();
    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
    expect(impactAsync).toHaveBeenCalled();
  });

  it('translates the default label of a trip that was saved in another language', async () => {
    const trip = buildPicoTrip(PICO, { label: 'Madalena to Lajes do Pico' });
    await renderSaved([trip], { settings: { language: 'de' } });

    expect(screen.getByRole('button', { name: /^Madalena nach Lajes do Pico, Heute,/ })).toBeOnTheScreen();
    expect(screen.queryByText('Madalena to Lajes do Pico')).toBeNull();
  });

  it('keeps an item after a short swipe', async () => {
    await renderSaved([TRIP]);
    await swipeFirstRow(-40);
    expect(screen.getByRole('button', { name: TRIP_ROW_NAME })).toBeOnTheScreen();
  });

  it('deletes without a swipe, and Undo survives a restart', async () => {
    const app = await renderSaved([PLACE]);
    await pressButton('Rename or delete Our guesthouse');
    await pressButton('Delete');
    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();

    await pressButton('Undo');

    await app.restart('/saved');
    expect(screen.getByText('Our guesthouse')).toBeOnTheScreen();
  });

  it('keeps an item and says so when its deletion fails', async () => {
    await renderSaved([TRIP]);
    jest.mocked(AsyncStorage.removeItem).mockRejectedValueOnce(new Error('disk failure'));
    await swipeFirstRow(-200);
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be deleted/);
    expect(screen.getByRole('button', { name: TRIP_ROW_NAME })).toBeOnTheScreen();
  });

  it('renames from the label, and refuses a blank or overlong name', async () => {
    await renderSaved([TRIP]);
    fireEvent.press(screen.getByText('Whale museum day'));
    for (const [text, expectedError] of [
      ['   ', 'Enter a name'],
      ['x'.repeat(61), 'Use at most 60 characters'],
    ]) {
      fireEvent.changeText(screen.getByLabelText('Name'), text);
      await pressButton('Save name');
      expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    }

    fireEvent.changeText(screen.getByLabelText('Name'), '  {{count}} <b>Whales</b> $t(x) ');
    await pressButton('Save name');

    expect(
      screen.getByRole('button', { name: 'Rename or delete {{count}} <b>Whales</b> $t(x)' }),
    ).toBeOnTheScreen();
  });

  it('keeps a typed name when its write fails, and asks before discarding it', async () => {
    await renderSaved([TRIP]);
    await pressButton('Rename or delete Whale museum day');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Whales');
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));

    await pressButton('Save name');
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
    await pressButton('Close');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Whales');
    await pressButton('Discard');

    expect(screen.getByRole('button', { name: TRIP_ROW_NAME })).toBeOnTheScreen();
  });

  it('shows a place’s next bus and opens its stop, offline', async () => {
    await renderSaved([PLACE], { isOnline: false });
    await pressButton('Our guesthouse, São Mateus · next bus about 10:29');
    expect(screen).toHavePathname('/stop');
  });

  it('flags a place whose stop id now names another village', async () => {
    const stops = PICO.stops.map((stop) =>
      stop.id === 'sao-mateus' ? { ...stop, name: 'Elsewhere' } : stop,
    );
    await renderSaved([PLACE], { islands: [{ ...PICO, stops }] });
    expect(screen.getByText('Stop no longer served')).toBeOnTheScreen();
    await pressButton(/^Our guesthouse,/);
    expect(screen).toHavePathname('/saved');
  });

  it('reports an unreadable record beside the readable ones', async () => {
    await renderApp({
      url: '/saved',
      records: { ...createSavedItemRecords([TRIP]), 'savedTrip/damaged': '{' },
    });
    expect(screen.getByText(/^1 saved item cannot be opened/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: TRIP_ROW_NAME })).toBeOnTheScreen();
  });

  it('mounts only the first rows of 1,000 items', async () => {
    await renderSaved(Array.from({ length: 1000 }, (_, index) => ({ ...TRIP, id: `trip-${index}` })));
    expect(screen.UNSAFE_getAllByType(Swipeable).length).toBeLessThan(50);
  });
});

describe('a saved trip', () => {
  async function openTripAfterUpdate(trip: typeof TRIP, scenario: RenderAppOptions['scenario']) {
    const app = await renderSaved([trip], { scenario, settings: { lastUpdateCheck: null } });
    await advanceTimers(100);
    await pressButton(TRIP_ROW_NAME);
    return app;
  }

  it('acceptance 5: shows the validity message and no times, also on its stop, after the window', async () => {
    const trip = buildPicoTrip(PICO, { date: '2027-01-31', time: '08:00' });
    const message = 'This timetable is valid until 30 January 2027. Newer times are not yet available';
    await openTripAfterUpdate(trip, { name: 'shortened', validTo: '2027-01-30' });
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.queryByText(/\d\d:\d\d/)).toBeNull();

    fireEvent.press(screen.getByRole('link', { name: 'Madalena' }));
    await advanceTimers(50);

    expect(screen).toHavePathname('/stop');
    expect(screen).toHaveSearchParams({ islandId: 'pico', stopId: 'madalena', date: '2027-01-31' });
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.queryByText(/\d\d:\d\d/)).toBeNull();
  });

  it('says what an update has changed', async () => {
    await openTripAfterUpdate(TRIP, { name: 'retimed' });
    expect(
      screen.getByText('Now leaves at 10:05 instead of 10:00. Now arrives at ~11:06 instead of ~11:01.'),
    ).toBeOnTheScreen();
  });

  it('shows its snapshot and the alternatives when its bus is withdrawn', async () => {
    const withdrawnIds = PICO.stopTimes
      .filter(({ departure }) => departure === '10:00:00')
      .map(({ tripId }) => tripId);
    const update = {
      ...PICO,
      trips: PICO.trips.filter(({ id }) => !withdrawnIds.includes(id)),
      stopTimes: PICO.stopTimes.filter(({ tripId }) => !withdrawnIds.includes(tripId)),
    };
    await renderSaved([TRIP], { islands: [update] });

    await pressButton(/^Whale museum day,.*May be outdated/);

    expect(screen.getByText('May be outdated')).toBeOnTheScreen();
    expect(screen.getByText('10:00')).toBeOnTheScreen();
    expect(screen.getAllByTestId('itinerary-card')[0]).toHaveTextContent(/13:35/);
  });

  it('is confirmed once its removed timetable is downloaded again', async () => {
    await renderSaved([TRIP], { islands: ['faial'] });
    await pressButton(/^Whale museum day,.*May be outdated/);
    await pressButton('Download Pico');
    expect(await screen.findByRole('button', { name: 'View on map' })).toBeOnTheScreen();
    expect(screen.queryByText('May be outdated')).toBeNull();
  });

  it('offers another day once its arrival time has passed', async () => {
    await renderSaved([TRIP], { now: '2027-01-12T11:02:00-01:00' });
    await pressButton(TRIP_ROW_NAME);
    await pressButton('Plan another day');
    await pickDate('2027-01-19');
    expect(screen).toHavePathname('/results');
    expect(screen.getSearchParams()).toMatchObject({ date: '2027-01-19', to: 'pico:place:lajes-do-pico' });
  });

  it('loses its times when the app resumes after the timetable has expired', async () => {
    const app = await renderSaved([TRIP], { url: `/saved-trip?savedTripId=${TRIP.id}`, isOnline: false });
    await app.resumeAt('2029-01-01T09:00:00-01:00');
    expect(screen.getByText(/^This timetable is valid until/)).toBeOnTheScreen();
    expect(screen.queryByText(/\d\d:\d\d/)).toBeNull();
  });

  it('is not found for an unknown id', async () => {
    await renderApp({ url: '/saved-trip?savedTripId=unknown' });
    expect(screen.getByText('We couldn’t find that')).toBeOnTheScreen();
  });

  it('counts down on Plan until it has arrived', async () => {
    const laterTrip = buildPicoTrip(PICO, {
      label: 'Tomorrow',
      date: '2027-01-13',
      origin: createPlaceRef('sao-mateus'),
    });
    const app = await renderSaved([TRIP, laterTrip], { url: '/' });
    expect(screen.getByText('Leaves in 30 min')).toBeOnTheScreen();
    await app.resumeAt('2027-01-12T10:20:00-01:00');
    expect(screen.getByText('Due to arrive at ~11:01')).toBeOnTheScreen();
    await app.resumeAt('2027-01-12T11:02:00-01:00');
    expect(screen.queryByText('Your trip today')).toBeNull();
  });
});
