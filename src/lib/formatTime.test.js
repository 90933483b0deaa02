import { formatDateTime, formatStartTime } from './formatTime';

const NOW_MS = Date.parse('2027-01-11T00:30:00+08:00');

test.each([
  ['2027-01-11T00:05:00+08:00', '今天 00:05'],
  ['2027-01-10T23:59:00+08:00', '昨天 23:59'],
  ['2027-01-09T14:20:00+08:00', '1月9日 14:20'],
  ['2026-12-31T08:00:00+08:00', '2026年12月31日 08:00'],
])('formatDateTime shows %s as %s', (isoTime, expectedText) => {
  expect(formatDateTime(Date.parse(isoTime), NOW_MS)).toBe(expectedText);
});

test('formatStartTime adds the weekday to a date after tomorrow', () => {
  expect(formatStartTime(Date.parse('2027-01-16T14:00:00+08:00'), NOW_MS)).toBe(
    '1月16日（六）14:00',
  );
});
