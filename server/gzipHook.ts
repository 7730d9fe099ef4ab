import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import type { onSendAsyncHookHandler } from 'fastify';

/** Holds the manifest and the current and previous version of every island. */
const MAX_CACHE_ENTRY_COUNT = 32;

async function compressPayload(payload: Buffer | Readable): Promise<Buffer> {
  return promisify(gzip)(payload instanceof Readable ? await buffer(payload) : payload);
}

/**
 * Creates an `onSend` hook that gzips a 200 response once per path and ETag, with least-recently-used
 * eviction. The cache holds promises, so concurrent requests for a new version share one compression.
 */
export function createGzipHook(): onSendAsyncHookHandler {
  const compressedBodies = new Map<string, Promise<Buffer>>();

  return async (request, reply, payload) => {
    reply.header('vary', 'accept-encoding');
    const encoding = negotiate(request.headers['accept-encoding'] ?? '', ['gzip', 'identity']);
    const hasBody = request.method === 'GET' && (payload instanceof Readable || Buffer.isBuffer(payload));
    if (encoding !== 'gzip' || reply.statusCode !== 200 || !hasBody) return payload;

    const cacheKey = JSON.stringify([request.params, reply.getHeader('etag')]);
    const cachedBody = compressedBodies.get(cacheKey);
    if (cachedBody && payload instanceof Readable) payload.destroy();
    const compressedBody = cachedBody ?? compressPayload(payload);

    // A Map iterates in insertion order, so the first key is the least recently used.
    compressedBodies.delete(cacheKey);
    compressedBodies.set(cacheKey, compressedBody);
    const [oldestKey] = compressedBodies.keys();
    if (compressedBodies.size > MAX_CACHE_ENTRY_COUNT) compressedBodies.delete(oldestKey);

    try {
      const body = await compressedBody;
      reply.removeHeader('accept-ranges');
      reply.headers({ 'content-encoding': 'gzip', 'content-length': body.length });
      return body;
    } catch (error) {
      compressedBodies.delete(cacheKey);
      throw error;
    }
  };
}
