import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const TAIWAN_OFFSET_MS = 8 * HOUR_MS;

/**
 * Returns a dayjs value whose calendar fields are Taiwan's. UTC mode keeps formatting and date
 * arithmetic independent of the device's zone and its daylight saving time.
 */
export function toTaiwanTime(epochMs) {
  return dayjs.utc(epochMs + TAIWAN_OFFSET_MS);
}

/** Converts a value derived from `toTaiwanTime` back to epoch milliseconds. */
export function fromTaiwanTime(taiwanTime) {
  return taiwanTime.valueOf() - TAIWAN_OFFSET_MS;
}
