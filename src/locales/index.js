import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as translation from './zh-TW';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'zh-TW',
  resources: { 'zh-TW': { translation: { ...translation } } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt nicknames.
  interpolation: { escapeValue: false },
});
