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
const madeThisRun = new Set<string>();

function newWorkFolder(): Directory {
  const folder = new Directory(Paths.cache, WORK_PREFIX + newId());
  folder.create();
  madeThisRun.add(folder.name);
  return folder;
}

function remove(folder: Directory | File): void {
  try {
    folder.delete();
  } catch {
    // The next start tries again.
  }
}

function destinationIn(chosen: Directory): Destination {
  async function deliver<Result>(
    name: string,
    make: (work: Directory) => Promise<Result>,
  ): Promise<Result> {
    const work = newWorkFolder();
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

async function copyOf(original: File): Promise<PickedFile> {
  checkSize(original.size, LARGEST_BACKUP);
  const work = newWorkFolder();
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

export const userFiles: UserFiles = {
  largestBackup: LARGEST_BACKUP,
  whereFilesGo: 'You choose the folder.',

  pickDestination: () =>
    Directory.pickDirectoryAsync().then(destinationIn, (error: unknown) => {
      // This picker rejects on a cancel, with a different code on each platform.
      if (/cancelled/i.test(String(error))) return null;
      throw error;
    }),

  async pickFile() {
    // Any type: neither platform knows a type for our extension.
    const { result } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    return result && copyOf(result);
  },

  async tidy() {
    for (const entry of Paths.cache.list()) {
      if (entry.name.startsWith(WORK_PREFIX) && !madeThisRun.has(entry.name)) remove(entry);
    }
  },
};
