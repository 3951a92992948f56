import './pluralRules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import ja from '../locales/ja';
import { LANGUAGES, TRANSLATION_OPTIONS } from '../locales/options';

export const deviceLanguage = () =>
  getLocales().find(({ languageCode }) => LANGUAGES.includes(languageCode))?.languageCode ?? 'en';

export const i18n = createInstance().use(initReactI18next);

// Browsers choose kanji shapes and line breaks by the page's language.
i18n.on('languageChanged', (language) => globalThis.document?.documentElement.setAttribute('lang', language));

i18n.init({
  ...TRANSLATION_OPTIONS,
  lng: 'ja',
  resources: { ja: { translation: ja } },
});

/** Japanese comes with the app. On the web, English is a download of its own. */
export async function loadCatalogue(language) {
  if (i18n.hasResourceBundle(language, 'translation')) return;
  i18n.addResourceBundle('en', 'translation', (await import('./english')).default);
}
