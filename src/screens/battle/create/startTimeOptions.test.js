import { getDefaultStartAt, getStartTimeOptions } from './startTimeOptions';

const parseTaiwanTime = (text) => Date.parse(`2027-01-${text}:00+08:00`);
const NOW_MS = parseTaiwanTime('11T21:42');

test('the default is the first half hour at least 30 minutes away', () => {
  expect(getDefaultStartAt(NOW_MS)).toBe(parseTaiwanTime('11T22:30'));
});

test('the days run from today to the 14th day and keep the time of day', () => {
  const { days } = getStartTimeOptions(parseTaiwanTime('12T22:30'), NOW_MS);
  expect([days[0], days[days.length - 1]]).toEqual([
    parseTaiwanTime('11T22:30'),
    parseTaiwanTime('25T22:30'),
  ]);
});

test("today's hours start at the current one", () => {
  const { hours } = getStartTimeOptions(parseTaiwanTime('11T22:30'), NOW_MS);
  expect(hours).toEqual(['11T21:30', '11T22:30', '11T23:30'].map(parseTaiwanTime));
});

test('a selected time in the past stays among the options', () => {
  const startAt = parseTaiwanTime('11T09:00');
  expect(getStartTimeOptions(startAt, NOW_MS).hours).toContain(startAt);
});
