export { stripTone, TYPE_LOOKS } from '../../domain/postLook';

/** Props for a text that the author wrote, so that browsers translate it and screen readers pronounce it. */
export const inLanguageOf = ({ language }) =>
  language ? { lang: language, accessibilityLanguage: language } : {};
