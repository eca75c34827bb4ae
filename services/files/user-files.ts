import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import { checkSize } from '@/libs/backup/file-checks';
import { newId } from '@/libs/records/common';
import { PHOTO_FOLDER } from '@/libs/records/photo';
import { thenClose } from '@/services/sqlite/sql';

import type { Destination, PickedFile, UserFiles } from './user-files.types';

// Android's pickers give content URIs, which SQLite can't open, so all work is done on a copy in
// the cache. That also keeps a half-made file out of the user's folder.

const LARGEST_BACKUP = 16e9;
const WORK_PREFIX = 'transfer-';
/** Where iOS puts its copy of a picked file. Any other address is the user's real file. */
const PICKERS_OWN_COPY = /^file:.*\/tmp\/[^/]+-Inbox\//;

function newWorkFolder(run: string): Directory {
  const folder = new Directory(Paths.cache, run + newId());
  folder.create();
  return folder;
}

function remove(folder: Directory | File): void {
  try {
    folder.delete();
  } catch {
    // The next start tries again.
  }
}

function destinationIn(chosen: Directory, run: string): Destination {
  async function deliver<Result>(
    name: string,
    make: (work: Directory) => Promise<Result>,
  ): Promise<Result> {
    const work = newWorkFolder(run);
    try {
      const result = await make(work);
      // Into the folder: on Android a copy onto a file deletes that document before writing to it.
      await new File(work, name).copy(chosen);
      return result;
    } finally {
      remove(work);
    }
  }

  return {
    saveText: (name, text) => deliver(name, async (work) => new File(work, name).write(text)),

    saveDatabase: (name, fill) =>
      deliver(name, async (work) => thenClose(await openDatabaseAsync(name, {}, work.uri), fill)),

    async saveJournalFiles(name) {
      const folder = chosen.createDirectory(name);
      // The whole folder, since the latest saves are in the write-ahead log beside the database.
      await new Directory(`file://${defaultDatabaseDirectory}`).copy(folder);
      const photos = new Directory(Paths.document, PHOTO_FOLDER);
      if (photos.exists) await photos.copy(folder);
    },
  };
}

async function copyOf(original: File, run: string): Promise<PickedFile> {
  checkSize(original.size, LARGEST_BACKUP);
  const work = newWorkFolder(run);
  const copy = new File(work, 'picked');
  await original.copy(copy).catch((error: unknown) => {
    remove(work);
    throw error;
  });
  return {
    size: copy.size,
    readStart(length) {
      const handle = copy.open(FileMode.ReadOnly);
      try {
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    openDatabase: () => openDatabaseAsync(copy.name, {}, work.uri),
    discard: () => remove(work),
  };
}

export function createUserFiles(): UserFiles {
  /** Starts the name of each of this run's work folders, which may still be in use. */
  const run = WORK_PREFIX + newId();
  return {
    largestBackup: LARGEST_BACKUP,
    whereFilesGo: 'You choose the folder.',

    pickDestination: () =>
      Directory.pickDirectoryAsync().then(
        (chosen) => destinationIn(chosen, run),
        (error: unknown) => {
          // This picker rejects on a cancel, with a different code on each platform.
          if (/cancelled/i.test(String(error))) return null;
          throw error;
        },
      ),

    async pickFile() {
      // Any type: neither platform knows a type for our extension.
      const { result } = await File.pickFileAsync({ mimeTypes: ['*/*'] });

      return (
        result &&
        copyOf(result, run).finally(() => PICKERS_OWN_COPY.test(result.uri) && remove(result))
      );
    },

    async tidy() {
      for (const entry of Paths.cache.list()) {
        if (entry.name.startsWith(WORK_PREFIX) && !entry.name.startsWith(run)) remove(entry);
      }
    },
  };
}
