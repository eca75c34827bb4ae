import { PHOTO_FOLDER } from '@/libs/records/photo';

import type { PhotoFiles } from './photo-files.types';

/** One object URL a photo, however often it is shown. */
const addresses = new Map<string, string>();

async function folder(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(PHOTO_FOLDER, {
    create: true,
  });
}

const nameOf = (path: string): string => path.slice(PHOTO_FOLDER.length + 1);

function unlessMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

/** Photos in the browser's origin-private file system. */
export const photoFiles: PhotoFiles = {
  async store(temporaryUri, path) {
    const image = await (await fetch(temporaryUri)).blob();
    const file = await (await folder()).getFileHandle(nameOf(path), { create: true });
    await image.stream().pipeTo(await file.createWritable());
  },

  async locate(path) {
    if (!addresses.has(path)) {
      const file = await (await folder()).getFileHandle(nameOf(path)).catch(unlessMissing);
      if (file) addresses.set(path, URL.createObjectURL(await file.getFile()));
    }
    return addresses.get(path) ?? null;
  },

  async remove(path) {
    URL.revokeObjectURL(addresses.get(path) ?? '');
    addresses.delete(path);
    await (await folder()).removeEntry(nameOf(path)).catch(unlessMissing);
  },

  async list() {
    const names = await Array.fromAsync((await folder()).keys());
    return names.map((name) => `${PHOTO_FOLDER}/${name}`);
  },

  discard: (temporaryUri) => URL.revokeObjectURL(temporaryUri),
};
