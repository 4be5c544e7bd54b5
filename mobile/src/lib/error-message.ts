import { t } from 'i18next';
import { RequestError } from './api/request-error';
import { StorageFullError } from './storage/account-storage';

/** A failure whose `message` is already localized for the user. */
export class LocalizedError extends Error {}

export function getErrorMessage(error: unknown): string {
  if (error instanceof LocalizedError) return error.message;
  if (error instanceof StorageFullError) return t('common.errors.storageFull');
  if (!(error instanceof RequestError)) return t('common.errors.unexpected');
  if (error.kind === 'rejected') return error.rejection?.reason ?? t('common.errors.unexpected');
  return t(`common.errors.${error.kind === 'proxy_error' ? 'network' : error.kind}`);
}
