import { DAY_MS, HOUR_MS, MINUTE_MS } from '@gatuo/functions/domain';

import { formatClock, formatTimeLeft } from './formatDuration';

test.each([
  [58 * MINUTE_MS + 24_000, '00:58:24'],
  [3 * DAY_MS + 4 * HOUR_MS + 10 * MINUTE_MS, '3 天 04:10'],
  [-5000, '00:00:00'],
])('formatClock shows %d ms as %s', (durationMs, expectedText) => {
  expect(formatClock(durationMs)).toBe(expectedText);
});

test.each([
  [23.9 * HOUR_MS, '剩 23 小時'],
  [41.5 * MINUTE_MS, '剩 42 分鐘'],
])('formatTimeLeft shows %d ms as %s', (remainingMs, expectedText) => {
  expect(formatTimeLeft(remainingMs, 0)).toBe(expectedText);
});
