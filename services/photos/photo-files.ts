import { Directory, File, Paths } from 'expo-file-system';

import { StorageFullError } from '@/libs/errors/problem';
import { PHOTO_FOLDER } from '@/libs/records/photo';

import type { PhotoFiles } from './photo-files.types';

const folder = (): Directory => new Directory(Paths.document, PHOTO_FOLDER);
const fileAt = (path: string): File => new File(Paths.document, path);

function deleteIfThere(file: File): void {
  if (file.exists) file.delete();
}

export const photoFiles: PhotoFiles = {
  async store(temporaryUri, path) {
    folder().create({ idempotent: true });
    await new File(temporaryUri).copy(fileAt(path));
  },

  async write(path, jpeg) {
    folder().create({ idempotent: true });
    const file = fileAt(path);
    file.write(jpeg);
    // Android makes a single write call, which stops short without an error as the disk fills.
    if (file.size !== jpeg.length) throw new StorageFullError();
  },

  read: async (path) => fileAt(path).bytes(),

  async sizeOf(path) {
    const file = fileAt(path);
    return file.exists ? file.size : 0;
  },

  async bytesUsed() {
    const photos = folder();
    return photos.exists ? (photos.size ?? 0) : 0;
  },

  async locate(path) {
    const file = fileAt(path);
    return file.exists ? file.uri : null;
  },

  async remove(path) {
    deleteIfThere(fileAt(path));
  },

  async list() {
    const photos = folder();
    return photos.exists ? photos.list().map(({ name }) => `${PHOTO_FOLDER}/${name}`) : [];
  },

  outlivedRestart: (temporaryUri) =>
    temporaryUri.startsWith(Paths.cache.uri) && new File(temporaryUri).exists,

  discard(temporaryUri) {
    // Only ever our own copy, never a file in the user's library.
    if (temporaryUri.startsWith(Paths.cache.uri)) deleteIfThere(new File(temporaryUri));
  },
};
