import './pluralRules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LANGUAGES, TRANSLATION_OPTIONS } from '../locales/options';
import signInWords from './words/signInWords';

export const deviceLanguage = () =>
  getLocales().find(({ languageCode }) => LANGUAGES.includes(languageCode))?.languageCode ?? 'en';

export const i18n = createInstance().use(initReactI18next);

// Browsers choose kanji shapes and line breaks by the page's language.
i18n.on('languageChanged', (language) => globalThis.document?.documentElement.setAttribute('lang', language));

/** The browser tests fail on anything logged as an error. */
function noteMissingWord(key, fallback) {
  if (fallback === undefined) console.error(`No wording for ${key}`);
  return fallback ?? key;
}

i18n.init({ ...TRANSLATION_OPTIONS, lng: 'ja', resources: {}, parseMissingKeyHandler: noteMissingWord });

/** Takes `{ja, en}`. On the web, each download of screens brings its own words. */
export function addWords(catalogues) {
  for (const [language, words] of Object.entries(catalogues))
    i18n.addResourceBundle(language, 'translation', words, true);
}

addWords(signInWords);

/** Japanese comes with the app. On the web, the first screens' English is a download of its own. */
export async function loadCatalogue(language) {
  if (language === 'en') addWords((await import('./words/englishWords')).default);
}
