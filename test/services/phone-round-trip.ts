// Restores one backup file on the phone's code path and backs the result up to another.
import fs from 'node:fs';

import { device } from '@/test/stand-ins/device';

import { backUp, restore, start } from './rig';

const [from, to] = process.argv.slice(2);

start()
  .then(async (services) => {
    await restore(services, fs.readFileSync(from));
    fs.writeFileSync(to, await backUp(services));
  })
  .finally(device.reset);
