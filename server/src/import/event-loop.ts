import { setImmediate } from 'node:timers/promises';

const TIME_SLICE_MS = 0.5;

let sliceStartMs = 0;

/** Await this for each row of a long loop, so that an import does not hold up the process's requests. */
export async function yieldToEventLoop(): Promise<void> {
  if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;
  await setImmediate();
  sliceStartMs = performance.now();
}
