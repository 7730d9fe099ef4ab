import { createHash, randomUUID } from 'node:crypto';

import type { AppDependencies } from '../../lib/dependencies/appDependencies';

/** expo-crypto's Jest mock returns constant digests, with which every checksum would match. */
export const nodeCrypto: Pick<AppDependencies, 'computeSha256' | 'createUuid'> = {
  computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
  createUuid: () => randomUUID(),
};
