import { i18n } from '../locales';

export function formatPlayerName({ nickname }, isOwn) {
  return isOwn ? i18n.t('player.self', { nickname }) : nickname;
}
