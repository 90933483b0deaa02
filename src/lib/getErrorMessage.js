import { i18n } from '../locales';

export function getErrorMessage(error) {
  return i18n.t([`errors.${error.reason}`, 'errors.UNKNOWN']);
}
