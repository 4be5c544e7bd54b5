import { MAX_IMAGE_DIMENSION } from '@sonbit/contract/files';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { fileErrors } from './errors';

const MAX_MEGAPIXELS = 50;

// A decoded picture can take hundreds of megabytes, so only one is decoded at a time and none is cached.
const enqueueDecode = pLimit(1);
sharp.cache(false);

function rejectAsDamaged(): never {
  throw fileErrors.create('damaged_image');
}

/** Returns the picture upright, within the size limit, and without metadata. */
export async function normalizeImage(path: string): Promise<Buffer> {
  const { width, height } = await sharp(path, { limitInputPixels: false }).metadata().catch(rejectAsDamaged);
  if (width * height > MAX_MEGAPIXELS * 1_000_000)
    throw fileErrors.create('too_many_pixels', {
      millions: MAX_MEGAPIXELS,
      tenThousands: MAX_MEGAPIXELS * 100,
    });
  return enqueueDecode(() =>
    sharp(path, { failOn: 'error' })
      .autoOrient()
      .resize(MAX_IMAGE_DIMENSION, MAX_IMAGE_DIMENSION, { fit: 'inside', withoutEnlargement: true })
      .toBuffer()
      .catch(rejectAsDamaged),
  );
}
