import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  getPhotoRejectionReason,
  shouldHideVenue,
  shouldWarnAboutVenue,
  venueFormSchema,
} from './index.js';

// Columns: NORMAL, CANT_FIND, NOT_EXIST, is hidden, has the warning.
for (const [NORMAL, CANT_FIND, NOT_EXIST, isHidden, hasWarning] of [
  [0, 0, 0, false, false],
  [0, 1, 0, false, false],
  [0, 0, 2, false, true],
  [1, 0, 3, true, true],
  [0, 2, 3, true, true],
  [2, 1, 3, false, true],
  [4, 1, 1, false, true],
  [5, 1, 1, false, false],
]) {
  const reviewCounts = { NORMAL, CANT_FIND, NOT_EXIST };
  test(`${JSON.stringify(reviewCounts)}: hidden=${isHidden}, warning=${hasWarning}`, () => {
    assert.equal(shouldHideVenue(reviewCounts), isHidden);
    assert.equal(shouldWarnAboutVenue(reviewCounts), hasWarning);
  });
}

for (const [width, height, standardDeviation, expected] of [
  [320, 960, 5, null],
  [319, 400, 50, 'TOO_SMALL'],
  [961, 320, 50, 'ASPECT_RATIO'],
  [1600, 200, 50, 'ASPECT_RATIO'],
  [800, 600, 4.9, 'BLANK'],
]) {
  test(`a ${width}x${height} photo with standardDeviation=${standardDeviation} gives ${expected}`, () =>
    assert.equal(getPhotoRejectionReason({ width, height, standardDeviation }), expected));
}

test('a venue name has 1 to 40 characters after trimming', () => {
  const isValidName = (name) => venueFormSchema.isValidSync({ name });
  assert.deepEqual(['園', '🌀'.repeat(40), '　 ', '園'.repeat(41)].map(isValidName), [
    true,
    true,
    false,
    false,
  ]);
});
