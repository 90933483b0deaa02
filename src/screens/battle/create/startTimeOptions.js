import {
  DAY_MS,
  fromTaiwanTime,
  HOUR_MS,
  MAX_SCHEDULE_LEAD_MS,
  MINUTE_MS,
  toTaiwanTime,
} from '@gatuo/functions/domain';

const MINUTE_STEP_MS = 5 * MINUTE_MS;
const DEFAULT_STEP_MS = 30 * MINUTE_MS;

/** The first half hour that is at least 30 minutes away. */
export function getDefaultStartAt(nowMs) {
  return Math.ceil((nowMs + DEFAULT_STEP_MS) / DEFAULT_STEP_MS) * DEFAULT_STEP_MS;
}

function getUnitStart(epochMs, unit) {
  return fromTaiwanTime(toTaiwanTime(epochMs).startOf(unit));
}

/**
 * Returns the days, hours and minutes on offer. Each option is `startAt` with that one part
 * changed. Taiwan has no daylight saving time, so every day is DAY_MS long.
 */
export function getStartTimeOptions(startAt, nowMs) {
  function createOptions({ rangeStart, rangeMs, stepMs }) {
    const offsetMs = (startAt - rangeStart + DAY_MS) % stepMs;
    return Array.from(
      { length: rangeMs / stepMs },
      (_, stepIndex) => rangeStart + stepIndex * stepMs,
    )
      .filter((stepStart) => stepStart + stepMs > nowMs || stepStart + offsetMs === startAt)
      .map((stepStart) => stepStart + offsetMs);
  }
  return {
    days: createOptions({
      rangeStart: getUnitStart(nowMs, 'day'),
      rangeMs: MAX_SCHEDULE_LEAD_MS + DAY_MS,
      stepMs: DAY_MS,
    }),
    hours: createOptions({
      rangeStart: getUnitStart(startAt, 'day'),
      rangeMs: DAY_MS,
      stepMs: HOUR_MS,
    }),
    minutes: createOptions({
      rangeStart: getUnitStart(startAt, 'hour'),
      rangeMs: HOUR_MS,
      stepMs: MINUTE_STEP_MS,
    }),
  };
}
