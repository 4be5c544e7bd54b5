import { REQUEST_TIMEOUT_MS } from './client';
import { RequestError } from './request-error';

/** A file transfer may take long, so it times out only when `reportActivity` stops being called. */
export async function runWithStallTimeout<Result>(
  sessionSignal: AbortSignal,
  transfer: (signal: AbortSignal, reportActivity: () => void) => Promise<Result>,
): Promise<Result> {
  const abortController = new AbortController();
  const abortTransfer = (): void => abortController.abort();
  let timer = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);

  function reportActivity(): void {
    clearTimeout(timer);
    timer = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
  }

  if (sessionSignal.aborted) abortTransfer();
  sessionSignal.addEventListener('abort', abortTransfer);
  try {
    return await transfer(abortController.signal, reportActivity);
  } catch (error) {
    throw abortController.signal.aborted ? new RequestError('timeout') : error;
  } finally {
    clearTimeout(timer);
    sessionSignal.removeEventListener('abort', abortTransfer);
  }
}
