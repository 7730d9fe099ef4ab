import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform } from 'react-native';

import * as aboutScreen from '../../components/more/AboutScreen';
import * as routeDetailScreen from '../../components/routes/RouteDetailScreen';
import * as savedScreen from '../../components/saved/SavedScreen';
import { advanceTimers, getPublishedDataset, renderApp } from '../harness';
import { pressButton } from '../harness/planningSteps';

// These copies of the modules have writable exports, so that `jest.spyOn` can make a screen fail.
jest.mock('../../components/routes/RouteDetailScreen', () => ({
  __esModule: true,
  ...jest.requireActual('../../components/routes/RouteDetailScreen'),
}));
jest.mock('../../components/more/AboutScreen', () => ({
  __esModule: true,
  ...jest.requireActual('../../components/more/AboutScreen'),
}));
jest.mock('../../components/saved/SavedScreen', () => ({
  __esModule: true,
  ...jest.requireActual('../../components/saved/SavedScreen'),
}));

function throwRenderError(): never {
  throw new Error('Injected render error');
}

function expectPlanScreen(): void {
  expect(screen).toHavePathname('/');
  expect(screen.getByRole('heading', { name: 'Suggestions' })).toBeOnTheScreen();
}

describe('"Start again" after a render error', () => {
  let consoleError: jest.SpyInstance;

  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(aboutScreen, 'AboutScreen').mockImplementation(throwRenderError);
  });

  afterEach(() => consoleError.mockRestore());

  it('opens Plan when the user had navigated to the failing screen', async () => {
    await renderApp();
    fireEvent.press(screen.getByLabelText('More'));
    await advanceTimers(50);
    await pressButton(/^About/);
    await advanceTimers(50);
    await pressButton('Start again');
    await advanceTimers(50);
    expectPlanScreen();
  });

  it.each(['/about', '/saved', '/routes/detail?islandId=pico&routeId=1'])(
    'opens Plan when the link %s started the app',
    async (url) => {
      const spies = [
        jest.spyOn(savedScreen, 'SavedScreen').mockImplementation(throwRenderError),
        jest.spyOn(routeDetailScreen, 'RouteDetailScreen').mockImplementation(throwRenderError),
      ];
      await renderApp({ url });
      await pressButton('Start again');
      await advanceTimers(50);
      spies.forEach((spy) => spy.mockRestore());
      expectPlanScreen();
    },
  );
});

describe('when AsyncStorage cannot be read', () => {
  async function restartWithReadFailure() {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const app = await renderApp();
    jest.mocked(AsyncStorage.setItem).mockClear();
    jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('Injected read failure'));
    await app.restart();
    consoleError.mockRestore();
    return app;
  }

  it('shows the recovery screen, and writes and deletes nothing', async () => {
    const { fileStorage } = await restartWithReadFailure();
    expect(screen.getByRole('button', { name: 'Start again' })).toBeOnTheScreen();
    expect(AsyncStorage.setItem).not.toHaveBeenCalled();
    expect(fileStorage.files.size).toBe(1);
  });

  it('opens Plan on the stored island once the storage can be read', async () => {
    await restartWithReadFailure();
    await pressButton('Start again');
    await advanceTimers(50);
    expectPlanScreen();
  });
});

describe('a button that opens a tab', () => {
  it.each([
    '/routes/detail?islandId=pico&routeId=unknown',
    '/route?islandId=pico&routeId=unknown',
    '/unknown',
  ])('opens Plan from the not-found screen of %s', async (url) => {
    await renderApp({ url });
    await pressButton('Plan a trip');
    expectPlanScreen();
  });

  it('returns to the existing tabs from an expired Route detail above them', async () => {
    const dataset = getPublishedDataset('pico');
    dataset.island.validTo = '2027-01-11';
    await renderApp({ islands: [dataset] });
    act(() => router.push('/route?islandId=pico&routeId=1'));
    await pressButton('Check for updates');
    expect(screen).toHavePathname('/more');
    expect(router.canDismiss()).toBe(false);
  });
});

it.each(['/search?field=origin', '/routes'])('keeps the list of %s above the keyboard', async (url) => {
  await renderApp({ url });
  const frame = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
  const layout = { x: 0, y: 100, width: 390, height: 700 };
  await act(async () => fireEvent(frame, 'layout', { nativeEvent: { layout }, persist: jest.fn() }));
  await act(async () => {
    for (const eventName of ['keyboardWillShow', 'keyboardDidShow']) {
      DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 500, height: 300 } });
    }
  });
  // On iOS the scroll view adjusts its own insets.
  expect(frame).toHaveStyle({ paddingBottom: Platform.OS === 'android' ? 300 : 0 });
});

it('gives a tab a role that the platform announces as a control', async () => {
  await renderApp();
  expect(screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name: 'Saved' })).toBeOnTheScreen();
});
