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

async function fileAt(path: string): Promise<File> {
  return (await (await folder()).getFileHandle(nameOf(path))).getFile();
}

async function put(path: string, image: Blob): Promise<void> {
  const file = await (await folder()).getFileHandle(nameOf(path), { create: true });
  await image.stream().pipeTo(await file.createWritable());
}

/** Photos in the browser's origin-private file system. */
export const photoFiles: PhotoFiles = {
  store: async (temporaryUri, path) => put(path, await (await fetch(temporaryUri)).blob()),
  write: (path, jpeg) => put(path, new Blob([jpeg as Uint8Array<ArrayBuffer>])),
  read: async (path) => new Uint8Array(await (await fileAt(path)).arrayBuffer()),
  sizeOf: async (path) => (await fileAt(path).catch(unlessMissing))?.size ?? 0,

  async bytesUsed() {
    const sizes = await Promise.all((await photoFiles.list()).map(photoFiles.sizeOf));
    return sizes.reduce((sum, size) => sum + size, 0);
  },

  async locate(path) {
    if (!addresses.has(path)) {
      const file = await fileAt(path).catch(unlessMissing);
      if (file) addresses.set(path, URL.createObjectURL(file));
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

  // An object URL dies with its page.
  outlivedRestart: () => false,

  discard: (temporaryUri) => URL.revokeObjectURL(temporaryUri),
};
