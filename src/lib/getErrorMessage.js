import { i18n } from '../locales';
import { formatDateTime } from './formatTime';

export function getErrorMessage(error) {
  const retryAt = error.details?.retryAt;
  if (retryAt) return i18n.t('errors.RATE_LIMITED_UNTIL', { retryTime: formatDateTime(retryAt) });
  return i18n.t([`errors.${error.reason}`, 'errors.UNKNOWN'], { context: error.details?.scope });
}
