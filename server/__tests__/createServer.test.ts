import { mkdir, mkdtemp, rename, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import zlib from 'node:zlib';

import type { FastifyInstance } from 'fastify';

import { createServer } from '../createServer';

const MANIFEST_URL = '/datasets/manifest.json';
const DATASET_URL = '/datasets/pico/v1.json';
const MANIFEST_TEXT = '{"islands":[]}';
const DATASET_TEXT = JSON.stringify({ stops: Array(500).fill('Madalena') });
const GZIP_HEADERS = { 'accept-encoding': 'gzip, deflate, br' };

let parentDirectory: string;
let datasetDirectory: string;
let server: FastifyInstance;

async function replaceManifest(text: string): Promise<void> {
  const temporaryPath = path.join(datasetDirectory, '.manifest.tmp');
  await writeFile(temporaryPath, text);
  await rename(temporaryPath, path.join(datasetDirectory, 'manifest.json'));
}

beforeEach(async () => {
  parentDirectory = await mkdtemp(path.join(tmpdir(), 'carreira-server-'));
  datasetDirectory = path.join(parentDirectory, 'datasets');
  await mkdir(path.join(datasetDirectory, 'pico'), { recursive: true });
  await writeFile(path.join(datasetDirectory, 'pico/v1.json'), DATASET_TEXT);
  await writeFile(path.join(parentDirectory, 'outside.json'), '"outside"');
  await replaceManifest(MANIFEST_TEXT);
  server = createServer(datasetDirectory);
});

afterEach(async () => {
  jest.restoreAllMocks();
  await server.close();
  await rm(parentDirectory, { recursive: true });
});

describe.each([
  { url: MANIFEST_URL, text: MANIFEST_TEXT, cacheControl: 'public, no-cache' },
  { url: DATASET_URL, text: DATASET_TEXT, cacheControl: 'public, max-age=31536000, immutable' },
])('GET $url', ({ url, text, cacheControl }) => {
  it('returns the file to any origin with its cache policy', async () => {
    const response = await server.inject({ url });
    expect(response.body).toBe(text);
    expect(response.headers).toMatchObject({
      'content-type': 'application/json; charset=utf-8',
      'cache-control': cacheControl,
      'access-control-allow-origin': '*',
    });
  });

  it('returns 304 for a matching ETag', async () => {
    const { headers } = await server.inject({ url });
    const response = await server.inject({
      url,
      headers: { ...GZIP_HEADERS, 'if-none-match': headers.etag },
    });
    expect([response.statusCode, response.body]).toEqual([304, '']);
  });

  it('gzips the body when the client accepts gzip', async () => {
    const response = await server.inject({ url, headers: GZIP_HEADERS });
    expect(zlib.gunzipSync(response.rawPayload).toString()).toBe(text);
    expect(response.headers).toMatchObject({ 'content-encoding': 'gzip', vary: 'accept-encoding' });
    expect(Number(response.headers['content-length'])).toBe(response.rawPayload.length);
  });

  it('does not gzip the body when the client refuses gzip', async () => {
    const response = await server.inject({ url, headers: { 'accept-encoding': 'gzip;q=0' } });
    expect(response.body).toBe(text);
  });

  it('does not cache the empty body of a HEAD response', async () => {
    await server.inject({ method: 'HEAD', url, headers: GZIP_HEADERS });
    const response = await server.inject({ url, headers: GZIP_HEADERS });
    expect(zlib.gunzipSync(response.rawPayload).toString()).toBe(text);
  });
});

describe('compression cache', () => {
  it('compresses a dataset once for concurrent requests', async () => {
    const gzipSpy = jest.spyOn(zlib, 'gzip');
    await Promise.all([1, 2, 3].map(() => server.inject({ url: DATASET_URL, headers: GZIP_HEADERS })));
    expect(gzipSpy).toHaveBeenCalledTimes(1);
  });

  it('returns the new bytes of a file that was overwritten', async () => {
    await server.inject({ url: DATASET_URL, headers: GZIP_HEADERS });
    await writeFile(path.join(datasetDirectory, 'pico/v1.json'), '{}');
    const response = await server.inject({ url: DATASET_URL, headers: GZIP_HEADERS });
    expect(zlib.gunzipSync(response.rawPayload).toString()).toBe('{}');
  });
});

describe('manifest replacement', () => {
  it('invalidates the previous ETag', async () => {
    const { headers } = await server.inject({ url: MANIFEST_URL });
    await replaceManifest('{"islands":[1]}');
    const response = await server.inject({ url: MANIFEST_URL, headers: { 'if-none-match': headers.etag } });
    expect(response.body).toBe('{"islands":[1]}');
  });

  it('gives every concurrent request one complete manifest', async () => {
    const manifestTexts = [MANIFEST_TEXT, DATASET_TEXT];
    for (let roundIndex = 0; roundIndex < 30; roundIndex += 1) {
      const requests = [1, 2, 3].map(() => server.inject({ url: MANIFEST_URL }));
      await replaceManifest(manifestTexts[roundIndex % 2]);
      for (const response of await Promise.all(requests)) {
        expect(manifestTexts).toContain(response.body);
        expect(Number(response.headers['content-length'])).toBe(response.body.length);
      }
    }
  });
});

describe('paths outside the two calls', () => {
  it.each([
    '/datasets/pico/v2.json',
    '/datasets/pico/',
    '/datasets/pico/v1.json.tmp',
    '/datasets/pico/.v1.json',
    '/datasets/notes.json',
    '/datasets/%2e%2e/outside.json',
    '/datasets/pico/..%2f..%2foutside.json',
    '/datasets/pico/v1%00.json',
  ])('returns an uncacheable 404 for %s', async (url) => {
    for (const relativePath of ['pico/v1.json.tmp', 'pico/.v1.json', 'notes.json']) {
      await writeFile(path.join(datasetDirectory, relativePath), '{}');
    }
    const response = await server.inject({ url });
    expect([response.statusCode, response.headers['cache-control']]).toEqual([404, 'no-store']);
  });

  it.each([
    { linkPath: 'pico/link.json', targetPath: 'outside.json', url: '/datasets/pico/link.json' },
    { linkPath: 'faial', targetPath: '.', url: '/datasets/faial/outside.json' },
    { linkPath: 'manifest.json', targetPath: 'outside.json', url: MANIFEST_URL },
  ])('does not follow the symbolic link $linkPath', async ({ linkPath, targetPath, url }) => {
    await rm(path.join(datasetDirectory, linkPath), { force: true });
    await symlink(path.join(parentDirectory, targetPath), path.join(datasetDirectory, linkPath));
    expect((await server.inject({ url })).statusCode).toBe(404);
  });

  it('returns 404 for a write method', async () => {
    expect((await server.inject({ method: 'DELETE', url: DATASET_URL })).statusCode).toBe(404);
  });
});

describe('GET /health', () => {
  it('returns 200 when a manifest exists', async () => {
    expect((await server.inject({ url: '/health' })).json()).toEqual({ status: 'ok' });
  });

  it('returns 503 when the manifest is missing', async () => {
    await rm(path.join(datasetDirectory, 'manifest.json'));
    expect((await server.inject({ url: '/health' })).statusCode).toBe(503);
  });
});
