import sharp from 'sharp';

/** A JPEG as a camera makes it, with its orientation and location in the EXIF. */
export function jpeg(width: number, height: number, orientation = 1) {
  return sharp({ create: { width, height, channels: 3, background: '#c70' } })
    .withMetadata({ orientation })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
}
