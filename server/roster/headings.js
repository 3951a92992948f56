import { comparisonKey } from '../../domain/text.js';
import { holdsContact } from './contacts.js';
import { isNumberedGroup } from './groupSpelling.js';

const CHILD =
  /児童|生徒|園児|選手|部員|団員|塾生|[子こ]ども|子供|お子(?:さま|さん|様)?|第\d?子|長子|兄弟(?:姉妹)?|きょうだい|人目|child|student|pupil|player|sibling/;
const GUARDIAN = /保護者|[父母]親?|parent|guardian|father|mother/;
const ADULT = new RegExp(`世帯主|代表者|${GUARDIAN.source}`);
const OWNERS = { father: /父(?![母兄])|father/, mother: /(?<!父)母|mother/, spouse: /配偶者|spouse/ };
const SCHOOL_YEAR = /(?:令和|(?<![a-z])r)(\d+)(?:年度?)?|(20\d\d)(?:年度?)?|[今本新来]年度/;

// Other people's contacts must not be invited, nor last year's classes joined.
const UNWANTED =
  /緊急|勤務|職場|祖父|祖母|住所|備考|担任|旧|[前昨去]年|emergency|fax|grand|teacher|notes?$|remarks|previous|lastyear|^old|(school|company|organi[sz]ation|nick|middle|user)name/;
// What address books export besides a person's own name and contacts.
const ADDRESS_BOOK_EXTRAS =
  /会社|秘書|マネージャ|business|companymain|assistant|manager|(pre|suf)fix|(additional|short|maiden|screen)name|(mail|phone|メール).*(type|label|displayname|表示名|種類)$/;
const READING =
  /ふりがな|フリガナ|かな|カナ|よみ|ヨミ|読み|ローマ字|kana|phonetic|reading|yomi|^(セイ|メイ|せい|めい)$/;

// The first match decides.
const ROLES = Object.entries({
  household: /^(世帯|家庭|家族)(番号|no|id|コード)$|^(household|family)(no|number|id|code)$/,
  number: /出席番号|^番$|class(no|number)$/,
  // Consent to photographs, or the state of a payment, says nothing of who belongs.
  status:
    /^(?!.*(写真|撮影|画像|広報|photo|media|会費|支払|納|提出|pay)).*(状態|状況|在籍|ステータス|同意|承諾|加入$|入会$|退会|転出|status|consent|active$)/,
  contact:
    /^(?!.*(氏名|名前|name)$).*(メール|メアド|アドレス|mail|電話|携帯|ケータイ|^tel|tel$|phone|mobile|^cell|sms|連絡先|宛先|あて先|^contact(no|number)?$|^destination$)/,
  grade: /学年$|^[新現]?年$|grade$|^year$/,
  class: new RegExp(`^(新|現|${CHILD.source})*((組|クラス|学級)名?|class(name)?|homeroom)$`),
  groups:
    /^(?!.*(希望|可否|有無|参加$|すか)).*(グループ|クラス|学級|年組|所属|登校班|^(班|チーム|地区|ブロック|委員会?|部会|コース)(名|番号|no)?$|group|team(s|name)?$|classes|block(s|name)?$|committee|^(labels|categories|ラベル|分類)$)/,
  namePart: /(姓|名字|苗字|^氏|(^|氏名|名前)名|(first|last|given|family|sur|fore)name)$/,
  name: new RegExp(
    `氏名|名前|なまえ|姓名|芳名|表示名|name|^(${CHILD.source}|${ADULT.source}|会員|配偶者|member|spouse)名?$`,
  ),
});

// What stands in the upper of two heading rows, over several columns.
const BAND = new RegExp(
  `^(${CHILD.source}|${ADULT.source}|本人|配偶者|氏名|連絡先|電話(番号)?|緊急時?(連絡先)?|勤務先|[新旧]|[前昨]年度|(emergency)?contact|emergency)(情報|欄)?$`,
);

/** Without punctuation, or the number and request around a web form's question. */
const keyOf = (heading) =>
  comparisonKey(heading).replace(
    /^q?\d+[.)]|を[ごお]?(選|入力|教え|記入|書).*|必須|任意|'s|[-_.・/*※:?【】の]/g,
    '',
  );

/** What a column holds, without whose it is by number, year or bracket. */
const subjectOf = (heading) =>
  keyOf(heading)
    .replace(/\((姓|名)\)/, '$1')
    .replace(SCHOOL_YEAR, '')
    .replace(/(?<=.)\(.*\)|[\d()]/g, '');

/** One of `COLUMN_ROLES`, `namePart`, or undefined for a heading that says nothing. */
export function roleOfHeading(heading) {
  if (holdsContact(heading) || isNumberedGroup(heading)) return undefined;
  if (UNWANTED.test(keyOf(heading)) || ADDRESS_BOOK_EXTRAS.test(keyOf(heading))) return 'ignore';
  const subject = subjectOf(heading);
  const [role] = ROLES.find(([, pattern]) => pattern.test(subject)) ?? [];
  return role !== 'contact' && READING.test(keyOf(heading)) ? 'reading' : role;
}

export const isRelative = (heading) => /緊急|祖[父母]|emergency/.test(keyOf(heading));

export const isGuardians = (heading) => GUARDIAN.test(keyOf(heading));

/** A student or player may have an address of their own; these are too young. */
export const isYoungChilds = (heading) => /児童|園児|[子こ]ども|子供|お子|第\d?子|child/.test(keyOf(heading));

/** Brothers and sisters are mentioned in passing, and have rows of their own. */
export const isSiblings = (heading) => /兄弟|姉妹|きょうだい|sibling/.test(keyOf(heading));

export const isFamilyNamePart = (heading) =>
  /姓|名字|苗字|^氏$|セイ|せい|last|family|sur/.test(keyOf(heading));

/** A committee or a block is the adults' own, even on a child's row. */
export const namesAdultsGroups = (heading) =>
  seniority(heading) > 0 ||
  (seniority(heading) === 0 && /委員|役員|部会|係|地区|ブロック|^班|committee|block/.test(keyOf(heading)));

export const isBand = (cell) => BAND.test(subjectOf(cell));

/** 1 for an adult's column, -1 for a child's, and 0 where the heading does not say. */
export const seniority = (heading) => (ADULT.test(keyOf(heading)) ? 1 : CHILD.test(keyOf(heading)) ? -1 : 0);

/** The same for 携帯, 本人携帯 and 保護者携帯. */
export const kindOfContact = (heading) => subjectOf(heading).replace(ADULT, '').replace('本人', '');

/** Greater for 新クラス than for クラス, and for R9 than for R8. */
export function recency(heading) {
  const [, reiwa, western] = keyOf(heading).match(SCHOOL_YEAR) ?? [];
  return /新|来年/.test(heading) ? Infinity : Number(reiwa ?? western ?? 0);
}

/** Whose each column is, where a row holds several adults: `father`, `2` for 保護者2, `#2` for a repeated heading, or ''. */
export const ownersOf = (headings) =>
  headings.map((heading, index) => {
    if (heading === '' || seniority(heading) < 0) return '';
    const key = keyOf(heading);
    const owner = Object.keys(OWNERS).find((each) => OWNERS[each].test(key)) ?? key.match(/\d/)?.[0] ?? '';
    const earlier = headings.slice(0, index).filter((other) => other === heading).length;
    return earlier > 0 && !(owner in OWNERS) ? `${owner}#${earlier + 1}` : owner;
  });
