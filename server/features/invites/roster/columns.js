import { ROSTER_LIMITS } from '../../../../domain/roster.js';
import { comparisonKey, plainDigits } from '../../../../domain/text.js';
import { ROWS_ABOVE_PEOPLE } from './table.js';

const SAMPLE_ROWS = 200;

// The first match decides. Emergency and work contacts may be other people's, and must not be invited.
const HEADINGS = [
  [
    'ignore',
    /ふりがな|フリガナ|かな|カナ|よみ|ヨミ|読み|kana|緊急|勤務|職場|emergency|fax|住所|備考|担任|notes?$|remarks/,
  ],
  [
    'contact',
    /メール|メアド|アドレス|mail|電話|携帯|ケータイ|^tel|tel$|phone|mobile|^cell|sms|連絡先|宛先|^contact(no|number)?$|^destination$/,
  ],
  ['grade', /^(新|現)?(学年|年)$|^(grade|year)$/],
  ['class', /^(新|現)?(組|クラス|学級)名?$|^class(name)?$/],
  [
    'groups',
    /グループ|クラス|学級|年組|所属|^(班|チーム|地区|ブロック|委員会?|部会|コース)名?$|登校班|group|team|classes|block|committee/,
  ],
  ['namePart', /^(保護者|parent|guardian)?(姓|名字|苗字|氏|(first|last|given|family|sur|fore)name)$|^名$/],
  [
    'name',
    /氏名|名前|なまえ|姓名|表示名|^(保護者|世帯主|会員|児童|生徒|園児|選手|子ども|子供)名?$|name|^(parent|guardian|member|child|student)$/,
  ],
];
const OF_THE_ADULT = /保護者|世帯主|parent|guardian/;
const OF_THE_CHILD = /児童|生徒|園児|選手|子ども|子供|お子|child|student|pupil|player/;
const GROUP_LIKE = /\d年|[組班]$|役員|委員|チーム|^(class|grade|team|block)/;

export const looksLikeEmail = (cell) => /[@＠]/.test(cell);
const looksLikePhone = (cell) => /^\+?\d{9,15}$|^\d+e\+\d+$/.test(plainDigits(cell).replace(/[-().]/g, ''));
export const looksLikeContact = (cell) => looksLikeEmail(cell) || looksLikePhone(cell);

function roleOfHeading(heading) {
  const key = comparisonKey(heading).replace(/\(.*\)$|[-_.・/*※:]|\d+$/g, '');
  return looksLikeContact(heading)
    ? undefined
    : HEADINGS.find(([role, pattern]) => pattern.test(role === 'ignore' ? comparisonKey(heading) : key))?.[0];
}

/** Of the rows at the top, the one with the most known headings. A single one counts only above every contact. */
export function splitAtHeadings(rows) {
  let best = { index: -1, known: 0 };
  let contactsAbove = 0;
  for (const [index, { cells }] of rows.slice(0, ROWS_ABOVE_PEOPLE).entries()) {
    if (cells.some(looksLikeContact)) {
      // A title may give the office's number, but a second such row means that the people have begun.
      if (best.known > 1 || ++contactsAbove > 1) break;
      continue;
    }
    const known = cells.filter(roleOfHeading).length;
    if (known > contactsAbove && known >= best.known) best = { index, known };
  }
  return { headings: rows[best.index]?.cells ?? [], people: rows.slice(best.index + 1) };
}

const mostly = (values, matches) => values.filter(matches).length > values.length / 2;

/** The adult's column where there is one, and the child's only when there is no other. */
function chooseName(columns) {
  const rank = ({ key }) => Number(OF_THE_ADULT.test(key)) - Number(OF_THE_CHILD.test(key));
  const [whole] = columns.filter(({ role }) => role === 'name').sort((a, b) => rank(b) - rank(a));
  const parts = columns.filter(({ role }) => role === 'namePart').slice(0, 2);
  // 保護者名 is a given name when it follows 保護者姓.
  if (parts.length === 1 && whole && columns.indexOf(whole) === columns.indexOf(parts[0]) + 1)
    return [...parts, whole];
  return whole && (rank(whole) >= 0 || parts.length === 0) ? [whole] : parts;
}

function chooseContacts(columns) {
  const unnamed = (matches) => columns.filter(({ role, values }) => !role && mostly(values, matches));
  const named = columns.filter(({ role }) => role === 'contact');
  const all = [...named, ...unnamed(named.length > 0 ? looksLikeEmail : looksLikeContact)];
  const adults = all.filter(({ key }) => !OF_THE_CHILD.test(key));
  return adults.length > 0 ? adults : all;
}

function roleOfValues(values, isKnownGroup) {
  if (mostly(values, looksLikeContact)) return undefined;
  if (mostly(values, (value) => isKnownGroup(value) || GROUP_LIKE.test(comparisonKey(value))))
    return 'groups';
  return mostly(values, (value) => /\p{L}/u.test(value)) ? 'name' : undefined;
}

/** Describes each column as `{heading, sample, role}`, guessing its role from its heading or else its values. */
export function guessColumns({ headings, people }, isKnownGroup) {
  const width = Math.max(headings.length, ...people.map(({ cells }) => cells.length));
  const columns = Array.from({ length: width }, (_, index) => {
    const heading = headings[index] ?? '';
    const values = people
      .map(({ cells }) => cells[index])
      .filter(Boolean)
      .slice(0, SAMPLE_ROWS);
    const role = headings.length > 0 ? roleOfHeading(heading) : roleOfValues(values, isKnownGroup);
    return { heading, key: comparisonKey(heading), values, role };
  });
  const chosen = [
    ...chooseName(columns).map((column) => [column, 'name']),
    ...chooseContacts(columns).map((column) => [column, 'contact']),
    ...columns
      .filter(({ role }) => ['groups', 'grade', 'class'].includes(role))
      .map((column) => [column, column.role]),
  ];
  const roles = new Map(chosen.slice(0, ROSTER_LIMITS.usedColumns));
  return columns.map((column) => ({
    heading: column.heading,
    sample: column.values[0] ?? '',
    role: roles.get(column) ?? 'ignore',
  }));
}
