// Joiners and presentation selectors are invisible alone, but are part of emoji such as ❤️‍🔥.
const EMOJI_SEQUENCE =
  /[#*0-9]\uFE0F\u20E3|\p{Extended_Pictographic}(?:\uFE0F|\p{Emoji_Modifier})?(?:\u200D\p{Extended_Pictographic}(?:\uFE0F|\p{Emoji_Modifier})?)*/gu;
// U+2800 is the blank Braille pattern. A leading combining mark has no base character.
const INVISIBLE_CHARACTER =
  /^\p{M}|[\p{Cc}\p{Cf}\p{Cs}\p{Co}\p{Zl}\p{Zp}\p{Default_Ignorable_Code_Point}\u2800]/u;

export function normalizeText(text) {
  return text.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

/** Counts the code points of the normalised `text`. */
export function countCharacters(text) {
  return Array.from(normalizeText(text)).length;
}

export function hasInvisibleCharacters(text) {
  return INVISIBLE_CHARACTER.test(text.replace(EMOJI_SEQUENCE, '*'));
}
