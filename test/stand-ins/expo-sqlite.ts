// The part of expo-sqlite that the app uses, over real SQLite in the device's temporary folder.
import Database from 'better-sqlite3';
import fs from 'node:fs';
import path from 'node:path';

import { device } from './device';

const toBinding = (value: unknown) => (typeof value === 'boolean' ? Number(value) : value);
const step = (sql: string) => device.beforeStep(`sql ${sql.replace(/\s+/g, ' ').slice(0, 40)}`);

export async function openDatabaseAsync(name: string) {
  device.beforeStep(`sql open ${name}`);
  const folder = path.join(device.root, 'documents', 'SQLite');
  fs.mkdirSync(folder, { recursive: true });
  const db = new Database(path.join(folder, name));
  // better-sqlite3 turns foreign keys on by itself. A phone's SQLite does not.
  db.pragma('foreign_keys = OFF');
  device.connections.add(db);

  return {
    async execAsync(sql: string) {
      step(sql);
      db.exec(sql);
    },
    async prepareAsync(sql: string) {
      const statement = db.prepare(sql);
      return {
        async executeAsync(params: unknown[]) {
          step(sql);
          const bound = params.map(toBinding);
          const rows = statement.reader ? statement.all(bound) : (statement.run(bound), []);
          return { getAllAsync: async () => rows };
        },
        async finalizeAsync() {},
      };
    },
    async closeAsync() {
      device.connections.delete(db);
      db.close();
    },
  };
}
