import { comparisonKey, inHiragana } from '../../../domain/text.js';

// Excel's rules. The Japanese edition also refuses the full-width forms, and tells neither widths nor kana apart.
const LONGEST = 31;
const FORBIDDEN = /[\\/?*:[\]＼￥／？＊：［］\p{Cc}\ufffe\uffff]|^['＇’]|['＇’]$/gu;
const RESERVED = ['History', '履歴'];

const keyOf = (name) => inHiragana(comparisonKey(name));

function fitted(name, ending) {
  const start = name.slice(0, LONGEST - ending.length).replace(/[\ud800-\udbff]$/, '');
  return (start + ending).replace(FORBIDDEN, '_');
}

/** The nearest names that a workbook can give its sheets, no two alike. */
export function sheetNames(wanted) {
  const taken = new Set(RESERVED.map(keyOf));
  return wanted.map((name) => {
    let free = fitted(name, '');
    for (let number = 2; taken.has(keyOf(free)); number++) free = fitted(name, ` (${number})`);
    taken.add(keyOf(free));
    return free;
  });
}
