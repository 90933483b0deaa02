import { formatPointChange, formatWinRate } from './formatStats';

test.each([
  [24, 13, '64.9%'],
  [1, 0, '100.0%'],
  [0, 3, '0.0%'],
  [0, 0, '—'],
])('%d wins and %d losses have the win rate %s', (wins, losses, expectedText) => {
  expect(formatWinRate({ wins, losses })).toBe(expectedText);
});

test.each([
  [25, '+25'],
  [-10, '−10'],
  [0, '±0'],
])('a point change of %d is shown as %s', (pointChange, expectedText) => {
  expect(formatPointChange(pointChange)).toBe(expectedText);
});
