import { toTaiwanTime } from '@gatuo/functions/domain';

import { i18n } from '../locales';

const RELATIVE_DAY_KEYS = { '-1': 'time.yesterday', 0: 'time.today', 1: 'time.tomorrow' };

/** Returns 昨天, 今天 or 明天 by the Taiwan calendar, or null for any other day. */
export function formatRelativeDay(epochMs, nowMs = Date.now()) {
  const today = toTaiwanTime(nowMs).startOf('day');
  const dayOffset = toTaiwanTime(epochMs).startOf('day').diff(today, 'day');
  return dayOffset in RELATIVE_DAY_KEYS ? i18n.t(RELATIVE_DAY_KEYS[dayOffset]) : null;
}

export function formatDate(epochMs, nowMs = Date.now()) {
  const time = toTaiwanTime(epochMs);
  const isThisYear = time.isSame(toTaiwanTime(nowMs), 'year');
  return i18n.t(isThisYear ? 'time.monthDay' : 'time.yearMonthDay', {
    year: time.year(),
    month: time.month() + 1,
    day: time.date(),
  });
}

export function formatWeekday(epochMs) {
  return i18n.t(`time.weekdays.${toTaiwanTime(epochMs).day()}`);
}

function formatClockTime(epochMs) {
  return toTaiwanTime(epochMs).format('HH:mm');
}

/** For example 今天 15:42, or 1月9日 14:20. */
export function formatDateTime(epochMs, nowMs = Date.now()) {
  const day = formatRelativeDay(epochMs, nowMs) ?? formatDate(epochMs, nowMs);
  return `${day} ${formatClockTime(epochMs)}`;
}

/** Like `formatDateTime`, with the weekday that players plan by: 1月16日（六）14:00. */
export function formatStartTime(epochMs, nowMs = Date.now()) {
  if (formatRelativeDay(epochMs, nowMs)) return formatDateTime(epochMs, nowMs);
  const day = i18n.t('time.dateWithWeekday', {
    date: formatDate(epochMs, nowMs),
    weekday: formatWeekday(epochMs),
  });
  return `${day}${formatClockTime(epochMs)}`;
}
