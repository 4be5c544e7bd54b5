import { MAX_IMAGE_DIMENSION } from '@sonbit/contract/files';
import sharp, { type Metadata } from 'sharp';
import { InputFileError } from '../../import/file-source';
import { defineWorker } from '../../import/worker-process';
import { fileErrors } from './errors';
import type { ImageTasks } from './image-worker';

const MAX_MEGAPIXELS = 50;
// Enough for a 12-megapixel photo in any progressive JPEG.
const MAX_INTERLACED_BYTES = 80 * 1024 ** 2;

const runImageTask = defineWorker<ImageTasks>({ entryName: 'image-worker' });
// A cached header would outlive its file, which an import can replace under the same path.
sharp.cache(false);

function rejectAsDamaged(): never {
  throw fileErrors.create('damaged_image');
}

/** A picture that crashes the decoder counts as damaged. */
function ignoreWorkerExit(error: unknown): null {
  if (error instanceof InputFileError) return null;
  throw error;
}

/** An interlaced PNG or progressive JPEG is decoded whole, where any other picture is decoded in strips. */
function estimateDecodedBytes({
  width,
  height,
  channels,
  format,
  depth,
  chromaSubsampling,
}: Metadata): number {
  const samplesPerPixel = chromaSubsampling === '4:2:0' ? 1.5 : channels;
  const bytesPerSample = format === 'jpeg' || depth === 'ushort' ? 2 : 1;
  return width * height * samplesPerPixel * bytesPerSample;
}

/** Returns the picture upright, within the size limit, and without metadata. */
export async function normalizeImage(path: string): Promise<Buffer> {
  const metadata = await sharp(path, { limitInputPixels: false }).metadata().catch(rejectAsDamaged);
  if (metadata.width * metadata.height > MAX_MEGAPIXELS * 1_000_000)
    throw fileErrors.create('too_many_pixels', {
      millions: MAX_MEGAPIXELS,
      tenThousands: MAX_MEGAPIXELS * 100,
    });
  if (metadata.isProgressive && estimateDecodedBytes(metadata) > MAX_INTERLACED_BYTES)
    throw fileErrors.create('interlaced_image_too_large');
  const task = runImageTask('convertImage', { path, maxDimension: MAX_IMAGE_DIMENSION });
  return (await task.catch(ignoreWorkerExit)) ?? rejectAsDamaged();
}
