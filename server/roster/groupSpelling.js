import { comparisonKey, plainDigits } from '../../domain/text.js';

const KANJI_DIGITS = '一二三四五六七八九';
const collator = new Intl.Collator('ja', { numeric: true });

/** One key for 1年2組, 一年二組, 1-2 and 1の2; one for 1年, 1年生 and 小1; one for 1班, 第1班 and 01班. */
export const spellingKey = (name) =>
  plainDigits(name)
    .replace(/(?<!十)[一二三四五六七八九](?=[年組班])/g, (digit) => KANJI_DIGITS.indexOf(digit) + 1)
    .replace(/(第|(?<!\d)0+)(?=\d)/g, '')
    .replace(/^(?:class)?(\d)(?:年生?|[-のノ・.])(\d{1,2}|[a-z])組?$/, '$1年$2組')
    .replace(/^(?:小学?)?(\d)(?:年生?|学年)$|^(?:小|grade)(\d)$/, '$1$2年');

export const isWholeClass = (name) => /^\d年.{1,4}組$/.test(spellingKey(name));

export const isGrade = (name) => /^\d年$/.test(spellingKey(name));

/** A class, grade or block, which no heading or person is called. */
export const isNumberedGroup = (name) =>
  isWholeClass(name) || isGrade(name) || /^\d{1,2}[組班]$/.test(spellingKey(name));

export const isOffice = (name) =>
  /役員|委員|会長|会計|書記|監査|部会|係$|officer|committee|board/i.test(name);

/** The same for 1年2組 and 1年. */
export const gradeOf = (name) => spellingKey(name).match(/^\d年/)?.[0];

/** The same for 1年2組 and 2組. */
export const roomOf = (name) => spellingKey(name).match(/[^年]+組$/)?.[0];

/** The same for groups that stand side by side, such as all classes or all blocks. Empty where the name does not say. */
export function kindOfGroup(name) {
  const key = spellingKey(name);
  if (/(組|クラス|学級)$|^class/.test(key)) return 'class';
  if (/(班|丁目|ブロック|地区)$|^block/.test(key))
    return `place ${key.replace(/^.*(登校班|班|丁目|ブロック|地区)$|^(block).*/, '$1$2')}`;
  return key.match(/(チーム|コース|team)$|^team/)?.[0] ?? (/\d/.test(key) ? key.replace(/\d+/g, '#') : '');
}

/** Puts 1年2組 before 1年10組, however each is spelled. */
export const inClassOrder = (one, other) => collator.compare(spellingKey(one), spellingKey(other));

/** `spell` gives each group one name: the community's own, or else the first that the roster used. */
export function createSpeller(groups) {
  const exact = new Map(groups.map(({ name, nameKey }) => [nameKey, name]));
  const alike = new Map(groups.map(({ name }) => [spellingKey(name), name]));
  const fresh = new Map();
  return {
    names: () => [
      ...new Set([...exact.values(), ...[...fresh].map(([key, name]) => alike.get(key) ?? name)]),
    ],
    isKnown: (name) => alike.has(spellingKey(name)),
    spell(name) {
      const key = spellingKey(name);
      if (!fresh.has(key)) fresh.set(key, name);
      return exact.get(comparisonKey(name)) ?? alike.get(key) ?? fresh.get(key);
    },
  };
}
