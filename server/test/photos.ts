import sharp from 'sharp';
import { createImage } from './files';

type Dimensions = { width: number; height: number };

const EXIF_ROTATE_CLOCKWISE = 6;

/** A JPEG as a phone held upright stores it: landscape pixels, an orientation tag and GPS tags. */
export async function createSidewaysPhoto(dimensions: Dimensions): Promise<Buffer> {
  return sharp(await createImage(dimensions))
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 30/1 0/1' } })
    .withMetadata({ orientation: EXIF_ROTATE_CLOCKWISE })
    .jpeg()
    .toBuffer();
}

/** Takes three bytes a pixel. */
export async function createUncompressedPng(dimensions: Dimensions): Promise<Buffer> {
  return sharp(await createImage(dimensions))
    .png({ compressionLevel: 0 })
    .toBuffer();
}

export async function readImageMetadata(bytes: Buffer): Promise<Dimensions & { hasExif: boolean }> {
  const { width, height, exif } = await sharp(bytes).metadata();
  return { width, height, hasExif: exif !== undefined };
}
