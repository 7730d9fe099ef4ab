import type { z } from 'zod';

import { ObservableStore } from '../storage/observableStore';
import { deleteRecord, readRecords, writeRecord } from '../storage/records';
import { TaskQueue } from '../storage/taskQueue';
import { savedPlaceSchema, savedTripSchema, type SavedItem } from './savedItemSchemas';

interface SavedItemState<Item> {
  /** Newest first. */
  items: Item[];
  /** Records that are damaged or have a later format. They stay in storage, untouched. */
  unreadableCount: number;
}

function sortNewestFirst<Item extends SavedItem>(items: Item[]): Item[] {
  const getSortKey = ({ createdAt, id }: Item) => createdAt + id;
  return items.sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
}

/** One storage key per item. A change is written before it is shown, and rejects when the write fails. */
export class SavedItemStore<Item extends SavedItem> extends ObservableStore<SavedItemState<Item>> {
  private readonly keyPrefix: string;
  private readonly schema: z.ZodType<Item>;
  private readonly writeQueue = new TaskQueue();

  constructor(keyPrefix: string, schema: z.ZodType<Item>) {
    super({ items: [], unreadableCount: 0 });
    this.keyPrefix = keyPrefix;
    this.schema = schema;
  }

  async load(): Promise<void> {
    const records = await readRecords(this.schema, this.keyPrefix);
    const items = records.flatMap(({ id, value }) => (value?.id === id ? [value] : []));
    this.setState({ items: sortNewestFirst(items), unreadableCount: records.length - items.length });
  }

  /** Resolves to the stored item, which is an existing one when `isDuplicate` matches it. */
  addItem(item: Item, isDuplicate: (existing: Item) => boolean): Promise<Item> {
    return this.writeQueue.enqueue(
      async () => this.getState().items.find(isDuplicate) ?? this.writeItem(item),
    );
  }

  /** Puts a deleted item back, with its id and position in the list. */
  readonly restoreItem = (item: Item): Promise<Item> => this.addItem(item, ({ id }) => id === item.id);

  readonly renameItem = (id: string, label: string): Promise<void> =>
    this.writeQueue.enqueue(async () => {
      const item = this.getState().items.find((candidate) => candidate.id === id);
      if (item) await this.writeItem({ ...item, label });
    });

  readonly deleteItem = (id: string): Promise<void> =>
    this.writeQueue.enqueue(async () => {
      await deleteRecord(this.keyPrefix + id);
      this.setState({ items: this.getState().items.filter((item) => item.id !== id) });
    });

  private async writeItem(uncheckedItem: Item): Promise<Item> {
    // A record that fails its schema would be unreadable after the next launch.
    const item = this.schema.parse(uncheckedItem);
    await writeRecord(this.keyPrefix + item.id, item);
    const otherItems = this.getState().items.filter(({ id }) => id !== item.id);
    this.setState({ items: sortNewestFirst([item, ...otherItems]) });
    return item;
  }
}

export function createSavedPlaceStore() {
  return new SavedItemStore('savedPlace/', savedPlaceSchema);
}

export function createSavedTripStore() {
  return new SavedItemStore('savedTrip/', savedTripSchema);
}
