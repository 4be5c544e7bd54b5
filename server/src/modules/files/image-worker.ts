// The entry module of a worker process. The allocator keeps the memory of a decoded picture until the process ends.
import sharp from 'sharp';
import { serveTasks } from '../../import/worker-process';

sharp.cache(false);

/** Returns null for a damaged picture. */
function convertImage({
  path,
  maxDimension,
}: {
  path: string;
  maxDimension: number;
}): Promise<Buffer | null> {
  return sharp(path, { failOn: 'error' })
    .autoOrient()
    .resize(maxDimension, maxDimension, { fit: 'inside', withoutEnlargement: true })
    .toBuffer()
    .catch(() => null);
}

const tasks = { convertImage };
export type ImageTasks = typeof tasks;

serveTasks(tasks);
