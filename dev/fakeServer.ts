import Fastify, { type FastifyInstance } from 'fastify';

import { registerStoreRoutes } from './billing/storeRoutes';
import { registerTileRoutes } from './tiles/tileRoutes';

/** Stands in for the tile provider (`/tiles`) and the app store (`/store`). The caller starts it. */
export async function createFakeServer(): Promise<FastifyInstance> {
  const server = Fastify();
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('Access-Control-Allow-Origin', '*');
  });
  registerStoreRoutes(server);
  await registerTileRoutes(server);
  return server;
}
