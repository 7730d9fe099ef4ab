import type { FastifyInstance } from 'fastify';

import { FakeStore } from './fakeStore';

const BILLING_METHODS = ['isAvailable', 'purchase', 'restore'] as const;

const settingsSchema = {
  type: 'object',
  additionalProperties: false,
  properties: {
    outcome: { enum: ['owned', 'notOwned', 'cancelled', 'unavailable'] },
    isEntitled: { type: 'boolean' },
  },
};

/** Serves one `FakeStore`: `POST /store/<method>` for the app, and `PUT /store?outcome=&isEntitled=` to set it. */
export function registerStoreRoutes(server: FastifyInstance): void {
  const store = new FakeStore();
  for (const method of BILLING_METHODS) {
    server.post(`/store/${method}`, async () => ({ result: await store[method]() }));
  }
  server.put<{ Querystring: Partial<Pick<FakeStore, 'outcome' | 'isEntitled'>> }>(
    '/store',
    { schema: { querystring: settingsSchema } },
    async (request) => Object.assign(store, request.query),
  );
}
