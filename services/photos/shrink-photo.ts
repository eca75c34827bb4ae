import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { Problem, rethrowStorageError } from '@/libs/errors/problem';

const LONG_EDGE = 1600;
const JPEG_QUALITY = 0.85;

/**
 * Makes a temporary JPEG of an image: upright, at most 1600 px on its long edge and never
 * enlarged. Only the pixels are encoded again, so no location or other metadata comes along.
 */
export async function shrinkPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const upright = await context.renderAsync().catch((cause: unknown) => {
    throw new Problem('That file is not a picture that Gylebook can read. Choose a photo.', {
      cause,
    });
  });

  const { width, height } = upright;
  const scale = LONG_EDGE / Math.max(width, height);
  const size = { width: Math.round(width * scale) || 1, height: Math.round(height * scale) || 1 };
  const image = scale < 1 ? await context.resize(size).renderAsync() : upright;
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } catch (error) {
    return rethrowStorageError(error);
  } finally {
    for (const held of new Set([context, upright, image])) held.release();
  }
}
