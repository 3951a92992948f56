import { createInstance } from 'i18next';
import en from '../../locales/en/index.js';
import ja from '../../locales/ja/index.js';
import { TRANSLATION_OPTIONS } from '../../locales/options.js';

const i18n = createInstance();
await i18n.init({ ...TRANSLATION_OPTIONS, resources: { ja: { translation: ja }, en: { translation: en } } });

const translators = { ja: i18n.getFixedT('ja'), en: i18n.getFixedT('en') };

export const translator = (language) => translators[language];
