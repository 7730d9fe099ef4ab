import { createContext, use, type ComponentType } from 'react';

import type { Billing } from '../billing/billing';
import type { TileSource } from '../map/tileSource';
import type { ServiceDate, ValidityWindow } from '../timetable/calendar';
import type { FileStorage } from './fileStorage';

interface PickerCallbacks<Value> {
  onConfirm(value: Value): void;
  onCancel(): void;
}

/** A picker is open while it is mounted. */
export type DateTimePickerProps =
  | ({ mode: 'date'; date: ServiceDate; validity: ValidityWindow } & PickerCallbacks<ServiceDate>)
  | ({ mode: 'time'; minutes: number } & PickerCallbacks<number>);

export interface Clock {
  getEpochMilliseconds(): number;
}

/** Everything that differs between a release build, the development entry point and tests. */
export interface AppDependencies {
  fileStorage: FileStorage;
  clock: Clock;
  /** Resolves to lower-case hexadecimal. */
  computeSha256(bytes: Uint8Array): Promise<string>;
  createUuid(): string;
  billing: Billing;
  /** Null when the build has no tile provider. */
  tileSource: TileSource | null;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** The URL under which `/datasets/manifest.json` is served, without a trailing slash. */
  datasetServerUrl: string;
}

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies requires a DependenciesContext provider');
  return dependencies;
}
