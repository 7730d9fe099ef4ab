import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createHttpTileSource } from '../httpTileSource';

const TILE = { zoom: 12, x: 1723, y: 1572 };
const ATTRIBUTION = 'Test tiles';

let server: Server | undefined;

afterEach(() => {
  server?.closeAllConnections();
  server?.close();
});

async function fetchFromServer(handleRequest: RequestListener): Promise<Uint8Array> {
  const listeningServer = (server = createServer(handleRequest));
  await new Promise<void>((resolve) => listeningServer.listen(0, '127.0.0.1', resolve));
  const { port } = listeningServer.address() as AddressInfo;
  const urlTemplate = `http://127.0.0.1:${port}/{z}/{x}/{y}.png?key=abc`;
  return createHttpTileSource({ urlTemplate, attribution: ATTRIBUTION })!.fetchTile(
    TILE,
    new AbortController().signal,
  );
}

it('there is no source without a URL template', () => {
  expect(createHttpTileSource({ urlTemplate: undefined, attribution: undefined })).toBeNull();
});

it('a template without a placeholder is refused', () => {
  expect(() => createHttpTileSource({ urlTemplate: '/{z}/{x}.png', attribution: ATTRIBUTION })).toThrow(
    '{y}',
  );
});

it('a template without an attribution is refused', () => {
  expect(() => createHttpTileSource({ urlTemplate: '/{z}/{x}/{y}.png', attribution: '' })).toThrow(
    'attribution',
  );
});

it('requests the filled-in template and returns the body', async () => {
  const bytes = await fetchFromServer((request, response) =>
    response.writeHead(200, { 'content-type': 'image/png' }).end(request.url),
  );
  expect(new TextDecoder().decode(bytes)).toBe('/12/1723/1572.png?key=abc');
});

it.each([
  [{ 'retry-after': '3' }, 3000],
  [{}, null],
])('status 429 with headers %j gives a delay of %p', async (headers, retryAfterMilliseconds) => {
  await expect(
    fetchFromServer((_request, response) => response.writeHead(429, headers).end()),
  ).rejects.toMatchObject({
    name: 'TileRateLimitError',
    retryAfterMilliseconds,
  });
});

it('the page of a captive portal is refused', async () => {
  await expect(
    fetchFromServer((_request, response) =>
      response.writeHead(200, { 'content-type': 'text/html' }).end('Sign in'),
    ),
  ).rejects.toThrow('"text/html", expected an image');
});

it('status 404 is an error', async () => {
  await expect(fetchFromServer((_request, response) => response.writeHead(404).end())).rejects.toThrow('404');
});
