import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { FakeStore } from '../../dev/billing/fakeStore';
import { DependenciesContext, type AppDependencies } from '../../lib/dependencies/appDependencies';
import { DeviceDateTimePicker } from '../../lib/dependencies/DeviceDateTimePicker';
import { setDeviceTimeZone } from './deviceTimeZone';
import { MemoryFileStorage } from './memoryFileStorage';
import { mockConnectivity } from './mockConnectivity';
import { DATASET_SERVER_URL, MockDatasetServer } from './mockDatasetServer';
import { nodeCrypto } from './nodeCrypto';
import { PUBLISHED_DATASETS } from './publishedDatasets';
import { createStoredState, type LaunchOptions } from './storedState';
import { TEST_TIME } from './testClock';

const SETTLE_STEP_COUNT = 5;
const SETTLE_STEP_MILLISECONDS = 10;

export interface RenderAppOptions extends LaunchOptions {
  /** What the dataset server does from the first request on. */
  scenario?: MockDatasetServer['scenario'];
  /** The phone's IANA time zone. Defaults to Atlantic/Azores. */
  timeZone?: string;
  dependencies?: Partial<AppDependencies>;
}

/** Advances Jest's fake timers, with the promises and renders that they cause. */
export async function advanceTimers(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Each step flushes the effects of the one before it: stored state, navigation, then a screen's data. */
async function waitUntilSettled(): Promise<void> {
  for (let step = 0; step < SETTLE_STEP_COUNT; step++) await advanceTimers(SETTLE_STEP_MILLISECONDS);
}

function mockAppState(): (status: AppStateStatus) => void {
  const listeners = new Set<(status: AppStateStatus) => void>();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
    if (type === 'change') listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
  return (status) => {
    AppState.currentState = status;
    listeners.forEach((listener) => listener(status));
  };
}

/** Starts the whole app through the real router, with fake timers, and resolves when it has loaded. */
export async function renderApp(options: RenderAppOptions = {}) {
  setDeviceTimeZone(options.timeZone);
  let epochMilliseconds = Date.parse(options.now ?? TEST_TIME);
  const fileStorage = new MemoryFileStorage();
  const store = new FakeStore();
  const server = new MockDatasetServer(PUBLISHED_DATASETS);
  const setConnected = mockConnectivity();
  const setAppState = mockAppState();
  const dependencies: AppDependencies = {
    ...nodeCrypto,
    fileStorage,
    clock: { getEpochMilliseconds: () => epochMilliseconds },
    billing: store,
    tileSource: null,
    DateTimePicker: DeviceDateTimePicker,
    datasetServerUrl: DATASET_SERVER_URL,
    ...options.dependencies,
  };

  function DependenciesProvider({ children }: { children: ReactNode }) {
    return <DependenciesContext value={dependencies}>{children}</DependenciesContext>;
  }

  function applyOnlineState(isOnline: boolean): void {
    server.isReachable = isOnline;
    setConnected(isOnline);
  }

  async function launchApp(url = '/'): Promise<void> {
    renderRouter('./app', { initialUrl: url, wrapper: DependenciesProvider });
    await waitUntilSettled();
  }

  const { entries, files } = createStoredState(options, PUBLISHED_DATASETS);
  await AsyncStorage.clear();
  for (const [key, value] of entries) await AsyncStorage.setItem(key, value);
  for (const [path, bytes] of files) await dependencies.fileStorage.writeBytes(path, bytes);
  if (options.scenario) server.scenario = options.scenario;
  axios.defaults.adapter = server.adapter;
  applyOnlineState(options.isOnline ?? true);
  await launchApp(options.url);

  return {
    server,
    store,
    fileStorage,

    async setOnline(isOnline: boolean): Promise<void> {
      await act(async () => applyOnlineState(isOnline));
    },

    /** Sends the app to the background and brings it back at the instant `now`. */
    async resumeAt(now: string): Promise<void> {
      await act(async () => setAppState('background'));
      epochMilliseconds = Date.parse(now);
      await act(async () => setAppState('active'));
      await waitUntilSettled();
    },

    async restart(url?: string): Promise<void> {
      screen.unmount();
      await launchApp(url);
    },

    /** Restarts with empty storage. The store keeps its entitlement. */
    async reinstall(): Promise<void> {
      screen.unmount();
      await AsyncStorage.clear();
      fileStorage.files.clear();
      await launchApp();
    },
  };
}
