// The part of expo-file-system that the app uses, over real files in the device's temporary folder.
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { device } from './device';

class Entry {
  readonly path: string;

  constructor(...parts: (string | Entry)[]) {
    const toPath = (part: string | Entry) =>
      part instanceof Entry ? part.path : part.startsWith('file:') ? fileURLToPath(part) : part;
    this.path = path.join(...parts.map(toPath));
  }

  get uri() {
    return pathToFileURL(this.path).href;
  }

  get name() {
    return path.basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    device.beforeStep('file delete');
    if (!device.dead) fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  async copy(destination: File) {
    const bytes = fs.readFileSync(this.path);
    // Two steps, so that a failure can leave half a file, as it can on a phone.
    device.beforeStep('file create');
    fs.writeFileSync(destination.path, bytes.subarray(0, bytes.length / 2), { flag: 'wx' });
    device.beforeStep('file write');
    fs.writeFileSync(destination.path, bytes);
  }
}

export class Directory extends Entry {
  create({ idempotent = false } = {}) {
    device.beforeStep('folder create');
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path);
  }

  list() {
    device.beforeStep('folder list');
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}

export const Paths = {
  get document() {
    return new Directory(device.root, 'documents');
  },
  get cache() {
    return new Directory(device.root, 'cache');
  },
};
