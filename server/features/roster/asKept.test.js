import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused, startTestServer } from '../../testing/index.js';
import { formWith } from '../../testing/uploads.js';
import { peopleIn, sheetData, workbookOf } from '../../roster/testing.js';

// Rosters as schools, clubs and neighbourhood associations lay them out.

const server = await startTestServer();
after(server.close);
const { admin } = await server.addCommunity({
  groups: ['1年1組', '1年2組', '3年2組', '4年生', '1班', 'Aチーム', 'さくら組', '3歳児クラス', '役員'],
});

const send = (bytes, fields) => admin.post('C/roster/preview', formWith(bytes, { fields }));
const preview = async (bytes, fields) => (await send(bytes, fields)).body;
const NO_CONTACT = 'There is no e-mail address or mobile number.';
const LANDLINE = 'A landline cannot receive text messages. Please use a mobile number.';

const ROSTERS = {
  'two rows of headings, with an emergency contact': [
    [
      '児童,,保護者,,緊急連絡先,',
      '氏名,クラス,氏名,電話,氏名,電話',
      '太郎,1年1組,花子,09011110001,祖母,09099990001',
      '次郎,1年1組,愛,,祖父,09099990002',
    ],
    ['花子|+819011110001|1年1組', NO_CONTACT],
  ],
  'a second row of headings under 連絡先 alone': [
    ['学年,組,氏名,連絡先,', ',,,電話,メール', '1,2,花子,,a@example.jp'],
    ['花子|a@example.jp|1年2組'],
  ],
  "the office's contacts above the headings": [
    ['PTA名簿,,pta@example.jp', ',,TEL,03-1234-5678', '氏名,メール', '花子,a@example.jp'],
    ['花子|a@example.jp'],
  ],
  'a father and a mother, each with a name': [
    [
      '児童名,クラス,父氏名,携帯,母氏名,携帯',
      '太郎,1年1組,一郎,09011110001,花子,09011110002',
      '次郎,1年2組,,,愛,09011110003',
    ],
    ['一郎|+819011110001|1年1組', '花子|+819011110002|1年1組', '愛|+819011110003|1年2組'],
  ],
  "a father's and a mother's number beside the player's name": [
    [
      '選手名,自宅電話,父携帯,母携帯',
      '太郎,0312345678,09011110001,09011110002',
      '次郎,0312345678,,09011110003',
      '三郎,,,',
    ],
    ['太郎 (father)|+819011110001', '太郎 (mother)|+819011110002', '次郎 (mother)|+819011110003', NO_CONTACT],
  ],
  'numbered guardians': [
    [
      'Student,Parent 1,Parent 2,Email 1,Email 2',
      'Tom,Ann,Bob,a@example.jp,b@example.jp',
      'Tim,Cy,Di,,d@example.jp',
    ],
    ['Ann|a@example.jp', 'Bob|b@example.jp', NO_CONTACT, 'Di|d@example.jp'],
  ],
  "the pupil's own number before the guardian's": [
    ['氏名,携帯,保護者氏名,保護者携帯', '太郎,09099990001,花子,09011110001'],
    ['花子|+819011110001'],
  ],
  "the number after an emergency contact's name": [
    ['世帯主,電話,緊急連絡先（氏名）,続柄,電話番号', '一郎,0312345678,花子,長女,09099990001'],
    [LANDLINE],
  ],
  "the guardian's own address before the father's": [
    ['保護者氏名,メール,父メール', '花子,a@example.jp,'],
    ['花子|a@example.jp'],
  ],
  'two tables across the page, under their titles': [
    [
      '1班,,,,2班,,',
      'No,氏名,電話,,No,氏名,電話',
      '1,花子,0312345678,,1,愛,09011110002',
      '2,一郎,09011110001,,2,,',
    ],
    [LANDLINE, '愛|+819011110002|2班', '一郎|+819011110001|1班'],
  ],
  'a titled page for each class': [
    [
      '令和9年度 1年1組 保護者名簿',
      '氏名,メール',
      '花子,a@example.jp',
      '氏名,メール',
      '愛,b@example.jp',
      '',
      '３年２組（担任：鈴木）',
      '氏名,メール',
      '花子,a@example.jp',
      '教職員',
      '氏名,メール',
      '校長,c@example.jp',
    ],
    ['花子|a@example.jp|1年1組|3年2組', '愛|b@example.jp|1年1組', '校長|c@example.jp'],
  ],
  'a line for each block among the people': [
    [
      'No,氏名,電話',
      '【第1班】',
      '1,花子,09011110001',
      '2,誠,',
      '3,愛,09011110003',
      '賛助会員',
      '1,一郎,09011110002',
    ],
    ['花子|+819011110001|1班', NO_CONTACT, '愛|+819011110003|1班', '一郎|+819011110002'],
  ],
  'a title that could be a heading': [
    ['緊急連絡先', '氏名,メール', '花子,a@example.jp'],
    ['花子|a@example.jp'],
  ],
  "a class's title over a column of committees, and a child with no details": [
    ['1年1組', 'No,児童名,保護者名,メール,委員会', '1,太郎,花子,a@example.jp,広報', '2,次郎,,,', '3,,,,'],
    ['花子|a@example.jp|広報|1年1組', NO_CONTACT],
  ],
  'a list under marked titles': [
    ['■1年1組', '花子 a@example.jp', '■先生', '校長 +81(0)90–1111–0001'],
    ['花子|a@example.jp|1年1組', '校長|+819011110001'],
  ],
  'a title that only mentions a group': [
    ['役員用 会員名簿', '氏名,メール', '花子,a@example.jp', '合計,1名', '※取り扱い注意'],
    ['花子|a@example.jp'],
  ],
  "other spellings of the community's classes": [
    [
      'メール,学年・組',
      'a@example.jp,１－２',
      'b@example.jp,一年二組',
      'c@example.jp,1の2',
      'd@example.jp,1年/2組',
      'e@example.jp,1年2組（太郎）',
    ],
    [...'abcde'].map((letter) => `|${letter}@example.jp|1年2組`),
  ],
  "short names for the community's groups": [
    ['メール,学年,チーム,班番号', 'a@example.jp,4,A,01', 'b@example.jp,小4,Ａ,一班'],
    ['|a@example.jp|4年生|Aチーム|1班', '|b@example.jp|4年生|Aチーム|1班'],
  ],
  'nursery classes': [
    ['メール,学年,クラス', 'a@example.jp,年長,さくら', 'b@example.jp,,3歳児'],
    ['|a@example.jp|さくら組', '|b@example.jp|3歳児クラス'],
  ],
  "last year's class beside this year's": [
    ['メール,旧クラス,学年,組,新学年,新組', 'a@example.jp,1年1組,2,1,3,2'],
    ['|a@example.jp|3年2組'],
  ],
  'a column for each sibling': [
    [
      '保護者名,メール,第1子氏名,第1子学年,第1子組,第2子氏名,第2子学年,第2子組',
      '花子,a@example.jp,太郎,1,1,次郎,3,2',
    ],
    ['花子|a@example.jp|1年1組|3年2組'],
  ],
  'circles under the names of groups': [
    ['メール,役員,クラス委員,LINEグループ参加', 'a@example.jp,○,×,済', 'b@example.jp,,〇,未'],
    ['|a@example.jp|役員', '|b@example.jp|クラス委員'],
  ],
  "a web form's answers": [
    [
      'タイムスタンプ,メールアドレス,お子さまのお名前,お子さまの学年,組を選んでください,保護者のお名前,メール配信を希望しますか？',
      '2027/04/10 10:00:00,a@example.jp,太郎,1年生,2組,花子,はい',
    ],
    ['花子|a@example.jp|1年2組'],
  ],
  'numbered questions': [['Q1.姓,Q2.名,Q3.メール', '髙橋,花子,a@example.jp'], ['髙橋 花子|a@example.jp']],
  'a name in two columns': [
    ['School name,氏名（姓）,氏名（名）,メール', 'Sakura,髙橋,花子,a@example.jp'],
    ['髙橋 花子|a@example.jp'],
  ],
  'labels and several contacts in a cell': [
    [
      '氏名,連絡先',
      '花子,090-1111-0001（母）',
      '愛,"自宅 03-1234-5678\n携帯 090-1111-0002"',
      "誠,'09011110003",
      '薫,090-1111-0004/a@example.jp',
      '優,mailto:b@example.jp',
    ],
    ['花子|+819011110001', '愛|+819011110002', '誠|+819011110003', '薫|a@example.jp', '優|b@example.jp'],
  ],
};
for (const [kind, [lines, people]] of Object.entries(ROSTERS)) {
  test(kind, async () => {
    const read = await preview(lines.join('\n'));
    assert.deepEqual(peopleIn(read), people);
    assert.deepEqual(
      read.rows.flatMap(({ notes }) => notes),
      [],
    );
  });
}

test('part of a cell is never invited when the rest may change its meaning', async () => {
  const cells = [
    '090-1111-0001（祖母）',
    'a@example.jp（旧）',
    'maria santos@example.jp',
    '"taro,yamada@example.jp"',
  ];
  const { rows } = await preview(['氏名,連絡先', ...cells.map((cell) => `花子,${cell}`)].join('\n'));
  assert.equal(rows.length, cells.length);
  for (const { problem } of rows) assert.match(problem, /other words beside it|not an e-mail address/);
});

test('whatever may leave somebody uninvited is noted', async () => {
  const { rows } = await preview(
    [
      '氏名,連絡先1,連絡先2',
      '髙橋,a@example.jp,b@example.jp',
      '佐藤,09011110001,09011110002',
      '鈴木,c.example.jp,09011110003',
      '田中 誠,d@example.jp,a@example.jp',
      '田中 愛,d@example.jp,',
      '伊藤 薫,d@example.jp,',
    ].join('\n'),
  );
  assert.deepEqual(
    rows.map(({ notes }) => notes),
    [
      ['Not sent to b@example.jp. If that is another person, give them a row of their own.'],
      ['Not sent to 090-1111-0002. If that is another person, give them a row of their own.'],
      ['Not sent to “c.example.jp”. This is not an e-mail address.'],
      ['伊藤 薫 on line 7 has another family name, but shares a contact or number, and so this household.'],
      [],
      [],
    ],
  );
});

test('a block written only beside its first household is repeated on request', async () => {
  const csv = '班,世帯主,メール,委員会\n1,花子,a@example.jp,防犯\n,一郎,b@example.jp,\n2,愛,c@example.jp,';
  const asWritten = await preview(csv);
  assert.deepEqual([asWritten.canFillDown, asWritten.rows[1].groups], [true, []]);
  assert.deepEqual(peopleIn(await preview(csv, { fillDown: true })), [
    '花子|a@example.jp|1班|防犯',
    '一郎|b@example.jp|1班',
    '愛|c@example.jp|2班',
  ]);
});

test('sheets for each grade are read together, unless their headings differ', async () => {
  const file = workbookOf([
    { name: '1年', xml: sheetData(['組', '氏名', 'メール'], ['1', '花子', 'a@example.jp']) },
    { name: '3年', xml: sheetData(['組', '氏名', 'メール'], ['2', '愛', ''], ['2', '花子', 'a@example.jp']) },
    { name: '先生', xml: sheetData(['氏名', 'メール'], ['校長', 'b@example.jp']) },
  ]);
  const both = await preview(file, { sheets: '0,1' });
  assert.deepEqual(peopleIn(both), ['花子|a@example.jp|1年1組|3年2組', NO_CONTACT]);
  assert.deepEqual([both.rows[1].sheets, both.rows[1].line], [['3年'], 2]);
  assertRefused(await send(file, { sheets: '0,2' }), 400, 'roster_sheets_differ');
});

test('what is crossed out is not invited, and a hidden row is noted', async () => {
  const xml = sheetData(
    ['氏名', 'メール', '電話'],
    ['転出', 'gone@example.jp'],
    ['花子', 'old@example.jp', '09011110001'],
    ['一郎', 'BOTH'],
    ['愛', 'b@example.jp'],
  )
    .replace(/<c (?=[^/]*(転出|old@))/g, '<c s="1" ')
    .replace('<t>BOTH</t>', '<r><rPr><strike/></rPr><t>x@example.jp </t></r><r><t>a@example.jp</t></r>')
    .replace(/<row(?=[^/]*愛)/, '<row hidden="1"');
  const styles = `<fonts><font><strike val="0"/></font><font><strike/></font></fonts>
    <cellStyleXfs><xf fontId="1"/></cellStyleXfs><cellXfs><xf fontId="0"/><xf fontId="1"/></cellXfs>`;
  const read = await preview(workbookOf([{ xml }], '', styles));
  assert.deepEqual(peopleIn(read), [
    'This is crossed out.',
    '花子|+819011110001',
    '一郎|a@example.jp',
    '愛|b@example.jp',
  ]);
  assert.deepEqual(
    read.rows.flatMap(({ notes }) => notes),
    ['This row is hidden in the sheet.'],
  );
});
