import { act, screen } from 'expo-router/testing-library';
import { Share } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { TAB_ROLE } from '../../components/ui/Touchable';
import { FakeStore } from '../../dev/billing/fakeStore';
import type { TileSource } from '../../lib/map/tileSource';
import { advanceTimers, getPublishedDataset, renderApp } from '../harness';
import { pressButton } from '../harness/planningSteps';
import { getItineraryMapUrl } from '../harness/mapLinks';

const ISLAND_MAP_URL = '/map?subject=island&islandId=pico';
const STOP_MAP_URL = '/map?subject=stop&islandId=pico&stopId=madalena';
const ITINERARY_MAP_URL = getItineraryMapUrl(getPublishedDataset('pico'), 'madalena', 'lajes-do-pico');
const UNAVAILABLE_MESSAGE = 'Purchases are unavailable right now';
const WITH_PASS = { settings: { passOwned: true } };

function queryInteractiveMap() {
  return screen.queryByLabelText(/^Interactive map of/);
}

describe('without the pass', () => {
  it('acceptance 9: View on map shows the unlock card and no interactive map', async () => {
    await renderApp({ url: ITINERARY_MAP_URL.replace('/map', '/itinerary') });
    await pressButton('View on map');
    expect(screen.getByRole('heading', { name: 'Unlock full map' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Madalena, 10:00, Board route 2' })).toBeOnTheScreen();
    expect(queryInteractiveMap()).toBeNull();
  });

  it.each([ISLAND_MAP_URL, STOP_MAP_URL, '/map?subject=route&islandId=pico&routeId=1&passOwned=true'])(
    'the link %s opens no interactive map and requests no tile',
    async (url) => {
      const tileSource = { attribution: 'Test tiles', fetchTile: jest.fn() };
      await renderApp({ url, dependencies: { tileSource } });
      expect(await screen.findByText('Unlock full map')).toBeOnTheScreen();
      expect(queryInteractiveMap()).toBeNull();
      expect(tileSource.fetchTile).not.toHaveBeenCalled();
    },
  );

  it('a stop of the list shares its coordinates', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderApp({ url: STOP_MAP_URL });
    await pressButton('Share the coordinates of Madalena');
    expect(shareSpy).toHaveBeenCalledWith({
      message: expect.stringMatching(/^Madalena\n38\.\d{5}, -28\.\d{5}$/),
    });
  });

  it.each(['/map', '/map?subject=route&islandId=pico&routeId=99'])(
    'the link %s is not found',
    async (url) => {
      await renderApp({ url });
      expect(await screen.findByText('We couldn’t find that')).toBeOnTheScreen();
    },
  );
});

describe('the pass', () => {
  it('acceptance 10: after a purchase and a reinstall, Restore unlocks the interactive map', async () => {
    const app = await renderApp({ url: ISLAND_MAP_URL });
    await pressButton('Get the pass');
    expect(queryInteractiveMap()).toBeOnTheScreen();

    await app.reinstall();
    await pressButton(/^Pico/);
    await screen.findByRole(TAB_ROLE, { name: 'More' });
    await app.restart(ISLAND_MAP_URL);
    expect(await screen.findByText('Unlock full map')).toBeOnTheScreen();
    await pressButton('Restore purchase');
    expect(queryInteractiveMap()).toBeOnTheScreen();
  });

  it('More sells the pass, and it works offline after a restart', async () => {
    const app = await renderApp({ url: '/more' });
    await pressButton('Get the pass');
    expect(screen.getByText('Full map unlocked')).toBeOnTheScreen();
    app.store.outcome = 'unavailable';
    await app.setOnline(false);
    await app.restart(ISLAND_MAP_URL);
    expect(queryInteractiveMap()).toBeOnTheScreen();
  });

  it('cancelling is silent', async () => {
    const app = await renderApp({ url: ISLAND_MAP_URL });
    app.store.outcome = 'cancelled';
    await pressButton('Get the pass');
    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', { name: 'Get the pass' })).toBeEnabled();
  });

  it.each([
    ['Get the pass', 'unavailable', UNAVAILABLE_MESSAGE],
    ['Get the pass', 'notOwned', /has not confirmed the purchase/],
    ['Restore purchase', 'notOwned', /No pass was found/],
  ] as const)('%s with the outcome %s says so and unlocks nothing', async (buttonName, outcome, message) => {
    const app = await renderApp({ url: ISLAND_MAP_URL });
    app.store.outcome = outcome;
    await pressButton(buttonName);
    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(queryInteractiveMap()).toBeNull();
  });

  it('without billing the card says so, offers no purchase, and the list stays', async () => {
    const billing = Object.assign(new FakeStore(), { outcome: 'unavailable' as const });
    await renderApp({ url: ISLAND_MAP_URL, dependencies: { billing } });
    expect(await screen.findByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Get the pass' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Aeroporto' })).toBeOnTheScreen();
  });

  it.each(['unavailable', 'notOwned'] as const)(
    'a restore that is %s keeps an owned pass',
    async (outcome) => {
      const app = await renderApp({ ...WITH_PASS, url: '/more' });
      app.store.outcome = outcome;
      await pressButton('Restore purchase');
      await app.restart(ISLAND_MAP_URL);
      expect(queryInteractiveMap()).toBeOnTheScreen();
    },
  );
});

describe('the full map', () => {
  it('a stop of the list opens its next departures, and closing returns to the overview', async () => {
    await renderApp({ ...WITH_PASS, url: ITINERARY_MAP_URL });
    await pressButton('Show the list of stops');
    await pressButton(/^Criação Velha, about/);
    expect(screen.getByRole('heading', { name: 'Criação Velha' })).toBeOnTheScreen();
    expect(screen.getByText('~10:08')).toBeOnTheScreen();
    await pressButton('Close this stop');
    expect(screen.getByRole('heading', { name: 'Madalena to Lajes do Pico' })).toBeOnTheScreen();
  });

  it('a tap away from every stop closes the sheet of a stop', async () => {
    await renderApp({ ...WITH_PASS, url: STOP_MAP_URL });
    expect(screen.getByRole('heading', { name: 'Madalena' })).toBeOnTheScreen();
    const tapEvents = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, x: -500, y: -500 }));
    await act(async () => fireGestureHandler(getByGestureTestId('map-tap'), tapEvents));
    await advanceTimers(50);
    expect(screen.getByRole('heading', { name: 'Pico' })).toBeOnTheScreen();
  });

  it('a sample timetable is marked', async () => {
    await renderApp({ ...WITH_PASS, islands: ['graciosa'], url: '/map?subject=island&islandId=graciosa' });
    expect(screen.getByText('Sample timetable, not for travel')).toBeOnTheScreen();
  });

  it('a build without a tile provider offers nothing to save', async () => {
    await renderApp({ ...WITH_PASS, url: ISLAND_MAP_URL });
    expect(queryInteractiveMap()).toBeOnTheScreen();
    expect(screen.queryByText('Save map for offline')).toBeNull();
  });
});

describe('offline maps', () => {
  const TILE_DELAY_MILLISECONDS = 100;

  async function renderWithTiles(url: string) {
    const fetchTile = jest.fn<ReturnType<TileSource['fetchTile']>, []>(
      () => new Promise((resolve) => setTimeout(resolve, TILE_DELAY_MILLISECONDS, new Uint8Array(1000))),
    );
    const tileSource = { attribution: 'Test tiles', fetchTile };
    const app = await renderApp({ ...WITH_PASS, islands: ['graciosa'], url, dependencies: { tileSource } });
    return { app, fetchTile };
  }

  it('a download can be stopped and resumed, and More shows its size and deletes it', async () => {
    const { app } = await renderWithTiles('/more');
    await pressButton(/^Save map for offline, About \d+\.\d MB/);
    await advanceTimers(10 * TILE_DELAY_MILLISECONDS);
    await pressButton('Stop saving the map');
    await advanceTimers(TILE_DELAY_MILLISECONDS);
    await pressButton(/^Resume saving the map, \d\d% saved/);
    await advanceTimers(100 * TILE_DELAY_MILLISECONDS);
    expect(screen.getByText(/^Saved for offline use · \d+ kB$/)).toBeOnTheScreen();

    await pressButton('Delete the Graciosa map');
    await pressButton('Delete map');
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect([...app.fileStorage.files.keys()].filter((path) => path.startsWith('tiles/'))).toEqual([]);
  });

  it('a failed download says so and offers to resume', async () => {
    const { fetchTile } = await renderWithTiles('/more');
    fetchTile.mockRejectedValue(new Error('Network Error'));
    await pressButton(/^Save map for offline/);
    expect(screen.getByRole('button', { name: /^Resume saving the map, Saving stopped/ })).toBeOnTheScreen();
  });

  it('the map credits its provider, and offline asks for a connection to save', async () => {
    const { app } = await renderWithTiles('/map?subject=island&islandId=graciosa');
    await app.setOnline(false);
    expect(screen.getByText('Test tiles')).toBeOnTheScreen();
    expect(screen.getByText('Connect to save the detailed map')).toBeOnTheScreen();
  });
});
