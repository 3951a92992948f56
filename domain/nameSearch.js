import { comparisonKey } from './text.js';

/** Forms of one character in surnames. Whoever searches for 高橋 also means 髙橋. */
const KANJI_FORMS =
  '高髙 崎﨑嵜 吉𠮷 辺邊邉 斉斎齊齋 沢澤 浜濱濵 島嶋嶌 広廣 国國 桜櫻 徳德 恵惠 真眞 富冨 柳栁 竜龍 滝瀧'.split(
    ' ',
  );

const KATAKANA_SHIFT = 0x60;
const shifted = (character, by) => String.fromCodePoint(character.codePointAt(0) + by);

function formsOf(character) {
  if (/[ぁ-ゖ]/.test(character)) return character + shifted(character, KATAKANA_SHIFT);
  if (/[ァ-ヶ]/.test(character)) return character + shifted(character, -KATAKANA_SHIFT);
  return KANJI_FORMS.find((forms) => forms.includes(character));
}

/** A regular expression's source, for JavaScript and PostgreSQL alike, that finds `search` in a name's comparison key. */
export const namePattern = (search) =>
  Array.from(comparisonKey(search), (character) => {
    const forms = formsOf(character);
    return forms ? `[${forms}]` : character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
  }).join('');
