import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getNextCountyChangeAt, isCountyLocked } from './index.js';

test('a county that was never changed has no lock', () => {
  assert.equal(getNextCountyChangeAt(null), null);
  assert.equal(isCountyLocked(null, 0), false);
});

test('the lock ends exactly at the next change time', () => {
  const nextChangeAt = getNextCountyChangeAt(0);
  assert.equal(isCountyLocked(0, nextChangeAt - 1), true);
  assert.equal(isCountyLocked(0, nextChangeAt), false);
});

for (const [name, changedAt, expectedAt] of [
  ['keeps the day and the time', '2027-01-11T12:30', '2027-02-11T12:30'],
  ['clamps to 28 February', '2027-01-31T12:00', '2027-02-28T12:00'],
  ['clamps to 29 February in a leap year', '2028-01-31T12:00', '2028-02-29T12:00'],
  ['clamps to a month of 30 days', '2027-03-31T23:59', '2027-04-30T23:59'],
  ['crosses the end of the year', '2027-12-31T12:00', '2028-01-31T12:00'],
  ['counts from 1 March while the UTC date is 28 February', '2027-03-01T00:00', '2027-04-01T00:00'],
  ['counts from 1 May while the UTC date is 30 April', '2027-05-01T07:59', '2027-06-01T07:59'],
  ['clamps 31 January while the UTC date is 30 January', '2027-01-31T03:00', '2027-02-28T03:00'],
]) {
  test(`getNextCountyChangeAt ${name}`, () => {
    assert.equal(
      getNextCountyChangeAt(Date.parse(`${changedAt}+08:00`)),
      Date.parse(`${expectedAt}+08:00`),
    );
  });
}
