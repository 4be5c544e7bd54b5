import { showToast } from './toast';

interface CreateResult {
  sentFields: Record<string, unknown>;
  /** The server's value for each key of `sentFields`. Null, absent and empty text are equal. */
  storedFields: Record<string, unknown>;
  successMessage: string;
  mismatchMessage: string;
}

function serializeValue(value: unknown): string {
  return JSON.stringify(value ?? '');
}

/** Confirms a create, or warns when a retry after a lost response returned the first row without later edits. */
export function showCreateResult({
  sentFields,
  storedFields,
  successMessage,
  mismatchMessage,
}: CreateResult): void {
  const isStoredAsSent = Object.entries(sentFields).every(
    ([name, value]) => serializeValue(value) === serializeValue(storedFields[name]),
  );
  if (isStoredAsSent) showToast(successMessage);
  else showToast(mismatchMessage, 'danger');
}
