import assert from 'node:assert/strict';
import { test } from 'node:test';
import { claimSessionSchema, Reason, searchNearbySchema } from '../domain/index.js';
import { parseInput } from './parseInput.js';

test('undeclared fields are removed', () => {
  const input = { lat: 25, lng: 121, role: 'admin', constructor: 1 };
  assert.deepEqual(parseInput(searchNearbySchema, input), { lat: 25, lng: 121 });
});

test('a refusal does not quote the value', () => {
  assert.throws(() => parseInput(searchNearbySchema, { lat: '25.0331', lng: 121 }), {
    reason: Reason.INVALID_INPUT,
    message: 'lat failed the typeError check.',
    details: { field: 'lat', type: 'typeError' },
  });
});

test('an invalid document id is refused', () => {
  for (const deviceId of ['', 'a/b', '.', '..', '__id__', '_', 'a'.repeat(129), 'a\n', 7, null]) {
    assert.throws(
      () => parseInput(claimSessionSchema, { deviceId }),
      { reason: Reason.INVALID_INPUT },
      String(deviceId),
    );
  }
});
