import { onlineManager } from '@tanstack/react-query';
import { getDeviceTimeZone, recordServerTime } from '../clock';
import { getLocale } from '../i18n';
import { type ApiClient, type ApiClientOptions, createApiClient } from './client';

let baseUrl = '';

export function setApiUrl(apiUrl: string): void {
  baseUrl = apiUrl.replace(/\/+$/, '');
}

/** An API client wired to the device's language, time zone, connectivity and clock. */
export function createAppClient(
  options?: Pick<ApiClientOptions, 'token' | 'signal' | 'onUnauthorized'>,
): ApiClient {
  return createApiClient({
    baseUrl,
    getHeaders: () => ({ 'Accept-Language': getLocale(), 'Time-Zone': getDeviceTimeZone() }),
    isOnline: () => onlineManager.isOnline(),
    onServerTime: recordServerTime,
    ...options,
  });
}
