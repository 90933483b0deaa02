import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { NotoSansTC_400Regular } from '@expo-google-fonts/noto-sans-tc/400Regular';
import { NotoSansTC_700Bold } from '@expo-google-fonts/noto-sans-tc/700Bold';
import { Asset } from 'expo-asset';

import { fontFamily } from '../../src/theme';

const CHINESE_UNICODE_RANGE = 'U+2E80-FFEF';

const FONT_FILES = [
  { weight: '400', latin: Inter_400Regular, chinese: NotoSansTC_400Regular },
  { weight: '500', latin: Inter_500Medium, chinese: NotoSansTC_400Regular },
  { weight: '700', latin: Inter_700Bold, chinese: NotoSansTC_700Bold },
  { weight: '800', latin: Inter_800ExtraBold, chinese: NotoSansTC_700Bold },
];

function addFontFace(fontModule, descriptors) {
  const source = `url("${Asset.fromModule(fontModule).uri}")`;
  document.fonts.add(new FontFace(fontFamily, source, descriptors));
}

/** A phone embeds Inter and has a Chinese system font; a desktop browser may have neither. */
export function registerBrowserFonts() {
  for (const { weight, latin, chinese } of FONT_FILES) {
    addFontFace(latin, { weight });
    addFontFace(chinese, { weight, unicodeRange: CHINESE_UNICODE_RANGE });
  }
}
