import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

import type { AppDependencies } from './appDependencies';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { deviceFileStorage } from './deviceFileStorage';

async function computeSha256(bytes: Uint8Array): Promise<string> {
  // `digest` accepts no view of a SharedArrayBuffer, which the app never creates.
  const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
  return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** The dependencies that the phone itself provides. An entry point adds the remote services. */
export const deviceDependencies: Omit<AppDependencies, 'billing' | 'tileSource' | 'datasetServerUrl'> = {
  fileStorage: deviceFileStorage,
  clock: { getEpochMilliseconds: () => Date.now() },
  computeSha256,
  createUuid: randomUUID,
  DateTimePicker: DeviceDateTimePicker,
};
