import { device } from '@/test/stand-ins/device';

import { control, fill, launch, pickDate, tap } from './phone';
import { aLog } from './records';
import { cameraPhoto, store } from './storage';

/** From the list. Ends on the new batch. */
export async function newBatch(fields: Record<string, string> = {}) {
  await tap('New batch');
  await fill({ Name: 'Harbour Light', ...fields });
  await tap('Save batch');
}

/** From a batch. */
export async function addReading(gravity: string, when?: string, scale?: string) {
  await tap('Add reading');
  if (scale) await tap(scale);
  await fill({ Gravity: gravity });
  if (when) await pickDate('Taken', when);
  await tap('Save reading');
}

/** From a batch. */
export async function addPhoto(
  source: 'Camera' | 'Library',
  caption = '',
  picture = cameraPhoto(),
) {
  device.nextPick = await picture;
  await tap('Add photo', source);
  await fill({ Caption: caption });
  await tap('Save photo');
}

export async function openBatch(batch = {}, readings = []) {
  await store(aLog(batch, readings));
  await launch('/batches/batch');
}

export const chip = (name: RegExp) => expect(control(name)).toBeOnTheScreen();
