import { createHash } from 'node:crypto';
import { readFile, realpath } from 'node:fs/promises';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import Fastify, { LogController, type FastifyInstance, type FastifyServerOptions } from 'fastify';

import { pathSegmentSchema } from '../lib/timetable/datasetSchema';
import { createGzipHook } from './gzipHook';

const MANIFEST_FILE_NAME = 'manifest.json';
const MISSING_FILE_ERROR_CODES = ['ENOENT', 'ENOTDIR', 'ELOOP'];
const ONE_YEAR_MILLISECONDS = 365 * 24 * 60 * 60 * 1000;
const REQUEST_TIMEOUT_MILLISECONDS = 30_000;
const SOCKET_IDLE_TIMEOUT_MILLISECONDS = 60_000;

/** True when `relativePath` exists and no segment of it is a symbolic link. `directory` itself can be one. */
async function isFileInDirectory(directory: string, relativePath: string): Promise<boolean> {
  try {
    const expectedPath = path.join(await realpath(directory), relativePath);
    return (await realpath(expectedPath)) === expectedPath;
  } catch (error) {
    if (MISSING_FILE_ERROR_CODES.includes((error as NodeJS.ErrnoException).code ?? '')) return false;
    throw error;
  }
}

/** Creates the server for the publisher's output in `datasetDirectory`. The caller starts and closes it. */
export function createServer(
  datasetDirectory: string,
  { logger }: Pick<FastifyServerOptions, 'logger'> = {},
): FastifyInstance {
  const root = path.resolve(datasetDirectory);
  const gzipHook = createGzipHook();
  const server = Fastify({
    logger,
    // Request logs would record client addresses.
    logController: new LogController({ disableRequestLogging: true }),
    requestTimeout: REQUEST_TIMEOUT_MILLISECONDS,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MILLISECONDS,
  });

  server.register(fastifyStatic, { root, serve: false, index: false });

  server.addHook('onRequest', async (_request, reply) => {
    reply.headers({
      'access-control-allow-origin': '*',
      'x-content-type-options': 'nosniff',
      // The two dataset calls override this on success, so a CDN never stores an error.
      'cache-control': 'no-store',
    });
  });

  server.setNotFoundHandler((_request, reply) => reply.code(404).send({ error: 'Not Found' }));

  // The default handler would return file system paths in the error message.
  server.setErrorHandler((error: Error & { statusCode?: number }, request, reply) => {
    const statusCode = error.statusCode ?? 500;
    if (statusCode >= 500) request.log.error(error);
    return reply.code(statusCode).header('cache-control', 'no-store').send({ error: 'Request Failed' });
  });

  server.get('/health', async (_request, reply) => {
    if (await isFileInDirectory(root, MANIFEST_FILE_NAME)) return { status: 'ok' };
    return reply.code(503).send({ status: 'manifestMissing' });
  });

  server.get(`/datasets/${MANIFEST_FILE_NAME}`, { onSend: gzipHook }, async (request, reply) => {
    if (!(await isFileInDirectory(root, MANIFEST_FILE_NAME))) return reply.callNotFound();
    // The static plugin calls stat and then open. A rename between them would pair one manifest's
    // length and ETag with another's bytes, so both are derived from a single read.
    const body = await readFile(path.join(root, MANIFEST_FILE_NAME));
    const entityTag = `"${createHash('sha256').update(body).digest('base64url')}"`;
    reply.headers({ etag: `W/${entityTag}`, 'cache-control': 'public, no-cache' });
    if (request.headers['if-none-match']?.includes(entityTag)) return reply.code(304).send();
    return reply.type('application/json; charset=utf-8').send(body);
  });

  server.get<{ Params: { islandId: string; version: string } }>(
    '/datasets/:islandId/:version.json',
    { onSend: gzipHook },
    async (request, reply) => {
      const { islandId, version } = request.params;
      const relativePath = `${islandId}/${version}.json`;
      const isValidPath = [islandId, version].every(
        (segment) => pathSegmentSchema.safeParse(segment).success,
      );
      if (!isValidPath || !(await isFileInDirectory(root, relativePath))) return reply.callNotFound();
      return reply.sendFile(relativePath, { maxAge: ONE_YEAR_MILLISECONDS, immutable: true });
    },
  );

  return server;
}
