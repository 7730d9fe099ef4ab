import type { FastifyInstance } from 'fastify';

import { createFakeServer } from '../fakeServer';

let server: FastifyInstance;

beforeEach(async () => {
  server = await createFakeServer();
});

afterEach(() => server.close());

async function callStore(method: string): Promise<unknown> {
  const response = await server.inject({
    method: 'POST',
    url: `/store/${method}`,
    headers: { 'content-type': 'text/plain' },
    payload: '',
  });
  return response.json().result;
}

it('a restore finds the entitlement of an earlier purchase', async () => {
  expect(await callStore('restore')).toBe('notOwned');
  await callStore('purchase');
  expect(await callStore('restore')).toBe('owned');
});

it('a developer can set the outcome', async () => {
  await server.inject({ method: 'PUT', url: '/store?outcome=unavailable' });
  expect([await callStore('isAvailable'), await callStore('purchase')]).toEqual([false, 'unavailable']);
});

it('an unknown outcome is refused', async () => {
  expect((await server.inject({ method: 'PUT', url: '/store?outcome=free' })).statusCode).toBe(400);
});

it('a tile is a PNG image', async () => {
  const response = await server.inject('/tiles/10/431/393.png');
  expect(response.headers['content-type']).toBe('image/png');
  expect(response.rawPayload.toString('latin1', 1, 4)).toBe('PNG');
});
