export const codePointLength = (text) => [...text].length;

export const shortened = (text, length) => [...text].slice(0, length).join('');

/** In Latin letters: a Japanese character is as wide as two. */
export const widthOf = (text) => String(text ?? '').replace(/[^ -~]/gu, '..').length;

// Besides spaces: the marks that come along with a paste, and the selectors that pick a surname kanji's shape.
const UNSEEN = /[\s\p{Default_Ignorable_Code_Point}]/gu;

export const isBlank = (text) => text.replace(UNSEEN, '') === '';

/** For comparing only: NFKC rewrites some surname kanji, so text is always stored as typed. */
export const comparisonKey = (text) => text.normalize('NFKC').toLowerCase().replace(UNSEEN, '');

/** Digits as a Japanese keyboard types them: full-width, spaced, with any dash or the long-vowel mark. */
export const plainDigits = (text) => comparisonKey(text).replace(/[\p{Pd}ー−]/gu, '-');

export const isSameText = (one, other) => comparisonKey(one) === comparisonKey(other);

const KATAKANA_OFFSET = 0x60;
const shiftedBy = (offset) => (kana) => String.fromCharCode(kana.charCodeAt(0) + offset);

export const inHiragana = (text) => text.replace(/[ァ-ヶ]/g, shiftedBy(-KATAKANA_OFFSET));
export const inKatakana = (text) => text.replace(/[ぁ-ゖ]/g, shiftedBy(KATAKANA_OFFSET));

/** Writes a Japanese mobile number as it is dialled at home, and leaves anything else as it is. */
export const asDialled = (destination) => destination?.replace(/^\+81(\d0)(\d{4})(\d{4})$/, '0$1-$2-$3');
