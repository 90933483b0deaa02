import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rankGenerations, topSchema } from './index.js';

const validateTop = (fields) =>
  topSchema.validateSync({ name: '疾風', generation: 'X', ...fields });

test('partsText is optional', () => assert.equal(validateTop({}).partsText, ''));

test('partsText keeps line breaks and is trimmed', () =>
  assert.equal(validateTop({ partsText: ' 上蓋\r\n軸心\u3000' }).partsText, '上蓋\n軸心'));

test('partsText accepts 500 emoji', () =>
  assert.equal(validateTop({ partsText: '🌀'.repeat(500) }).partsText, '🌀'.repeat(500)));

for (const [path, type, value] of [
  ['name', 'required', '\u3000'],
  ['name', 'maxLength', '陀'.repeat(31)],
  ['name', 'visibleCharacters', 'a\nb'],
  ['generation', 'required', null],
  ['partsText', 'maxLength', '陀'.repeat(501)],
  ['partsText', 'visibleCharacters', 'a\u202Eb'],
]) {
  test(`${path} fails the ${type} check`, () =>
    assert.throws(() => validateTop({ [path]: value }), { path, type }));
}

test('generations rank by matches, then tops, then recency', () => {
  const counts = { matchCounts: { OLD: 1 }, topCounts: { WOOD: 3, METAL: 1, X: 1, BURST: 0 } };
  assert.deepEqual(rankGenerations(counts), ['OLD', 'WOOD', 'X', 'METAL']);
});
