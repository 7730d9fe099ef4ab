import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { FastifyInstance } from 'fastify';

import type { Manifest } from '../../../lib/datasets/manifestSchema';
import { validateDataset } from '../../../lib/timetable/datasetValidation';
import { computeChecksum } from '../../../publisher/output/datasetFile';
import { writePublication } from '../../../publisher/output/outputDirectory';
import { createServer } from '../../../server/createServer';
import { buildDataset } from '../../../tests/builders/datasetBuilder';
import { registerDatasetControls, SCENARIO_HEADER } from '../datasetControls';
import { encodeDataset } from '../encodeDataset';

const publishedFile = encodeDataset(buildDataset({ trips: [{ calls: ['A 08:00', 'B 08:58'] }] }));

let datasetDirectory: string;
let server: FastifyInstance;

beforeEach(async () => {
  datasetDirectory = await mkdtemp(path.join(tmpdir(), 'carreira-controls-'));
  await writePublication(datasetDirectory, [publishedFile]);
  server = createServer(datasetDirectory);
  registerDatasetControls(server, datasetDirectory);
});

afterEach(async () => {
  await server.close();
  await rm(datasetDirectory, { recursive: true });
});

function selectScenario(query: string) {
  return server.inject({ method: 'PUT', url: `/controls/scenario?${query}` });
}

async function requestEntry(headers = {}) {
  return (await server.inject({ url: '/datasets/manifest.json', headers })).json<Manifest>().islands[0];
}

async function downloadVerifiedDataset() {
  const entry = await requestEntry();
  const response = await server.inject(`/datasets/${entry.url}`);
  expect(computeChecksum(response.rawPayload)).toBe(entry.checksum);
  return validateDataset(response.json());
}

describe('the dataset controls', () => {
  it('serve a good update under a new version', async () => {
    await selectScenario('name=update');
    expect((await downloadVerifiedDataset()).island.datasetVersion).not.toBe(
      publishedFile.entry.datasetVersion,
    );
  });

  it('serve later times as a sample', async () => {
    await selectScenario('name=retimed');
    const { stopTimes, provenance } = await downloadVerifiedDataset();
    expect(stopTimes.map(({ departure }) => departure)).toEqual(['08:05:00', '09:03:00']);
    expect(provenance.isSample).toBe(true);
  });

  it('serve a shortened validity window', async () => {
    await selectScenario('name=shortened&validTo=2027-01-30');
    expect((await downloadVerifiedDataset()).island.validTo).toBe('2027-01-30');
  });

  it('serve a file that fails its checksum', async () => {
    await selectScenario('name=corrupt');
    const entry = await requestEntry();
    const response = await server.inject(`/datasets/${entry.url}`);
    expect(response.statusCode).toBe(200);
    expect(computeChecksum(response.rawPayload)).not.toBe(entry.checksum);
  });

  it('send half of a stalled file and keep the response open', async () => {
    await selectScenario('name=stalled');
    const entry = await requestEntry();
    const response = await server.inject({ url: `/datasets/${entry.url}`, payloadAsStream: true });
    const { value: firstChunk } = await response.stream()[Symbol.asyncIterator]().next();
    expect(firstChunk).toHaveLength(Math.floor(entry.byteLength / 2));
    expect(response.raw.res.writableEnded).toBe(false);
  });

  it('do not repeat an earlier scenario to a client that accepts gzip', async () => {
    const headers = { 'accept-encoding': 'gzip' };
    await selectScenario('name=update');
    await requestEntry(headers);
    await selectScenario('name=shortened&validTo=2027-01-30');
    expect((await requestEntry(headers)).validTo).toBe('2027-01-30');
  });

  it('return to the published files after a reset', async () => {
    await selectScenario('name=update');
    await selectScenario('name=normal');
    expect(await requestEntry()).toEqual(publishedFile.entry);
  });

  it("apply a request's scenario header to that request only", async () => {
    expect(await requestEntry({ [SCENARIO_HEADER]: 'name=update' })).not.toEqual(publishedFile.entry);
    expect(await requestEntry()).toEqual(publishedFile.entry);
  });

  it.each(['name=unknown', 'name=shortened', 'name=shortened&validTo=2027-02-30'])(
    'reject %s',
    async (query) => {
      expect((await selectScenario(query)).statusCode).toBe(400);
      expect(await requestEntry()).toEqual(publishedFile.entry);
    },
  );
});

it("allows the app's Cache-Control header in a preflight request, under any scenario", async () => {
  await selectScenario('name=serverError');
  const response = await server.inject({ method: 'OPTIONS', url: '/datasets/pico/v1.json' });
  expect(response.statusCode).toBe(204);
  expect(response.headers).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-headers': 'cache-control',
  });
});
