// 小 and 阿 start so many nicknames that they would make most avatars identical.
const NICKNAME_PREFIX_PATTERN = /^[小阿](?=\p{L})/u;

/** Returns one letter or digit for an avatar. Emoji are skipped because Mapbox cannot draw them. */
export function getInitial(nickname) {
  const name = nickname.normalize('NFKC').trim().replace(NICKNAME_PREFIX_PATTERN, '');
  return name.match(/[\p{L}\p{N}]/u)?.[0].toUpperCase() ?? '★';
}
