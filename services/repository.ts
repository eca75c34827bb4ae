import type { Batch } from '@/libs/records/batch';
import type { Draft } from '@/libs/records/draft';
import type { Photo } from '@/libs/records/photo';
import type { Reading } from '@/libs/records/reading';
import type { Settings } from '@/libs/records/settings';
import type { Tasting } from '@/libs/records/tasting';

/** Records in the order they were first saved. A damaged row is counted and left where it is. */
export interface Listing<Item> {
  records: Item[];
  unreadable: number;
}

export interface Table<Item> {
  list: () => Promise<Listing<Item>>;
  get: (id: string) => Promise<Item | null>;
  /** Adds the record, or replaces the one with its id. */
  save: (record: Item) => Promise<void>;
  /** Saves many, far faster than one by one. Only a transaction makes it all or nothing. */
  saveAll: (records: readonly Item[]) => Promise<void>;
  delete: (id: string) => Promise<void>;
}

/** A table of records that belong to a batch. Saving one whose batch is missing fails. */
export interface ChildTable<Item> extends Table<Item> {
  list: (batchIds?: readonly string[]) => Promise<Listing<Item>>;
}

export interface Tables {
  batches: Table<Batch>;
  readings: ChildTable<Reading>;
  photos: ChildTable<Photo>;
  tastings: ChildTable<Tasting>;
  drafts: Table<Draft>;
}

export interface SettingsRecord {
  /** The stored settings, with `defaults` for each field that is missing or damaged. */
  get: (defaults: Settings) => Promise<Settings>;
  save: (settings: Settings) => Promise<void>;
}

/** All stored user data. A write that runs out of space rejects with `StorageFullError`. */
export interface Repository extends Tables {
  settings: SettingsRecord;
  /** Everything written through the given tables is kept, or none of it. */
  transaction: <Result>(work: (tables: Tables) => Promise<Result>) => Promise<Result>;
  deleteBatchWithChildren: (id: string) => Promise<void>;
  /** Deletes every record and draft, damaged ones too. The settings stay. */
  deleteAll: () => Promise<void>;
  bytesUsed: () => Promise<number>;
}
