// The part of expo-file-system that the app uses, over real files in the device's temporary folder.
// Where iOS and Android differ, it refuses whatever either of them would.
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { device } from './device';

/** What Android's pickers give: an opaque address, with no path to add to or read a name from. */
const CONTENT = 'content://documents/';
const contentUri = (file: string) => CONTENT + Buffer.from(file).toString('hex');

/** The app must give a URI. Only a test knows the real folder's plain path, and may give that. */
const isTestPath = (address: string) => address.startsWith(device.root);

class Entry {
  readonly path: string;
  readonly uri: string;
  readonly isContent: boolean;

  constructor(base: string | Entry, ...names: string[]) {
    const uri = typeof base === 'string' ? base : base.uri;
    this.isContent = uri.startsWith(CONTENT);
    if (this.isContent ? names.length > 0 : !uri.startsWith('file:///') && !isTestPath(uri)) {
      throw new Error(`Not a valid address: ${[uri, ...names].join('/')}`);
    }
    this.path = this.isContent
      ? Buffer.from(uri.slice(CONTENT.length), 'hex').toString()
      : path.join(device.pathOf(uri), ...names);
    this.uri = this.isContent ? uri : pathToFileURL(this.path).href;
  }

  get name() {
    return path.basename(this.isContent ? this.uri : this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    device.beforeStep('file delete');
    if (!device.dead) fs.rmSync(this.path, { recursive: true });
  }
}

/** Two steps, so that a failure can leave half a file, as it can on a phone. */
function writeInSteps(file: string, size: number, write: () => void) {
  const room = device.roomFor(file);
  device.beforeStep('file create');
  write();
  try {
    device.beforeStep('file write');
  } catch (error) {
    fs.truncateSync(file, Math.floor(size / 2));
    throw error;
  }
  if (size > room) fs.truncateSync(file, room);
  return { whole: size <= room };
}

function copyFile(from: string, to: string) {
  const copy = () => fs.copyFileSync(from, to, fs.constants.COPYFILE_EXCL);
  if (!writeInSteps(to, fs.statSync(from).size, copy).whole) {
    throw new Error(`${to}: No space left on device`);
  }
}

export class File extends Entry {
  static async pickFileAsync() {
    if (device.nextFile === null) return { result: null, canceled: true };
    if (process.env.EXPO_OS !== 'ios')
      return { result: new File(contentUri(device.nextFile)), canceled: false };
    const result = new File(device.root, 'tmp/app.gylebook-Inbox/picked');
    fs.cpSync(device.nextFile, result.path);
    return { result, canceled: false };
  }

  get size() {
    device.beforeStep('file size');
    return this.exists ? fs.statSync(this.path).size : null;
  }

  async bytes() {
    device.beforeStep('file read');
    return fs.readFileSync(this.path);
  }

  /** As on Android, bytes that don't fit are dropped without an error. */
  write(content: string | Uint8Array) {
    writeInSteps(this.path, Buffer.byteLength(content), () => fs.writeFileSync(this.path, content));
  }

  open() {
    device.beforeStep('file read');
    const descriptor = fs.openSync(this.path, 'r');
    return {
      readBytes(length: number) {
        const bytes = Buffer.alloc(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes));
      },
      close: () => fs.closeSync(descriptor),
    };
  }

  async copy(to: File | Directory) {
    copyFile(this.path, to instanceof File ? to.path : path.join(to.path, this.name));
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (!device.picksFolder) throw new Error('The file picker was cancelled by the user');
    return new Directory(contentUri(device.userFolder));
  }

  get size() {
    return this.list().reduce((sum, entry) => sum + fs.statSync(entry.path).size, 0);
  }

  create({ idempotent = false } = {}) {
    device.beforeStep('folder create');
    if (this.isContent) throw new Error('Directory.create does not work with content:// uris');
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path);
  }

  createDirectory(name: string) {
    device.beforeStep('folder create');
    fs.mkdirSync(path.join(this.path, name));
    return new Directory(this.uriOf(name));
  }

  list() {
    device.beforeStep('folder list');
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this.uriOf(entry.name)));
  }

  async copy(into: Directory) {
    const copy = into.createDirectory(this.name);
    for (const entry of this.list()) await entry.copy(copy);
  }

  private uriOf(name: string) {
    const child = path.join(this.path, name);
    return this.isContent ? contentUri(child) : pathToFileURL(child).href;
  }
}

export const FileMode = { ReadOnly: 'r' };

export const Paths = {
  get document() {
    return new Directory(pathToFileURL(device.root).href, 'documents');
  },
  get cache() {
    return new Directory(pathToFileURL(device.root).href, 'cache');
  },
};
