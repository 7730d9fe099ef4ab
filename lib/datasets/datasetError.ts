import type { TFunction } from 'i18next';

export type DatasetErrorCode =
  | 'offline'
  | 'unreachable'
  | 'timeout'
  /** HTTP status 500 or above. */
  | 'serverFailure'
  /** Any other unsuccessful HTTP status. */
  | 'refused'
  | 'invalidManifest'
  /** The manifest has no entry for the island. */
  | 'notPublished'
  | 'corrupt'
  | 'unsupportedFormat'
  | 'tooLarge'
  | 'storage';

const CONNECTION_ERROR_CODES: DatasetErrorCode[] = [
  'offline',
  'unreachable',
  'timeout',
  'serverFailure',
  'refused',
];

export class DatasetError extends Error {
  readonly code: DatasetErrorCode;

  constructor(code: DatasetErrorCode, message: string, cause?: unknown) {
    super(message, { cause });
    this.name = 'DatasetError';
    this.code = code;
  }
}

export function createOfflineError(): DatasetError {
  return new DatasetError('offline', 'The device has no network connection');
}

/** Requests and validation throw `DatasetError`, so any other error comes from device storage. */
export function toDatasetError(error: unknown): DatasetError {
  return error instanceof DatasetError ? error : new DatasetError('storage', String(error), error);
}

/** True when the server could not be reached or refused the request, as opposed to a rejected file. */
export function isConnectionError({ code }: DatasetError): boolean {
  return CONNECTION_ERROR_CODES.includes(code);
}

export function getDatasetErrorMessage({ code }: DatasetError, t: TFunction): string {
  return t(`datasets.errors.${code}`);
}
