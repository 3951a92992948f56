/** The first is the default. */
export const LANGUAGES = ['ja', 'en'];

// Catalogue text never reaches HTML unescaped: React and the print templates escape it themselves.
export const TRANSLATION_OPTIONS = { fallbackLng: false, interpolation: { escapeValue: false } };

/** Joins the features' parts into one catalogue. Several parts add to sections such as `errors`. */
export function joinParts(parts) {
  const catalogue = {};
  for (const [section, entries] of parts.flatMap(Object.entries)) {
    catalogue[section] = { ...catalogue[section], ...entries };
  }
  return catalogue;
}
