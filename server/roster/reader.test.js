import assert from 'node:assert/strict';
import { test } from 'node:test';
import Encoding from 'encoding-japanese';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { comparisonKey } from '../../domain/text.js';
import { translator } from '../platform/translate.js';
import { readRoster } from './reader.js';
import { fixture, sheetData, workbookOf } from './testing.js';

const community = {
  config: { SMS_COUNTRIES: ['JP'] },
  messenger: { offersPhone: true },
  t: translator('en'),
  groups: ['1年1組', '1年2組', '3年2組', '役員'].map((name) => ({ name, nameKey: comparisonKey(name) })),
  extraColumns: [],
};

const read = (file, options) =>
  readRoster({ bytes: Buffer.from(Array.isArray(file) ? file.join('\n') : file), ...options }, community);

const words = (...parts) => parts.flat().filter(Boolean).join(' ');
const worded = ({ number, adults, children }) =>
  words(
    number && `#${number}`,
    adults
      .map(({ name, reading, destination, groups }) => words(name, reading, destination ?? 'paper', groups))
      .join(' + '),
    children.length > 0 && '/',
    children.map((child) => words(child.name, child.reading, child.groups, child.number)).join(' + '),
  );
const householdsOf = async (file, options) => (await read(file, options)).households.map(worded);

const SCHOOL = [
  '#101 髙橋 花子 hanako@example.jp + 髙橋 健 ken@example.jp / 髙橋 陽太 たかはし ようた 1年1組 12 + 髙橋 さくら たかはし さくら 3年2組 15',
  '#102 井上 誠 makoto@example.jp / 井上 結 いのうえ ゆい 1年1組 2',
  '#103 安藤 恵 paper / 安藤 蓮 あんどう れん 1年1組 1',
  '#104 上田 舞 mai@example.jp / 上田 湊 うえだ みなと 3年2組 3',
];
const schoolCells = String(fixture('households.csv'))
  .trim()
  .split(/\r?\n/)
  .map((line) => line.split(','));

test("a school's roster gives its households however it is saved, and its total is nobody", async () => {
  const moved = [9, 0, 1, 2, 3, 4, 5, 8, 7, 6];
  for (const file of [
    fixture('households.csv'),
    workbookOf([{ xml: sheetData(...schoolCells) }]),
    schoolCells.map((cells) => cells.map((cell) => cell.replace(/^\d+$/, '$&.0')).join()),
    schoolCells.slice(1).map((cells) => moved.map((index) => cells[index]).join()),
  ]) {
    const { households, leftOut } = await read(file);
    assert.deepEqual([households.map(worded), leftOut], [SCHOOL, []]);
  }
});

test("a neighbourhood's list has people on paper, and leaves out whoever has left unless told otherwise", async () => {
  const { households, leftOut } = await read(fixture('neighbourhood.csv'));
  assert.deepEqual(households.map(worded), [
    '山田 太郎 やまだ たろう yamada@example.jp 1班 + 山田 春子 やまだ はるこ paper 1班',
    '小林 トメ こばやし とめ paper 1班',
    '田中 一 たなか はじめ +819012345678 2班',
  ]);
  assert.match(households[0].adults[1].cause, /shared with 山田 太郎/);
  assert.match(households[1].adults[0].cause, /landline/);
  assert.deepEqual(
    leftOut.map(({ name, kind }) => [name, kind]),
    [['鈴木 次郎', 'inactive']],
  );
  assert.equal((await householdsOf(fixture('neighbourhood.csv'), { includeInactive: true })).length, 4);
});

const ROSTERS = {
  'the last name in the first column, and no-break spaces in an address book’s own label': [
    [
      'Last Name,First Name,E-mail,Labels',
      'Santos,Maria,a@example.jp,役員 ::: *\u00a0myContacts',
      '森,愛,b@example.jp,',
    ],
    ['Maria Santos a@example.jp 役員', '森 愛 b@example.jp'],
  ],
  "a child's furigana after the guardian's name, as when the columns are reversed": [
    [
      'メール,保護者名,ふりがな,児童名',
      'a@example.jp,森 愛,モリ サクラ,森 さくら',
      'b@example.jp,林 薫,ハヤシ ヒカル,林 光',
    ],
    ['森 愛 a@example.jp / 森 さくら モリ サクラ', '林 薫 b@example.jp / 林 光 ハヤシ ヒカル'],
  ],
  "a guardian's furigana after the child's name": [
    [
      '児童名,ふりがな,保護者名,メール',
      '森 陸,もり ゆかり,森 ゆかり,a@example.jp',
      '林 光,はやし かおる,林 薫,b@example.jp',
    ],
    ['森 ゆかり もり ゆかり a@example.jp / 森 陸', '林 薫 はやし かおる b@example.jp / 林 光'],
  ],
  'ditto marks and empty cells beside a sibling': [
    [
      'クラス,児童名,保護者名,メール',
      '1年1組,森 陸,森 愛,a@example.jp',
      '3年2組,森 海,〃,〃',
      '1年2組,森 空,,',
      '3年2組,林 光,,',
    ],
    [
      '森 愛 a@example.jp / 森 陸 1年1組 + 森 海 3年2組 + 森 空 1年2組',
      '林 光 (guardian) paper / 林 光 3年2組',
    ],
  ],
  'a classmate of the same surname whose family gave no details': [
    ['クラス,児童名,保護者名,メール', '1年1組,森 陸,森 愛,a@example.jp', '1年1組,森 海,,'],
    ['森 愛 a@example.jp / 森 陸 1年1組', '森 海 (guardian) paper / 森 海 1年1組'],
  ],
  'one surname, and a landline that only relatives share': [
    ['氏名,電話', '森 愛,03-1111-2222', '森 誠,03-1111-2222', '林 薫,03-1111-2222', '森 優,'],
    ['森 愛 paper + 森 誠 paper', '林 薫 paper', '森 優 paper'],
  ],
  'two guardians with one address': [
    ['保護者1,保護者2,メール', '森 愛,森 誠,a@example.jp', ',林 薫,b@example.jp'],
    ['森 愛 a@example.jp + 森 誠 paper', '林 薫 b@example.jp'],
  ],
  'one address mistyped into another numbered household': [
    ['世帯番号,氏名,メール', '1,森 愛,a@example.jp', '2,林 薫,a@example.jp'],
    ['#1 森 愛 a@example.jp', '#2 林 薫 paper'],
  ],
  'household numbers that start again in each block': [
    ['班,世帯番号,氏名', '1,1,森 愛', '1,2,林 薫', '2,1,原 誠', '2,2,南 優'],
    ['#1 森 愛 paper 1班', '#2 林 薫 paper 1班', '#1 原 誠 paper 2班', '#2 南 優 paper 2班'],
  ],
  'an address on one row and a number on the next, in one household': [
    ['世帯番号,児童名,保護者名,連絡先', '7,陸,森 愛,090-1111-0001', '7,海,森 愛,a@example.jp'],
    ['#7 森 愛 a@example.jp / 陸 + 海'],
  ],
  "a reading after each name, and the parent's committee on the child's row": [
    [
      '児童名,ふりがな,クラス,保護者名,ふりがな,メール,委員会',
      '森 陸,もり りく,1-1,森 愛,もり あい,a@example.jp,広報',
    ],
    ['森 愛 もり あい a@example.jp 広報 / 森 陸 もり りく 1年1組'],
  ],
  'two children in a cell': [
    ['保護者名,メール,児童名,クラス', '森 愛,a@example.jp,陸、海,1年1組、3年2組'],
    ['森 愛 a@example.jp / 陸 1年1組 + 海 3年2組'],
  ],
  "children's names alone": [
    ['園児名,メール', '森 陸,a@example.jp', '森 海,a@example.jp'],
    ['森 陸 (guardian) a@example.jp / 森 陸 + 森 海'],
  ],
  'classes written with more or less': [
    ['児童名,保護者名,クラス', '陸,森 愛,3・2', '海,林 薫,1年1組5番', '空,原 誠,3-2 次郎'],
    ['森 愛 paper / 陸 3年2組', '林 薫 paper / 海 1年1組 5', '原 誠 paper / 空 3年2組'],
  ],
  'consent, leaving dates and remarks': [
    [
      '氏名,個人情報の同意,写真掲載の同意,退会日,備考',
      '森 愛,○,×,,兄は卒業',
      '林 薫,×,○,,',
      '原 誠,○,○,2027/3/31,',
      '南 優,○,○,,3月転出',
    ],
    ['森 愛 paper'],
  ],
  'notes and totals among the names': [
    ['氏名,電話', '森 愛,', '教職員,', '計 1名,', '1世帯,', '変更は会長までお知らせください,', '```,'],
    ['森 愛 paper'],
  ],
  "Outlook's export": [
    [
      "First Name,Last Name,Company,Business Phone,Mobile Phone,Manager's Name,E-mail Address,E-mail Type,E-mail Display Name,Categories",
      '花子,髙橋,Acme,03-1111-2222,,Boss,hanako@example.jp,SMTP,花子 髙橋 (hanako@example.jp),1年1組;役員',
    ],
    ['髙橋 花子 hanako@example.jp 1年1組 役員'],
  ],
  "Android's cards": [
    [
      'BEGIN:VCARD',
      'VERSION:2.1',
      'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=E9=AB=99=E6=A9=8B;=E8=8A=B1=',
      '=E5=AD=90;;;',
      'X-PHONETIC-LAST-NAME:たかはし',
      'X-PHONETIC-FIRST-NAME:はなこ',
      'TEL;CELL:09011110001',
      'CATEGORIES:役員,myContacts',
      'END:VCARD',
    ],
    ['髙橋 花子 たかはし はなこ +819011110001 役員'],
  ],
  "Google's export": [
    fixture('google-contacts.csv'),
    [
      '髙橋 花子 たかはし はなこ hanako@example.jp 1年1組 役員',
      'Maria Santos maria@example.com',
      '佐藤 一郎 +819012345678 1年1組',
    ],
  ],
  vCards: [fixture('contacts.vcf'), ['髙橋 花子 hanako@example.jp', '佐藤 一郎 +819012345678']],
};
for (const [kind, [file, households]] of Object.entries(ROSTERS))
  test(kind, async () => assert.deepEqual(await householdsOf(file), households));

test('a user-defined kanji is pointed out, in Shift_JIS and in Unicode', async () => {
  const sjis = (text) => Encoding.convert(text, { from: 'UNICODE', to: 'SJIS', type: 'array' });
  for (const file of [
    Buffer.from([
      ...sjis('氏名,メール\n'),
      0xf0,
      0x40,
      ...sjis('田 花子,a@example.jp\n佐藤 一郎,b@example.jp'),
    ]),
    '氏名,メール\n\ue000田 花子,a@example.jp\n佐藤 一郎,b@example.jp',
  ]) {
    const [marked, plain] = (await read(file)).households.map(({ adults }) => adults[0]);
    assert.match(marked.notes.join(), /田 花子.*user-defined kanji/);
    assert.deepEqual([marked.destination, plain.name, plain.notes], ['a@example.jp', '佐藤 一郎', []]);
  }
});

test("every class's sheet is read, but not last year's or the leavers'", async () => {
  const sheet = (name, ...cells) => ({ name, xml: sheetData(['氏名', 'メール'], cells) });
  const file = workbookOf([
    sheet('退会者', '南 優', 'c@example.jp'),
    sheet('1-1', '森 愛', ''),
    sheet('1-2', '林 薫', 'a@example.jp'),
    sheet('R8 1-2', '原 誠', 'b@example.jp'),
    { name: '会計', xml: sheetData(['会費', '3000']) },
  ]);
  assert.deepEqual(await householdsOf(file), ['森 愛 paper 1年1組', '林 薫 a@example.jp 1年2組']);
});

test("another program's workbook is read like Excel's", async () => {
  const parts = unzipSync(workbookOf([{ xml: sheetData(...schoolCells) }]));
  const prefixed = (name) =>
    strFromU8(parts[name])
      .replace(/<(\/?)(?=\w)/g, '<$1x:')
      .replace('r:id', 'rel:id');
  const file = zipSync({
    '_rels\\.rels': strToU8(
      '<Relationships><Relationship Type="a/officeDocument" Target="/Book/Main.xml"/></Relationships>',
    ),
    'Book\\MAIN.XML': strToU8(prefixed('xl/workbook.xml')),
    'Book\\_rels\\Main.xml.rels': parts['xl/_rels/workbook.xml.rels'],
    'Book\\Worksheets\\0.xml': strToU8(prefixed('xl/worksheets/0.xml')),
  });
  assert.deepEqual(await householdsOf(file), SCHOOL);
});

test('a household past its limit is refused with its line', () =>
  assert.rejects(
    read(['氏名,メール', ...Array.from({ length: 11 }, (_, index) => `会員${index},office@example.jp`)]),
    {
      code: 'roster_too_many_adults',
      values: { max: 10, line: 12 },
    },
  ));

test("furigana between two names is the child's where siblings' rows differ in it, and else the parent's", async () => {
  const withReadings = (first, second) =>
    householdsOf([
      'メール,保護者,ふりがな,児童氏名',
      `ai@example.jp,森 愛,${first},森 陸`,
      `ai@example.jp,森 愛,${second},森 海`,
    ]);
  assert.deepEqual(await withReadings('もり りく', 'もり うみ'), [
    '森 愛 ai@example.jp / 森 陸 もり りく + 森 海 もり うみ',
  ]);
  assert.deepEqual(await withReadings('もり あい', 'もりあい'), [
    '森 愛 もり あい ai@example.jp / 森 陸 + 森 海',
  ]);
});
