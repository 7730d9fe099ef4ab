import { z } from 'zod';

import { LANGUAGES } from '../i18n/languages';
import { ObservableStore } from '../storage/observableStore';
import { readRecord, writeRecord } from '../storage/records';
import { TaskQueue } from '../storage/taskQueue';
import { pathSegmentSchema } from '../timetable/datasetSchema';

const SETTINGS_KEY = 'settings';

/** An invalid field falls back to its default without affecting the others. */
const settingsSchema = z.object({
  formatVersion: z.literal(1),
  activeIslandId: pathSegmentSchema.nullable().catch(null),
  passOwned: z.boolean().catch(false),
  lastUpdateCheck: z.iso.datetime().nullable().catch(null),
  /** Null follows the device's language. */
  language: z.enum(LANGUAGES).nullable().catch(null),
});

export type Settings = Omit<z.infer<typeof settingsSchema>, 'formatVersion'>;

const DEFAULT_SETTINGS: Settings = {
  activeIslandId: null,
  passOwned: false,
  lastUpdateCheck: null,
  language: null,
};

interface SettingsState {
  settings: Settings;
  /** Increases with each failed write, so that the app can report every one. */
  writeFailureCount: number;
}

export class SettingsStore extends ObservableStore<SettingsState> {
  private readonly writeQueue = new TaskQueue();

  constructor() {
    super({ settings: DEFAULT_SETTINGS, writeFailureCount: 0 });
  }

  async load(): Promise<void> {
    this.setState({ settings: (await readRecord(settingsSchema, SETTINGS_KEY)) ?? DEFAULT_SETTINGS });
  }

  /**
   * Applies `changes` at once and never rejects. After a failed write they stay in effect in memory, and the
   * next successful write stores them.
   */
  readonly updateSettings = async (changes: Partial<Settings>): Promise<void> => {
    this.setState({ settings: { ...this.getState().settings, ...changes } });
    try {
      await this.writeQueue.enqueue(() =>
        writeRecord(SETTINGS_KEY, { ...this.getState().settings, formatVersion: 1 }),
      );
    } catch {
      this.setState({ writeFailureCount: this.getState().writeFailureCount + 1 });
    }
  };
}
