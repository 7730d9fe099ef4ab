import { createI18n } from '../../i18n/createI18n';
import { MAX_DATASET_BYTES } from '../../timetable/datasetSchema';
import { getDatasetErrorMessage, type DatasetErrorCode } from '../datasetError';
import { REQUEST_TIMEOUT_MILLISECONDS } from '../datasetServer';
import {
  createVersion,
  MANIFEST_PATH,
  respondWith,
  startEnvironment,
  type DatasetTestEnvironment,
} from './datasetTestEnvironment';

const UPDATE = createVersion('v2');
const UPDATE_TEXT = JSON.stringify(UPDATE);
const UPDATE_PATH = '/datasets/pico/v2.json';
const HTML_PAGE = '<!doctype html><title>Sign in to this network</title>';

let environment: DatasetTestEnvironment;

beforeEach(async () => {
  environment = await startEnvironment();
});

afterEach(() => {
  jest.useRealTimers();
  environment.stop();
});

function serveInstead(status: number, body?: string): void {
  environment.responders.set(environment.publish(UPDATE), respondWith(status, body));
}

/** The manifest's checksum matches `content`. */
function serveWithValidChecksum(content: string | object): void {
  environment.publish(UPDATE, typeof content === 'string' ? content : JSON.stringify(content));
}

function serveDroppedConnection(): void {
  environment.responders.set(environment.publish(UPDATE), (response) => {
    response.writeHead(200).write(UPDATE_TEXT.slice(0, 100), () => response.destroy());
  });
}

const BAD_FILE_CASES: [name: string, arrange: () => unknown, code: DatasetErrorCode, requestCount: number][] =
  [
    ['a wrong checksum', () => serveInstead(200, UPDATE_TEXT.replace('08:10', '08:11')), 'corrupt', 1],
    ['truncated JSON', () => serveInstead(200, UPDATE_TEXT.slice(0, 200)), 'corrupt', 1],
    ['an empty body', () => serveInstead(200), 'corrupt', 1],
    ['more bytes than announced', () => serveInstead(200, UPDATE_TEXT.repeat(500)), 'corrupt', 1],
    ['an HTML page with status 200', () => serveInstead(200, HTML_PAGE), 'corrupt', 1],
    [
      'a valid checksum over truncated JSON',
      () => serveWithValidChecksum(UPDATE_TEXT.slice(0, 200)),
      'corrupt',
      1,
    ],
    [
      'a valid checksum over a wrong shape',
      () => serveWithValidChecksum({ ...UPDATE, stops: {} }),
      'corrupt',
      1,
    ],
    [
      'a valid checksum over a broken reference',
      () => serveWithValidChecksum({ ...UPDATE, services: [] }),
      'corrupt',
      1,
    ],
    [
      'another island’s file',
      () => serveWithValidChecksum(createVersion('v2', { id: 'faial' })),
      'corrupt',
      1,
    ],
    ['another version’s file', () => serveWithValidChecksum(createVersion('v3')), 'corrupt', 1],
    ['a file of a later format', () => serveWithValidChecksum({ formatVersion: 2 }), 'unsupportedFormat', 1],
    [
      'an entry of a later format',
      () => environment.publish(UPDATE, UPDATE_TEXT, { formatVersion: 2 }),
      'unsupportedFormat',
      0,
    ],
    [
      'an entry past the size limit',
      () => environment.publish(UPDATE, UPDATE_TEXT, { byteLength: MAX_DATASET_BYTES + 1 }),
      'tooLarge',
      0,
    ],
    ['status 404', () => serveInstead(404), 'refused', 1],
    ['status 500', () => serveInstead(500), 'serverFailure', 2],
    ['a dropped connection', serveDroppedConnection, 'unreachable', 2],
  ];

async function expectFirstVersionIntact(): Promise<void> {
  expect([...environment.fileStorage.files.keys()]).toEqual(['datasets/pico/v1.json']);
  expect(await environment.readVersionAfterRestart()).toBe('v1');
}

describe('an update', () => {
  it.each(BAD_FILE_CASES)('fails on %s and loses nothing', async (_name, arrange, code, requestCount) => {
    const { datasetStore } = await environment.launchWithVersion(createVersion('v1'));
    arrange();

    const updates = await datasetStore.updateIslands();

    const { error, timetable, progress } = datasetStore.getIsland('pico');
    expect(updates).toEqual([{ islandId: 'pico', status: 'failed', error }]);
    expect(error?.code).toBe(code);
    expect(getDatasetErrorMessage(error!, createI18n('en').t)).toMatch(/timetable/);
    expect([timetable?.island.datasetVersion, progress]).toEqual(['v1', null]);
    expect(environment.countRequests(UPDATE_PATH)).toBe(requestCount);
    await expectFirstVersionIntact();
  });

  it('aborts a stalled body after 20 seconds in all, without a retry', async () => {
    const { datasetStore } = await environment.launchWithVersion(createVersion('v1'));
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    environment.responders.set(environment.publish(UPDATE), (response) => {
      jest.advanceTimersByTime(REQUEST_TIMEOUT_MILLISECONDS - 1);
      response.writeHead(200).write(UPDATE_TEXT.slice(0, 100), () => jest.advanceTimersByTime(1));
    });

    expect(await datasetStore.updateIslands()).toMatchObject([{ error: { code: 'timeout' } }]);

    expect(environment.countRequests(UPDATE_PATH)).toBe(1);
    await expectFirstVersionIntact();
  });

  it('succeeds when the retry after a server failure does', async () => {
    const { datasetStore } = await environment.launchWithVersion(createVersion('v1'));
    environment.responders.set(environment.publish(UPDATE), (response) => {
      respondWith(environment.countRequests(UPDATE_PATH) === 1 ? 503 : 200, UPDATE_TEXT)(response);
    });

    expect(await datasetStore.updateIslands()).toMatchObject([{ status: 'updated' }]);
  });

  it.each([
    ['an HTML page', respondWith(200, HTML_PAGE), 'invalidManifest'],
    ['a wrong shape', respondWith(200, '{"islands":[{"id":"pico"}]}'), 'invalidManifest'],
    ['status 404', respondWith(404), 'refused'],
    ['status 500', respondWith(500), 'serverFailure'],
  ])('keeps the cached manifest when the new one is %s', async (_name, responder, code) => {
    const { datasetStore } = await environment.launchWithVersion(createVersion('v1'));
    environment.responders.set(MANIFEST_PATH, responder);

    await expect(datasetStore.updateIslands()).rejects.toMatchObject({ code });

    const { queryClient } = await environment.launch();
    expect(queryClient.getQueryData(['manifest'])).toMatchObject({ islands: [{ datasetVersion: 'v1' }] });
    await expectFirstVersionIntact();
  });
});
