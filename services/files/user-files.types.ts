import type { Database } from '@/services/sqlite/sql';

/** A place outside the app that the user has chosen. Nothing there is ever overwritten. */
export interface Destination {
  saveText: (name: string, text: string) => Promise<void>;
  /** Saves a new SQLite file, once `fill` has written all of it. */
  saveDatabase: <Result>(name: string, fill: (db: Database) => Promise<Result>) => Promise<Result>;
  /** Saves the journal's own files as they are, for when it won't open. */
  saveJournalFiles: (name: string) => Promise<void>;
}

/** The app's own copy of a file that the user has chosen. The original is never changed. */
export interface PickedFile {
  size: number;
  readStart: (length: number) => Uint8Array;
  openDatabase: () => Promise<Database>;
  /** Lets go of the copy. Close its database first. */
  discard: () => void;
}

/** Files that leave the app or come into it. A picker resolves to null if the user cancels. */
export interface UserFiles {
  /** The size of the largest backup that this platform can handle. */
  largestBackup: number;
  /** Tells the user where a file will go. */
  whereFilesGo: string;
  pickDestination: () => Promise<Destination | null>;
  pickFile: () => Promise<PickedFile | null>;
  /** Removes the working copies that an earlier run left behind. */
  tidy: () => Promise<void>;
}
