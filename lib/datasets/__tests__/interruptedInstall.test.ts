import AsyncStorage from '@react-native-async-storage/async-storage';

import { createStopRef } from '../../../tests/builders/datasetBuilder';
import { nodeCrypto } from '../../../tests/harness/nodeCrypto';
import type { AppStores } from '../../app-state/appStores';
import { createSavedPlace } from '../../saved-items/createSavedItems';
import { createVersion, startEnvironment, type DatasetTestEnvironment } from './datasetTestEnvironment';

const UPDATE_STEPS = [
  'setItem manifest',
  'writeBytes datasets/pico/v2.json.download',
  'readBytes datasets/pico/v2.json.download',
  'readText datasets/pico/v2.json.download',
  'moveFile datasets/pico/v2.json.download',
  'setItem installedDataset/pico',
  'listFiles datasets/pico',
  'deleteFile datasets/pico/v1.json',
];
const COMMIT_STEP_INDEX = UPDATE_STEPS.indexOf('setItem installedDataset/pico');

let environment: DatasetTestEnvironment;

beforeEach(async () => {
  environment = await startEnvironment();
});

afterEach(() => {
  jest.useRealTimers();
  environment.stop();
});

type StorageOperation = (target: string, value?: unknown) => Promise<unknown>;

/**
 * Runs `task` while the storage steps that `shouldFail` selects are rejected, and returns every step attempted.
 * A rejected `writeBytes` that is the first failure leaves half of its file.
 */
async function runWithFailures(
  shouldFail: (step: string, stepIndex: number) => boolean,
  task: () => Promise<unknown>,
) {
  const steps: string[] = [];
  let hasFailed = false;
  const intercept = (storage: object, name: string) => {
    const original: StorageOperation = Reflect.get(storage, name);
    const replacement: StorageOperation = async (target, value) => {
      const step = `${name} ${target}`;
      if (!shouldFail(step, steps.push(step) - 1)) return original(target, value);
      if (value instanceof Uint8Array && !hasFailed)
        await original(target, value.subarray(0, value.length / 2));
      hasFailed = true;
      throw new Error(`Injected failure: ${step}`);
    };
    Reflect.set(storage, name, replacement);
    return () => Reflect.set(storage, name, original);
  };
  const restoreFunctions = [
    ...['setItem', 'removeItem'].map((name) => intercept(AsyncStorage, name)),
    ...['writeBytes', 'readBytes', 'readText', 'moveFile', 'listFiles', 'deleteFile'].map((name) =>
      intercept(environment.fileStorage, name),
    ),
  ];
  await task().finally(() => restoreFunctions.forEach((restore) => restore()));
  return steps;
}

/** Installs v1 with one saved place, and publishes v2. */
async function prepareUpdate(): Promise<AppStores> {
  const stores = await environment.launchWithVersion(createVersion('v1'));
  const source = { ...nodeCrypto, clock: { getEpochMilliseconds: () => 0 } };
  const { timetable } = stores.datasetStore.getIsland('pico');
  await stores.savedPlaceStore.restoreItem(createSavedPlace(source, timetable!, createStopRef('A')));
  environment.publish(createVersion('v2'));
  return stores;
}

async function expectStateAfterRestart(expectedVersion: string): Promise<void> {
  expect(await environment.readVersionAfterRestart()).toBe(expectedVersion);
  expect([...environment.fileStorage.files.keys()]).toEqual([`datasets/pico/${expectedVersion}.json`]);
  const { savedPlaceStore, datasetStore } = await environment.launch();
  expect(savedPlaceStore.getState().items).toMatchObject([{ label: 'A' }]);
  expect(datasetStore.getIsland('pico').progress).toBeNull();
}

describe('an update', () => {
  const stepCases = UPDATE_STEPS.map((step, stepIndex) => ({ step, stepIndex }));

  it('has exactly the storage steps that these tests interrupt', async () => {
    const { datasetStore } = await prepareUpdate();
    expect(
      await runWithFailures(
        () => false,
        () => datasetStore.updateIslands(),
      ),
    ).toEqual(UPDATE_STEPS);
  });

  // After the process is killed no storage operation takes effect, clean-up included.
  it.each(stepCases)('leaves one whole version when the app is killed at "$step"', async ({ stepIndex }) => {
    const { datasetStore } = await prepareUpdate();
    await runWithFailures(
      (_step, index) => index >= stepIndex,
      () => datasetStore.updateIslands(),
    );
    await expectStateAfterRestart(stepIndex > COMMIT_STEP_INDEX ? 'v2' : 'v1');
  });

  it.each(stepCases)(
    'keeps memory and storage on one version when only "$step" fails',
    async ({ stepIndex }) => {
      const { datasetStore } = await prepareUpdate();
      await runWithFailures(
        (_step, index) => index === stepIndex,
        () => datasetStore.updateIslands(),
      );
      const expectedVersion = stepIndex === 0 || stepIndex > COMMIT_STEP_INDEX ? 'v2' : 'v1';
      expect(datasetStore.getIsland('pico').timetable?.island.datasetVersion).toBe(expectedVersion);
      await expectStateAfterRestart(expectedVersion);
    },
  );

  it('reports a full disk, frees its partial file and succeeds later', async () => {
    const { datasetStore } = await prepareUpdate();

    await runWithFailures(
      (step) => /^(writeBytes|setItem)/.test(step),
      () => datasetStore.updateIslands(),
    );

    expect(datasetStore.getIsland('pico').error?.code).toBe('storage');
    expect([...environment.fileStorage.files.keys()]).toEqual(['datasets/pico/v1.json']);
    await expectStateAfterRestart('v1');
    expect(await datasetStore.updateIslands()).toMatchObject([{ status: 'updated' }]);
  });

  it('reports a short write that raised no error as a storage failure', async () => {
    const { datasetStore } = await prepareUpdate();
    const { writeBytes } = environment.fileStorage;
    environment.fileStorage.writeBytes = (path, bytes) => writeBytes(path, bytes.subarray(0, 10));

    expect(await datasetStore.updateIslands()).toMatchObject([{ error: { code: 'storage' } }]);
    await expectStateAfterRestart('v1');
  });
});

describe('a first download', () => {
  it.each([1, 4, COMMIT_STEP_INDEX])(
    'leaves nothing when the app is killed at step %i',
    async (stepIndex) => {
      environment.publish(createVersion('v1'));
      const { datasetStore } = await environment.launch();

      await runWithFailures(
        (_step, index) => index >= stepIndex,
        () => datasetStore.downloadIsland('pico'),
      );

      const restarted = await environment.launch();
      expect(restarted.datasetStore.getIsland('pico')).toMatchObject({
        installed: null,
        isDamaged: false,
        progress: null,
      });
      expect(environment.fileStorage.files.size).toBe(0);
    },
  );
});
