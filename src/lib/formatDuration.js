import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@gatuo/functions/domain';

import { i18n } from '../locales';

function padNumber(number) {
  return String(Math.floor(number)).padStart(2, '0');
}

/** A running clock: 00:58:24, or 3 天 04:10 from one day up. */
export function formatClock(durationMs) {
  const remainingMs = Math.max(0, durationMs);
  const hoursAndMinutes = `${padNumber((remainingMs % DAY_MS) / HOUR_MS)}:${padNumber((remainingMs % HOUR_MS) / MINUTE_MS)}`;
  if (remainingMs >= DAY_MS) {
    return `${i18n.t('time.days', { dayCount: Math.floor(remainingMs / DAY_MS) })} ${hoursAndMinutes}`;
  }
  return `${hoursAndMinutes}:${padNumber((remainingMs % MINUTE_MS) / SECOND_MS)}`;
}

/** The time until `deadlineAt` in its largest whole unit: 剩 23 小時, or 剩 42 分鐘. */
export function formatTimeLeft(deadlineAt, nowMs) {
  const remainingMs = Math.max(0, deadlineAt - nowMs);
  const duration =
    remainingMs > HOUR_MS
      ? i18n.t('time.hours', { hourCount: Math.floor(remainingMs / HOUR_MS) })
      : i18n.t('time.minutes', { minuteCount: Math.ceil(remainingMs / MINUTE_MS) });
  return i18n.t('battle.timeLeft', { duration });
}
