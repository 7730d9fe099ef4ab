import AsyncStorage from '@react-native-async-storage/async-storage';

import { isUpdateCheckDue } from '../updatePolicy';
import { createVersion, startEnvironment, type DatasetTestEnvironment } from './datasetTestEnvironment';

const FIRST_FILE_PATH = 'datasets/pico/v1.json';

let environment: DatasetTestEnvironment;

beforeEach(async () => {
  environment = await startEnvironment();
});

afterEach(() => {
  jest.useRealTimers();
  environment.stop();
});

describe('a download', () => {
  it('opens after a restart with no connection', async () => {
    await environment.launchWithVersion(createVersion('v1'));
    environment.isOnline = false;
    expect(await environment.readVersionAfterRestart()).toBe('v1');
  });

  it('reports progress from 0 to 1, never decreasing', async () => {
    environment.publish(createVersion('v1'));
    const { datasetStore } = await environment.launch();
    const fractions: number[] = [];
    datasetStore.subscribe(() => fractions.push(...[datasetStore.getIsland('pico').progress ?? []].flat()));

    await datasetStore.downloadIsland('pico');

    expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(datasetStore.getIsland('pico').progress).toBeNull();
  });

  it('fails without a request while offline, and clears the error on a retry', async () => {
    environment.publish(createVersion('v1'));
    environment.isOnline = false;
    const { datasetStore } = await environment.launch();
    expect(await datasetStore.downloadIsland('pico')).toMatchObject({ code: 'offline' });
    expect(environment.requestedPaths).toEqual([]);

    environment.isOnline = true;
    expect(await datasetStore.downloadIsland('pico')).toBeNull();
    expect(datasetStore.getIsland('pico').error).toBeNull();
  });

  it.each(['faial', 'flores', 'madeira', 'constructor'])('finds no dataset for "%s"', async (islandId) => {
    environment.publish(createVersion('v1', { id: 'flores' }));
    environment.publish(createVersion('v1', { id: 'madeira' }));
    const { datasetStore } = await environment.launch();
    expect(await datasetStore.downloadIsland(islandId)).toMatchObject({ code: 'notPublished' });
  });

  it('transfers the file once when it is started twice', async () => {
    const path = environment.publish(createVersion('v1'));
    const { datasetStore } = await environment.launch();
    await Promise.all([datasetStore.downloadIsland('pico'), datasetStore.downloadIsland('pico')]);
    expect(environment.countRequests(path)).toBe(1);
  });
});

describe('an update check', () => {
  it('replaces the timetable in memory and deletes the old file', async () => {
    const { datasetStore } = await environment.launchWithVersion(createVersion('v1'));
    environment.publish(createVersion('v2'));

    expect(await datasetStore.updateIslands()).toEqual([{ islandId: 'pico', status: 'updated' }]);

    expect(datasetStore.getIsland('pico').timetable?.island.datasetVersion).toBe('v2');
    expect([...environment.fileStorage.files.keys()]).toEqual(['datasets/pico/v2.json']);
  });

  it('installs once when two are started together', async () => {
    const { datasetStore } = await environment.launchWithVersion(createVersion('v1'));
    const path = environment.publish(createVersion('v2'));
    const moveFile = jest.spyOn(environment.fileStorage, 'moveFile');

    await Promise.all([datasetStore.updateIslands(), datasetStore.updateIslands()]);

    expect(environment.countRequests(path)).toBe(1);
    expect(moveFile).toHaveBeenCalledTimes(1);
  });

  it('downloads no island that is not installed', async () => {
    const { datasetStore } = await environment.launchWithVersion(createVersion('v1'));
    environment.publish(createVersion('v1', { id: 'faial' }));
    expect(await datasetStore.updateIslands()).toEqual([{ islandId: 'pico', status: 'current' }]);
  });

  it('keeps an installed island that the manifest no longer lists', async () => {
    const { datasetStore } = await environment.launchWithVersion(createVersion('v1'));
    environment.entries.clear();
    environment.publish(createVersion('v1', { id: 'faial' }));
    await datasetStore.updateIslands();
    expect(await environment.readVersionAfterRestart()).toBe('v1');
  });

  it('updates one island although another fails', async () => {
    await environment.launchWithVersion(createVersion('v1', { id: 'faial' }));
    const { datasetStore } = await environment.launchWithVersion(createVersion('v1'));
    environment.publish(createVersion('v2', { id: 'faial' }), '{}');
    environment.publish(createVersion('v2'));
    expect(await datasetStore.updateIslands()).toMatchObject([{ status: 'failed' }, { status: 'updated' }]);
  });

  it('postpones a version until the Azores date on which it starts', async () => {
    const { datasetStore } = await environment.launchWithVersion(createVersion('v1'));
    environment.publish(createVersion('v2', { validFrom: '2027-02-01' }));

    environment.now = '2027-01-31T23:59:00-01:00';
    expect(await datasetStore.updateIslands()).toMatchObject([{ status: 'postponed' }]);
    environment.now = '2027-02-01T00:00:00-01:00';
    expect(await datasetStore.updateIslands()).toMatchObject([{ status: 'updated' }]);
  });

  it('installs a future version at once when the installed one has expired', async () => {
    const { datasetStore } = await environment.launchWithVersion(
      createVersion('v1', { validTo: '2027-01-11' }),
    );
    environment.publish(createVersion('v2', { validFrom: '2027-02-01' }));
    expect(await datasetStore.updateIslands()).toMatchObject([{ status: 'updated' }]);
  });

  it.each([
    ['valid today', {}],
    ['yet to start', { validFrom: '2027-02-01' }],
  ])('ignores a version that has ended while the installed one is %s', async (_name, validity) => {
    const { datasetStore } = await environment.launchWithVersion(createVersion('v1', validity));
    environment.publish(createVersion('v2', { validTo: '2027-01-11' }));
    expect(await datasetStore.updateIslands()).toMatchObject([{ status: 'current' }]);
  });

  it('installs a shortened version that ends today', async () => {
    const { datasetStore } = await environment.launchWithVersion(createVersion('v1'));
    environment.publish(createVersion('v2', { validTo: '2027-01-12' }));
    expect(await datasetStore.updateIslands()).toMatchObject([{ status: 'updated' }]);
  });

  it('is due once per Azores date', () => {
    expect(isUpdateCheckDue(null, '2027-01-12')).toBe(true);
    expect(isUpdateCheckDue('2027-01-13T00:30:00.000Z', '2027-01-12')).toBe(false);
    expect(isUpdateCheckDue('2027-01-13T00:30:00.000Z', '2027-01-13')).toBe(true);
  });
});

describe('a stored dataset', () => {
  const replaceFile = (replace: (bytes: Uint8Array) => Uint8Array) =>
    environment.fileStorage.writeBytes(
      FIRST_FILE_PATH,
      replace(environment.fileStorage.files.get(FIRST_FILE_PATH)!),
    );

  it.each([
    ['its file is missing', () => environment.fileStorage.deleteFile(FIRST_FILE_PATH)],
    ['its file is truncated', () => replaceFile((bytes) => bytes.subarray(0, 50))],
    ['its file holds zeros', () => replaceFile((bytes) => new Uint8Array(bytes.length))],
    [
      'one digit of a time has changed',
      () => replaceFile((bytes) => Buffer.from(Buffer.from(bytes).toString().replace('08:10', '08:19'))),
    ],
    ['its pointer is unreadable', () => AsyncStorage.setItem('installedDataset/pico', '{')],
  ])('is damaged when %s, and can be downloaded again', async (_name, damage) => {
    await environment.launchWithVersion(createVersion('v1'));
    await damage();
    const { datasetStore } = await environment.launch();
    await datasetStore.loadTimetable('pico');
    expect(datasetStore.getIsland('pico')).toMatchObject({ isDamaged: true, installed: null });

    expect(await datasetStore.downloadIsland('pico')).toBeNull();

    expect(datasetStore.getIsland('pico').isDamaged).toBe(false);
    expect(await environment.readVersionAfterRestart()).toBe('v1');
  });

  it('is repaired by an update check', async () => {
    await environment.launchWithVersion(createVersion('v1'));
    await environment.fileStorage.deleteFile(FIRST_FILE_PATH);
    const { datasetStore } = await environment.launch();
    expect(await datasetStore.updateIslands()).toMatchObject([{ status: 'updated' }]);
  });

  it('is read once for concurrent users', async () => {
    await environment.launchWithVersion(createVersion('v1'));
    const { datasetStore } = await environment.launch();
    const readText = jest.spyOn(environment.fileStorage, 'readText');
    await Promise.all([datasetStore.loadTimetable('pico'), datasetStore.loadTimetable('pico')]);
    expect(readText).toHaveBeenCalledTimes(1);
  });

  it('is not marked damaged by a read that an update overtakes', async () => {
    await environment.launchWithVersion(createVersion('v1'));
    const { datasetStore } = await environment.launch();
    environment.publish(createVersion('v2'));
    jest.spyOn(environment.fileStorage, 'readText').mockImplementationOnce(async () => {
      await datasetStore.updateIslands();
      return null;
    });

    await datasetStore.loadTimetable('pico');

    expect(datasetStore.getIsland('pico')).toMatchObject({
      isDamaged: false,
      installed: { datasetVersion: 'v2' },
    });
  });

  it('leaves no file and no pointer when it is removed', async () => {
    const { datasetStore } = await environment.launchWithVersion(createVersion('v1'));
    await datasetStore.removeIsland('pico');
    expect(environment.fileStorage.files.size).toBe(0);
    expect((await environment.launch()).datasetStore.getIsland('pico')).toMatchObject({
      installed: null,
      isDamaged: false,
    });
  });
});
