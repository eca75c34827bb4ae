// The part of expo-sqlite that the app uses, over real SQLite in the device's temporary folder.
import fs from 'node:fs';
import path from 'node:path';

import { device, SANDBOX } from './device';
import { connectTo } from './sqlite-connection';

/** A plain path, not a URI, as on both platforms. */
export const defaultDatabaseDirectory = `${SANDBOX}/documents/SQLite`;

export async function openDatabaseAsync(
  name: string,
  _options = {},
  directory = defaultDatabaseDirectory,
) {
  device.beforeStep(`sql open ${name}`);
  if (directory.startsWith('content:')) throw new Error(`Could not open database ${directory}`);
  const folder = device.pathOf(directory);
  fs.mkdirSync(folder, { recursive: true });
  const connection = connectTo(path.join(folder, name), (sql) =>
    device.beforeStep(`sql ${sql.slice(0, 80).replace(/\s+/g, ' ').slice(0, 40)}`),
  );
  device.connections.add(connection.raw);
  return {
    ...connection,
    closeAsync() {
      device.connections.delete(connection.raw);
      return connection.closeAsync();
    },
  };
}
