import { comparisonKey, inHiragana, inKatakana, plainDigits } from './text.js';

/** Forms of one character in surnames. Whoever searches for 高橋 also means 髙橋. */
const KANJI_FORMS =
  '高髙 崎﨑嵜 吉𠮷 辺邊邉 斉斎齊齋 沢澤 浜濱濵 島嶋嶌 広廣 国國 桜櫻 徳德 恵惠 真眞 富冨 柳栁 竜龍 滝瀧'.split(
    ' ',
  );

const OTHER_FORMS = new RegExp(`[${KANJI_FORMS.map((forms) => forms.slice(1)).join('')}]`, 'gu');

/** The same for 髙橋 and 高橋. */
export const inCommonKanji = (key) =>
  key.replace(OTHER_FORMS, (form) => KANJI_FORMS.find((forms) => forms.includes(form))[0]);

const literally = (character) => character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');

function formsOf(character) {
  const [hiragana, katakana] = [inHiragana(character), inKatakana(character)];
  if (hiragana !== katakana) return hiragana + katakana;
  return KANJI_FORMS.find((forms) => forms.includes(character));
}

/** A regular expression's source, for JavaScript and PostgreSQL alike, that finds `search` in a name's comparison key. */
export const namePattern = (search) =>
  Array.from(comparisonKey(search), (character) => {
    const forms = formsOf(character);
    return forms ? `(${[...forms].join('|')})` : literally(character);
  }).join('');

const SMALL_KANA = 'ぁぃぅぇぉっゃゅょゎ';
const inFullSize = (kana) => String.fromCharCode(kana.charCodeAt(0) + 1);

/**
 * Orders readings as a class list does: either kana alike, voicing marks and small kana aside, and with one space
 * after the family name, so that もり comes before もりた.
 */
export const readingKey = (reading) =>
  inHiragana(reading.split(/\s/).map(comparisonKey).filter(Boolean).join(' '))
    .replace(/[ぁ-ゖ]/g, (kana) => kana.normalize('NFD')[0])
    .replace(new RegExp(`[${SMALL_KANA}]`, 'g'), inFullSize);

/** Like `namePattern`, for a reading's key. */
export const readingPattern = (search) => Array.from(readingKey(comparisonKey(search)), literally).join(' ?');

/** For each character of `search`, the forms of which a name or reading that it finds must hold one. */
export const characterForms = (search) =>
  Array.from(comparisonKey(search), (character) => (formsOf(character) ?? character) + readingKey(character));

/** The digits to look for, if `search` could be part of a number: `090-…` finds the stored `+8190…`. */
export const numberPart = (search) =>
  plainDigits(search)
    .replace(/[-()]/g, '')
    .match(/^[0+]?(\d{2,})$/)?.[1];
