import { i18n } from '../locales';
import { formatStartTime } from './formatTime';

/** 即時對戰 for an instant battle, or the start time of a scheduled one. */
export function formatBattleTime({ type, startAt }) {
  return type === 'INSTANT' ? i18n.t('battle.types.INSTANT') : formatStartTime(startAt);
}
