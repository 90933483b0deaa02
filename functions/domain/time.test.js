import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, fromTaiwanTime, toTaiwanTime } from './index.js';

// Daylight saving time starts in this zone on 2027-03-14.
process.env.TZ = 'America/New_York';

test('toTaiwanTime formats in UTC+8', () => {
  assert.equal(
    toTaiwanTime(Date.UTC(2027, 2, 13, 18, 30)).format('YYYY-MM-DD HH:mm'),
    '2027-03-14 02:30',
  );
});

test("date arithmetic ignores the device's daylight saving time", () => {
  const epochMs = Date.UTC(2027, 2, 13, 12);
  assert.equal(fromTaiwanTime(toTaiwanTime(epochMs).add(2, 'day')), epochMs + 2 * DAY_MS);
});
