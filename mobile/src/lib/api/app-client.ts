import { APP_VERSION_HEADER, UPDATE_REQUIRED_STATUS } from '@sonbit/contract/app-version';
import { healthApi } from '@sonbit/contract/health';
import { APP_VERSION, useIsUpdateRequired } from '../app-version';
import { getDeviceTimeZone, recordServerTime } from '../clock';
import { checkConnection, isDeviceOnline } from '../connectivity';
import { getLocale } from '../i18n';
import { type ApiClient, type ApiClientOptions, createApiClient } from './client';
import { getRejection, isConnectionFailure } from './request-error';

let baseUrl = '';

export function setApiUrl(apiUrl: string): void {
  baseUrl = apiUrl.replace(/\/+$/, '');
}

function handleFailure(error: unknown): void {
  if (getRejection(error)?.status === UPDATE_REQUIRED_STATUS) useIsUpdateRequired.setState(true);
  if (isConnectionFailure(error)) void checkConnection();
}

/** An API client wired to the app's version and the device's language, time zone, connectivity and clock. */
export function createAppClient(options?: Partial<ApiClientOptions>): ApiClient {
  return createApiClient({
    baseUrl,
    getHeaders: () => ({
      [APP_VERSION_HEADER]: APP_VERSION,
      'Accept-Language': getLocale(),
      'Time-Zone': getDeviceTimeZone(),
    }),
    isOnline: isDeviceOnline,
    onServerTime: recordServerTime,
    onFailure: handleFailure,
    ...options,
  });
}

/** Requests `/health`, even while the app is offline. A rejection also proves that the API answers. */
export function isServerReachable(signal: AbortSignal): Promise<boolean> {
  return createAppClient({ signal, isOnline: () => true, onFailure: undefined })
    .call(healthApi.getHealth, {})
    .then(
      () => true,
      (error: unknown) => !isConnectionFailure(error),
    );
}
