import { comparisonKey, plainDigits } from '../../domain/text.js';

const KANJI_DIGITS = '一二三四五六七八九';

/** One key for 1年2組, 一年二組, 1-2 and 1の2; one for 1年, 1年生 and 小1; one for 1班, 第1班 and 01班. */
const spellingKey = (name) =>
  plainDigits(name)
    .replace(/(?<!十)[一二三四五六七八九](?=[年組班])/g, (digit) => KANJI_DIGITS.indexOf(digit) + 1)
    .replace(/(第|(?<!\d)0+)(?=\d)/g, '')
    .replace(/^(?:class)?(\d)(?:年生?|[-のノ])(\d{1,2}|[a-z])組?$/, '$1年$2組')
    .replace(/^(?:小学?)?(\d)(?:年生?|学年)$|^(?:小|grade)(\d)$/, '$1$2年');

export const isWholeClass = (name) => /^\d年.{1,4}組$/.test(spellingKey(name));

export const isGrade = (name) => /^\d年$/.test(spellingKey(name));

/** A class, grade or block, which no heading or person is called. */
export const isNumberedGroup = (name) =>
  isWholeClass(name) || isGrade(name) || /^\d{1,2}[組班]$/.test(spellingKey(name));

/** `spell` gives each group one name: the community's own, or else the first that the roster used. */
export function createSpeller(groups) {
  const exact = new Map(groups.map(({ name, nameKey }) => [nameKey, name]));
  const alike = new Map(groups.map(({ name }) => [spellingKey(name), name]));
  const fresh = new Map();
  return {
    isKnown: (name) => alike.has(spellingKey(name)),
    spell(name) {
      const key = spellingKey(name);
      if (!fresh.has(key)) fresh.set(key, name);
      return exact.get(comparisonKey(name)) ?? alike.get(key) ?? fresh.get(key);
    },
  };
}
