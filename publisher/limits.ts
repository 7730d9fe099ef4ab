import { MAX_DATASET_BYTES, MAX_STOP_TIME_COUNT } from '../lib/timetable/datasetSchema';
import { SourceError } from './source/diagnostics';
import type { SourceLocation } from './source/sourceModel';

export function checkStopTimeCount(stopTimeCount: number, location: SourceLocation): void {
  if (stopTimeCount <= MAX_STOP_TIME_COUNT) return;
  const message = `The dataset exceeds the limit of ${MAX_STOP_TIME_COUNT} stop times`;
  throw new SourceError(location, message, String(stopTimeCount));
}

export function checkDatasetByteLength(byteLength: number, location: SourceLocation): void {
  if (byteLength <= MAX_DATASET_BYTES) return;
  const message = `The dataset exceeds the limit of ${MAX_DATASET_BYTES} bytes (64 MB)`;
  throw new SourceError(location, message, String(byteLength));
}
