import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { LIMITS } from '../../../domain/limits.js';
import { assertRefused, startTestServer } from '../../testing/index.js';
import { formWith } from '../../testing/uploads.js';
import { fixture, peopleIn, sheetData, workbookOf } from '../../roster/testing.js';

const server = await startTestServer();
after(server.close);
const { admin } = await server.addCommunity();

const send = (bytes, fields) => admin.post('C/roster/preview', formWith(bytes, { fields }));
const preview = (bytes, fields) => admin.ok.post('C/roster/preview', formWith(bytes, { fields }));
const paste = (text) => admin.ok.post('C/roster/preview', { text });

for (const name of [
  'clean.csv',
  'excel-shift-jis.csv',
  'excel-unicode-text.txt',
  'excel-utf8-bom.csv',
  'as-kept.csv',
  'as-kept.xlsx',
]) {
  test(`${name} gives the same three people`, async () => {
    assert.deepEqual(peopleIn(await preview(fixture(name))), [
      '髙橋 花子|hanako@example.jp|1年1組|3年2組',
      '佐藤 一郎|+819012345678|1年1組',
      'Maria Santos|maria@example.com|役員',
    ]);
  });
}

test('each bad row names its line and cause', async () => {
  const { rows } = await preview(fixture('with-problems.csv'));
  assert.deepEqual(
    rows.map(({ line }) => line),
    [2, 3, 4, 5, 6],
  );
  assert.equal(rows[0].problem, null);
  for (const [index, cause] of [
    /rounded/,
    /landline/,
    /not an e-mail address/,
    /no e-mail address or mobile/,
  ].entries())
    assert.match(rows[index + 1].problem, cause);
});

const AS_TYPED = {
  'one contact on each line': [
    'a@example.jp\n\n０９０－１２３４－５６７８',
    '|a@example.jp',
    '|+819012345678',
  ],
  'addresses on one line': [
    'a@example.jp, b@example.jp、c@example.jp',
    '|a@example.jp',
    '|b@example.jp',
    '|c@example.jp',
  ],
  'addresses and numbers on one line': [
    'a@example.jp, 090-1234-5678, b@example.jp',
    '|a@example.jp',
    '|+819012345678',
    '|b@example.jp',
  ],
  'names beside contacts': [
    '髙橋 花子 <a@example.jp>\n佐藤：090-1234-5678',
    '髙橋 花子|a@example.jp',
    '佐藤|+819012345678',
  ],
  "a mail program's recipients": [
    '"Santos, Maria" <a@example.jp>; "佐藤" <b@example.jp>',
    'Santos, Maria|a@example.jp',
    '佐藤|b@example.jp',
  ],
  'a list from a notes app': [
    '連絡先\n1. 1年1組 髙橋 花子 090-1234-5678 a@example.jp\n・佐藤、080-1234-5678、2班\n鈴木, b@example.jp',
    '髙橋 花子|a@example.jp|1年1組',
    '佐藤|+818012345678|2班',
    '鈴木|b@example.jp',
  ],
  'two columns of cells under a title': ['名簿\n\n氏名\tメール\n花子\ta@example.jp', '花子|a@example.jp'],
  'cells without headings': [
    '1\t1年1組\t花子\ta@example.jp\n2\t役員\t一郎\tb@example.jp',
    '花子|a@example.jp|1年1組',
    '一郎|b@example.jp|役員',
  ],
  'English headings in any order': [
    'Team,E-mail,First name,Last name\nU10,a@example.jp,Maria,Santos',
    'Maria Santos|a@example.jp|U10',
  ],
  'grade and class apart': [
    '学年,組,氏名,メール\n１,2,花子,a@example.jp\n1・3,1・2,一郎,b@example.jp',
    '花子|a@example.jp|1年2組',
    '一郎|b@example.jp|1年1組|3年2組',
  ],
  "the child's name and an emergency number": [
    '児童氏名,ふりがな,保護者氏名,緊急連絡先,携帯\n太郎,たろう,花子,080-1111-2222,090-1234-5678',
    '花子|+819012345678',
  ],
  'a landline beside a mobile': [
    '氏名,自宅電話,携帯電話,メール\n花子,03-1234-5678,090-1234-5678,なし',
    '花子|+819012345678',
  ],
  'numbers formatted as amounts': [
    '氏名,電話\n花子,"9,012,345,678"\n一郎,8012345678.0',
    '花子|+819012345678',
    '一郎|+818012345678',
  ],
  'ditto marks and repeated headings': [
    '氏名,メール,班\n花子,a@example.jp,1\n〃,同上,2\n氏名,メール,班',
    '花子|a@example.jp|1班|2班',
  ],
  'a sibling row with the number alone': [
    '氏名,メール,電話,班\n花子,a@example.jp,09012345678,1\n花子,,09012345678,2',
    '花子|a@example.jp|1班|2班',
  ],
  'one group spelled two ways': [
    'メール,クラス\na@example.jp,1年1組\nb@example.jp,１年 １組',
    '|a@example.jp|1年1組',
    '|b@example.jp|1年1組',
  ],
};
for (const [kind, [text, ...people]] of Object.entries(AS_TYPED))
  test(`pasted: ${kind}`, async () => assert.deepEqual(peopleIn(await paste(text)), people));

test('a whole mailing list on one line loses nobody', async () => {
  const addresses = Array.from({ length: 150 }, (_, index) => `p${index}@example.co.jp`);
  for (const separator of [' ', '、', ', ', ';']) {
    const { rows } = await paste(addresses.join(separator));
    assert.deepEqual(
      rows.map(({ destination }) => destination),
      addresses,
    );
  }
});

test('a class turned into a date, a formula error and a long name are problems of their rows', async () => {
  const [date, formula, long] = peopleIn(
    await paste(
      `氏名,メール,クラス\n花子,a@example.jp,1月2日\n一郎,b@example.jp,#N/A\n${'長'.repeat(31)},c@example.jp,`,
    ),
  );
  assert.match(date, /into the date “1月2日”/);
  assert.match(formula, /error #N\/A/);
  assert.match(long, /longer than 30/);
});

test('a garbled name is never taken for a name', async () => {
  assert.match(peopleIn(await preview('name,email\n\x1b[32m鈴木 愛,ai@example.jp'))[0], /garbled/);
});

test('columns can be reassigned', async () => {
  const csv = '保護者,児童名,メール,係\n花子,太郎,a@example.jp,図書';
  assert.deepEqual(
    (await preview(csv)).columns.map(({ role }) => role),
    ['name', 'child', 'contact', 'ignore'],
  );
  assert.deepEqual(peopleIn(await preview(csv, { columns: 'ignore,name,contact,groups' })), [
    '太郎|a@example.jp|図書',
  ]);
});

test('a workbook opens at its visible sheet for each class, and one can be chosen', async () => {
  const sheet = (name, cell, state) => ({ name, state, xml: sheetData([cell]) });
  const file = workbookOf([
    sheet('昨年度', 'old@example.jp', 'hidden'),
    sheet('表紙', '名簿'),
    sheet('1年', 'a@example.jp'),
    sheet('2年', 'b@example.jp'),
  ]);
  const first = await preview(file);
  assert.deepEqual(
    [first.sheets, first.chosenSheets, peopleIn(first)],
    [
      ['表紙', '1年', '2年'],
      [1, 2],
      ['|a@example.jp|1年', '|b@example.jp|2年'],
    ],
  );
  assert.deepEqual(peopleIn(await preview(file, { sheets: 2 })), ['|b@example.jp|2年']);
});

test('furigana stays out of names, and a merged cell serves each of its rows', async () => {
  const xml = sheetData(['氏名', 'メール', '班'], ['NAME', 'a@example.jp', '1'], ['', '', '2']).replace(
    '"inlineStr"><is><t>NAME</t></is>',
    '"s"><v>0</v>',
  );
  const file = workbookOf(
    [{ xml: `${xml}<mergeCell ref="A2:A3"/><mergeCell ref="B2:B3"/>` }],
    '<si><t>髙橋</t><rPh><t>タカハシ</t></rPh></si>',
  );
  assert.deepEqual(peopleIn(await preview(file)), ['髙橋|a@example.jp|1班|2班']);
});

test('5,000 rows are read, and each limit is named past it', async () => {
  const rows = (length) =>
    `メール\n${Array.from({ length }, (_, index) => `p${index}@example.jp`).join('\n')}`;
  assert.equal((await preview(rows(5000))).rows.length, 5000);
  const padding = `<x>${' '.repeat(1024)}</x>`.repeat(LIMITS.rosterUnpackedBytes / 1024);
  for (const [file, code, limit] of [
    [rows(5001), 'roster_too_many_rows', /5,000/],
    [Buffer.alloc(LIMITS.rosterBytes + 1, 'a'), 'file_too_large', / 5 MB/],
    [workbookOf([{ xml: padding }]), 'roster_unpacked_too_large', /50 MB/],
    [workbookOf([{ xml: '<row><c r="XFD1048576"><v>1</v></c></row>' }]), 'roster_too_spread', /1,048,576/],
  ]) {
    const reply = await send(file);
    assertRefused(reply, 413, code);
    assert.match(reply.body.error.message, limit);
  }
});

test('what is not a roster is refused with its cause', async () => {
  assertRefused(await admin.post('C/roster/preview', {}), 400, 'file_missing');
  for (const [file, code] of [
    ['', 'roster_empty'],
    ['氏名,メール\n', 'roster_empty'],
    ['氏名,メール\n"花子,a@example.jp\n一郎,b@example.jp', 'roster_bad_quote'],
    [Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'roster_old_or_locked'],
    [fixture('as-kept.xlsx').subarray(0, 1500), 'roster_unreadable'],
    [Buffer.from('89504e470d0a1a0a0000000d4948445200000000', 'hex'), 'roster_unreadable'],
  ])
    assertRefused(await send(file), 400, code);
});

test('a damaged file is read or refused, and never breaks the server', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(
        'as-kept.xlsx',
        'as-kept.csv',
        'excel-unicode-text.txt',
        'households.csv',
        'contacts.vcf',
      ),
      fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1 }),
      async (name, changes) => {
        const bytes = fixture(name);
        for (const [at, value] of changes) bytes[at % bytes.length] = value;
        assert.ok([200, 400, 413].includes((await send(bytes)).status));
      },
    ),
    { seed: 4, numRuns: 60 },
  ));
