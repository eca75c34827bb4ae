import { deserializeDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { checkSize } from '@/libs/backup/file-checks';
import { connectToJournal } from '@/services/sqlite/connect';
import { thenClose } from '@/services/sqlite/sql';

import type { Destination, UserFiles } from './user-files.types';

// A browser's SQLite has a pool of only six files, which leftovers could use up and so stop the
// journal from saving. Backups are therefore built and read in memory, which sets their limit.

const LARGEST_BACKUP = 500e6;
const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

function download(name: string, content: BlobPart, type: string): void {
  const href = URL.createObjectURL(new Blob([content], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN_MS);
}

async function downloadDatabase(name: string, db: SQLiteDatabase): Promise<void> {
  const bytes = (await db.serializeAsync()) as Uint8Array<ArrayBuffer>;
  download(name, bytes, 'application/octet-stream');
}

const downloads: Destination = {
  saveText: async (name, text) => download(name, text, 'text/csv'),

  saveDatabase: async (name, fill) =>
    thenClose(await openDatabaseAsync(':memory:', { useNewConnection: true }), async (db) => {
      const result = await fill(db);
      await downloadDatabase(name, db);
      return result;
    }),

  saveJournalFiles: async (name) =>
    thenClose(await connectToJournal(), (db) => downloadDatabase(`${name}.db`, db)),
};

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  // Safari drops the events of an input that isn't in the page.
  document.body.append(input);
  return new Promise<File | undefined>((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  }).finally(() => input.remove());
}

export function createUserFiles(): UserFiles {
  return {
    largestBackup: LARGEST_BACKUP,
    whereFilesGo: 'It goes to your downloads.',
    pickDestination: async () => downloads,

    async pickFile() {
      const file = await chooseFile();
      if (!file) return null;
      checkSize(file.size, LARGEST_BACKUP);
      const bytes = new Uint8Array(await file.arrayBuffer());
      // A SQLite tool may have marked the file as having a write-ahead log, which memory can't have.
      bytes.fill(1, 18, 20);
      return {
        size: bytes.length,
        readStart: (length) => bytes.subarray(0, length),
        openDatabase: () => deserializeDatabaseAsync(bytes, { useNewConnection: true }),
        discard: () => undefined,
      };
    },

    tidy: async () => undefined,
  };
}
