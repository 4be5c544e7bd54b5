import { getDateInTimeZone, getServiceDate, type IsoDate, SERVICE_TIME_ZONE } from '@sonbit/contract/dates';
import { getCalendars } from 'expo-localization';
import { usePreferences } from './preferences';

// Smaller changes are network jitter, and not worth a storage write.
const OFFSET_TOLERANCE_MS = 500;

export function recordServerTime(serverTimeMs: number): void {
  const clockOffsetMs = serverTimeMs - Date.now();
  if (Math.abs(clockOffsetMs - usePreferences.getState().clockOffsetMs) > OFFSET_TOLERANCE_MS) {
    usePreferences.setState({ clockOffsetMs });
  }
}

/** Device time corrected by the last known offset from the server's clock. */
export function getCurrentTime(): Date {
  return new Date(Date.now() + usePreferences.getState().clockOffsetMs);
}

// Reading the zone is a native call, and each row of a list needs it.
const TIME_ZONE_CACHE_MS = 5000;
let timeZoneCache = { timeZone: SERVICE_TIME_ZONE, readAtMs: 0 };

export function getDeviceTimeZone(): string {
  const nowMs = Date.now();
  if (Math.abs(nowMs - timeZoneCache.readAtMs) > TIME_ZONE_CACHE_MS)
    timeZoneCache = { timeZone: getCalendars()[0]?.timeZone ?? SERVICE_TIME_ZONE, readAtMs: nowMs };
  return timeZoneCache.timeZone;
}

export function getLocalDate(time: Date): IsoDate {
  return getDateInTimeZone(time, getDeviceTimeZone());
}

/** The learner's calendar date, which review and study time use. */
export function getLocalToday(): IsoDate {
  return getLocalDate(getCurrentTime());
}

/** The date in Seoul, which training, jobs, leave and ID cards use. */
export function getServiceToday(): IsoDate {
  return getServiceDate(getCurrentTime());
}
