import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCallTime, HOUR_MS, MINUTE_MS, Reason, SECOND_MS } from './index.js';

function recordSearches(callCount, intervalMs) {
  let callTimes = [];
  for (let index = 0; index < callCount; index += 1) {
    callTimes = addCallTime('searchNearby', callTimes, index * intervalMs);
  }
  return callTimes;
}

test('the 21st search in a minute is refused', () => {
  const callTimes = recordSearches(20, SECOND_MS);
  assert.throws(() => addCallTime('searchNearby', callTimes, MINUTE_MS - 1), {
    reason: Reason.RATE_LIMITED,
    details: { retryAt: MINUTE_MS },
  });
});

test('a search is accepted again at retryAt', () => {
  assert.equal(addCallTime('searchNearby', recordSearches(20, SECOND_MS), MINUTE_MS).length, 21);
});

test('the 301st search in an hour is refused', () => {
  const callTimes = recordSearches(300, 10 * SECOND_MS);
  assert.throws(() => addCallTime('searchNearby', callTimes, HOUR_MS - 1), {
    reason: Reason.RATE_LIMITED,
    details: { retryAt: HOUR_MS },
  });
});

test('call times older than the longest window are removed', () => {
  assert.deepEqual(addCallTime('searchNearby', [0, 1], HOUR_MS), [1, HOUR_MS]);
});
