import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getNicknameKey, nicknameSchema, profileSchema } from './index.js';

const INVALID_NICKNAMES = {
  required: [undefined, null, '', ' \u3000 '],
  minLength: ['陀', '🌀', ' a ', 'e\u0301'],
  maxLength: ['陀'.repeat(17)],
  visibleCharacters: [
    'a\u200Bb',
    'a\nb',
    'a\u202Eb',
    '\u3164\u3164',
    '\u2800\u2800',
    'a\uFE0F',
    'a\uD800',
    '\u0301\u0301',
  ],
  typeError: [25, true, ['ab'], {}],
};

for (const [type, nicknames] of Object.entries(INVALID_NICKNAMES)) {
  test(`an invalid nickname reports ${type}`, () => {
    for (const nickname of nicknames) {
      assert.throws(
        () => nicknameSchema.validateSync(nickname),
        { type },
        JSON.stringify(nickname),
      );
    }
  });
}

test('Chinese, emoji and inner spaces are valid in a nickname', () => {
  for (const nickname of ['陀螺', '🌀'.repeat(16), '陀螺❤️‍🔥', '1️⃣號', '👍🏽讚', 'Top King', '𠮷野']) {
    assert.equal(nicknameSchema.validateSync(nickname), nickname);
  }
});

test('variants of a nickname share one key', () => {
  const variantGroups = [
    ['Blader', 'blader', 'Ｂｌａｄｅｒ '],
    ['Straße', 'STRASSE', 'STRAẞE'],
    ['a b', 'a \u3000b'],
    ['陀❤️', '陀❤'],
  ];
  for (const variants of variantGroups) {
    assert.equal(new Set(variants.map(getNicknameKey)).size, 1, variants[0]);
  }
  assert.notEqual(getNicknameKey('Blader'), getNicknameKey('Blader2'));
});

test('a county is required and is one of the 22 codes', () => {
  const validateCounty = (county) => () => profileSchema.validateSync({ nickname: '陀螺', county });
  assert.throws(validateCounty(undefined), { path: 'county', type: 'required' });
  assert.throws(validateCounty(''), { path: 'county', type: 'required' });
  assert.throws(validateCounty('XYZ'), { path: 'county', type: 'oneOf' });
});
