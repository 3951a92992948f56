import { comparisonKey } from '../../domain/text.js';
import { isTick } from './groupNames.js';

const WHEN = '[\\d/.年月日末付令和r-]*';
// Whole cells only: 兄は卒業 and 転出予定 are said of people who still belong.
const LEFT = new RegExp(
  `^${WHEN}(退会|脱会|休会|転出|転校|転居|卒業|卒園|卒団|退団|退部|退塾|退園|除籍|死亡|逝去|非会員|[未非]加入|[不非]同意|拒否|辞退|` +
    `(同意|承諾|加入|入会)(しない|しません|せず|なし)|inactive|left|moved(out|away)?|graduated|withdrawn|resigned|declined|noconsent)` +
    `(済み?|者|生|中|しました)?${WHEN}(\\(.*\\))?$`,
);
const NO = /^([×✕✖x]|いいえ|しない|なし|無し?|否|不可|no|false)$/;
const ASKS_IF_LEFT = /退会|転出|inactive/i;
const ASKS_IF_STAYING = /同意|承諾|在籍|加入|入会|consent|active/i;

export const saysLeft = (cell) => cell.length < 30 && LEFT.test(comparisonKey(cell));

/** Whether a cell under a heading of status or consent takes its row out of the roster. */
export function isInactive(cell, heading) {
  if (cell === '' || saysLeft(cell)) return cell !== '';
  if (ASKS_IF_LEFT.test(heading))
    return !heading.includes('予定') && (isTick(cell) || /^(済|r|令和|[1-9])/.test(comparisonKey(cell)));
  return ASKS_IF_STAYING.test(heading) && NO.test(comparisonKey(cell));
}
