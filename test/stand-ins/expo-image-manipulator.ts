// Real decoding and resizing, through sharp. Like the native module, it turns an image upright as
// it loads it and writes no metadata.
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

import { device } from './device';
import { File, Paths } from './expo-file-system';

export const SaveFormat = { JPEG: 'jpeg' };

function manipulate(uri: string) {
  const image = sharp(new File(uri).path).autoOrient();

  async function saveAsync() {
    device.beforeStep('image encode');
    const file = new File(Paths.cache, `${randomUUID()}.jpg`);
    await device.slowly(image.clone().jpeg().toFile(file.path));
    return { uri: file.uri };
  }

  const context = {
    resize({ width, height }: { width: number; height: number }) {
      image.resize(width, height, { fit: 'fill' });
      return context;
    },
    async renderAsync() {
      const { info } = await device.slowly(
        image.clone().raw().toBuffer({ resolveWithObject: true }),
      );
      return { width: info.width, height: info.height, saveAsync, release() {} };
    },
    release() {},
  };
  return context;
}

export const ImageManipulator = { manipulate };
