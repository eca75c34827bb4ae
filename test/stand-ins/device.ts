import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

type Picked = { uri: string } | 'cancel' | 'never-return';

function factoryState() {
  return {
    locale: { regionCode: 'GB', digitGroupingSeparator: ',' },
    /** What async-storage holds. */
    keyValues: new Map<string, string>(),
    camera: 'granted' as 'granted' | 'denied' | 'will-deny',
    /** What the user does next in the camera or the library. */
    nextPick: 'cancel' as Picked,
    /** A photo that Android kept for an app it killed behind the camera. */
    pendingPick: null as Picked | null,
    awakeTags: new Set<string>(),
    /** Set while a killed app's components are taken down: a dead app tidies no files away. */
    dead: false,
    /** Runs before every storage and file step. Throw from it to make that step fail. */
    beforeStep: (_step: string): void => {},
  };
}

let folder: string | null = null;

/** The phone that the stand-ins share: its folders, its settings and what its user will do. */
export const device = Object.assign(
  {
    connections: new Set<{ close(): void }>(),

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
        for (const name of ['documents', 'cache']) fs.mkdirSync(path.join(folder, name));
      }
      return folder;
    },

    /** Ends the app's process: open databases close, and what was not committed is lost. */
    kill() {
      for (const connection of device.connections) connection.close();
      device.connections.clear();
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
      const photos = path.join(device.root, 'documents', 'photos');
      return fs.existsSync(photos) ? fs.readdirSync(photos).map((f) => path.join(photos, f)) : [];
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
