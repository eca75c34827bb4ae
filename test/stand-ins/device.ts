import type { Database } from 'better-sqlite3';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

/** Stands for the sandbox in a module's constants, since each test has a new real one. */
export const SANDBOX = '/sandbox';

type Picked = { uri: string } | 'cancel' | 'never-return';

function factoryState() {
  return {
    locale: { regionCode: 'GB', digitGroupingSeparator: ',', decimalSeparator: '.' },
    /** What async-storage holds. */
    keyValues: new Map<string, string>(),
    camera: 'granted' as 'granted' | 'denied' | 'will-deny',
    /** What the user does next in the camera or the library. */
    nextPick: 'cancel' as Picked,
    /** A photo that Android kept for an app it killed behind the camera. */
    pendingPick: null as Picked | null,
    /** Whether the user picks `userFolder` in the folder picker, or cancels. */
    picksFolder: true,
    /** The path that the user picks in the file picker. Null cancels. */
    nextFile: null as string | null,
    /** How many bytes the photo folder can hold. */
    photoFolderLimit: Infinity,
    awakeTags: new Set<string>(),
    /** Set while a killed app's components are taken down: a dead app tidies no files away. */
    dead: false,
    /** Runs before every storage and file step. Throw from it to make that step fail. */
    beforeStep: (_step: string): void => {},
  };
}

let folder: string | null = null;

function filesIn(directory: string) {
  const names = fs.existsSync(directory) ? fs.readdirSync(directory) : [];
  return names.map((name) => path.join(directory, name));
}

/** The phone that the stand-ins share: its folders, its settings and what its user will do. */
export const device = Object.assign(
  {
    connections: new Set<Database>(),

    slowWork: new Set<Promise<unknown>>(),

    /** Notes work that takes real time, so that a test on fake timers can wait for it. */
    slowly<Result>(work: Promise<Result>): Promise<Result> {
      device.slowWork.add(work);
      return work.finally(() => device.slowWork.delete(work));
    },

    /** The app's sandbox, a real temporary folder. */
    get root(): string {
      if (!folder) {
        folder = fs.mkdtempSync(path.join(os.tmpdir(), 'gylebook-'));
        for (const name of ['documents', 'cache', 'user']) fs.mkdirSync(path.join(folder, name));
      }
      return folder;
    },

    /** A folder of the user's own, which the app reaches only through a picker. */
    get userFolder(): string {
      return path.join(device.root, 'user');
    },

    /** The real path behind a `file:` URI or a path. */
    pathOf(address: string): string {
      const plain = address.startsWith('file:') ? fileURLToPath(address) : address;
      return plain.startsWith(SANDBOX) ? device.root + plain.slice(SANDBOX.length) : plain;
    },

    roomFor(file: string): number {
      const limited = device.photoFolderLimit < Infinity && path.dirname(file).endsWith('photos');
      if (!limited) return Infinity;
      const used = device.photoFiles().reduce((sum, photo) => sum + fs.statSync(photo).size, 0);
      return Math.max(0, device.photoFolderLimit - used);
    },

    /** Ends the app's process. Its databases stay as they are, with no rollback or checkpoint. */
    kill() {
      const left = [...device.connections]
        .flatMap(({ name }) => [name, `${name}-wal`, `${name}-journal`])
        .filter((file) => fs.existsSync(file))
        .map((file) => ({ file, bytes: fs.readFileSync(file) }));
      for (const connection of device.connections) connection.close();
      device.connections.clear();
      for (const { file, bytes } of left) fs.writeFileSync(file, bytes);
    },

    /** Gives the sandbox a new path, as an iOS update does. */
    moveSandbox() {
      device.kill();
      const moved = `${device.root}-moved`;
      fs.renameSync(device.root, moved);
      folder = moved;
    },

    /** The full paths of the stored photos. */
    photoFiles(): string[] {
      return filesIn(path.join(device.root, 'documents', 'photos'));
    },

    /** The full paths of all that the app has saved to the user's folder. */
    savedFiles(): string[] {
      return filesIn(device.userFolder);
    },

    reset() {
      device.kill();
      if (folder) fs.rmSync(folder, { recursive: true, force: true });
      folder = null;
      Object.assign(device, factoryState());
    },
  },
  factoryState(),
);
