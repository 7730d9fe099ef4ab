import { getAzoresTime, isWithinValidity, type ServiceDate } from '../timetable/calendar';
import { DATASET_FORMAT_VERSION, MAX_DATASET_BYTES } from '../timetable/datasetSchema';
import { DatasetError } from './datasetError';
import type { ManifestEntry } from './manifestSchema';

type UpdateStatus = 'current' | 'available' | 'postponed';

/**
 * An update never removes the times of `today`: a version that starts later is postponed while the installed
 * one is valid, and a version that has ended is ignored until the installed one has ended too.
 */
export function getUpdateStatus(
  installed: ManifestEntry,
  published: ManifestEntry | null,
  today: ServiceDate,
): UpdateStatus {
  if (!published || published.datasetVersion === installed.datasetVersion) return 'current';
  if (published.validTo < today && today <= installed.validTo) return 'current';
  return published.validFrom > today && isWithinValidity(today, installed) ? 'postponed' : 'available';
}

/** Refuses, before any download, a file that this release could not install. */
export function assertInstallable({ url, formatVersion, byteLength }: ManifestEntry): void {
  if (formatVersion !== DATASET_FORMAT_VERSION) {
    throw new DatasetError('unsupportedFormat', `${url} has formatVersion ${formatVersion}`);
  }
  if (byteLength > MAX_DATASET_BYTES) {
    throw new DatasetError('tooLarge', `${url} has ${byteLength} bytes; the limit is ${MAX_DATASET_BYTES}`);
  }
}

/** An automatic check runs at most once per calendar date in the Azores. */
export function isUpdateCheckDue(lastUpdateCheck: string | null, today: ServiceDate): boolean {
  return lastUpdateCheck === null || getAzoresTime(Date.parse(lastUpdateCheck)).date !== today;
}
