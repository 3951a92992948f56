import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mergeEdit, newsIn, unknownBefore } from './draftMerge.js';
import {
  BLANK_DRAFT,
  copyOf,
  draftOf,
  draftQuestion,
  draftSchema,
  inputOf,
  languageOf,
} from './postDraft.js';
import { contentOf } from './posts.js';

const ZONE = 'Asia/Tokyo';
const OUT = { isOut: true, isAnswered: false };
const deadline = { date: '2099-01-01', time: '12:00' };
const draft = (fields) => ({ ...BLANK_DRAFT, title: '遠足', ...fields });
const files = (...ids) => ids.map((id) => ({ id }));
const choice = (label, ...labels) =>
  draftQuestion({ label, options: labels.map((each) => ({ label: each })) });

test('a post is the same after a round through its draft, and a copy asks again for a day that has passed', () => {
  const post = contentOf({
    type: 'vote',
    title: '総会',
    audienceMemberIds: ['m1'],
    questions: [choice('第1号', '賛成', '反対'), choice('第2号', '賛成', '反対')],
    answerPer: 'household',
    quorum: { numerator: 2, denominator: 3 },
    event: { date: '2020-05-01', place: '体育館' },
    deadline: '2099-01-01T03:00:00.000Z',
  });
  assert.deepEqual(inputOf(draftOf(post, ZONE), ZONE), post);
  const copy = inputOf({ ...copyOf(post, [], ZONE), deadline }, ZONE);
  assert.deepEqual(copy, { ...post, event: { ...post.event, date: '' } });
});

test('the faults of a lone question with no words are found where it was typed', () => {
  const parse = (...labels) =>
    draftSchema(ZONE).safeParse(draft({ type: 'survey', deadline, questions: [choice('', ...labels)] }));
  assert.deepEqual(parse('a', 'a').error.issues[0].path, ['questions', 0, 'options', 1, 'label']);
  assert.deepEqual(parse('a', 'b').data.options, [{ label: 'a' }, { label: 'b' }]);
});

test("a post's language is told from its words, and left open where they do not tell", () => {
  for (const [title, appLanguage, language, marked = null] of [
    ['運動会のお知らせ', 'en', 'ja'],
    ['PTA総会 https://example.jp/general-meeting/agenda', 'ja', 'ja'],
    ['Sports day at さくら小学校: please bring a hat and water', 'en', 'en'],
    ['Festa de verão', 'ja', null],
    ['Festa de verão', 'en', 'pt', 'pt'],
    ['Sports day', 'en', 'en', 'ja'],
    ['운동회', 'ja', null],
  ])
    assert.equal(languageOf({ title, body: '', language: marked }, appLanguage), language, title);
});

test('an edit takes what others saved, and disputes only what both rewrote', () => {
  const before = draft({ body: '元', attachments: files('a', 'b') });
  const typed = { ...before, body: '私', urgent: true, attachments: files('b', 'mine') };
  const saved = { ...before, title: '訂正', body: '他', attachments: files('a', 'b', 'theirs') };
  const merged = mergeEdit({ before, typed, saved }, OUT);
  assert.deepEqual(merged.typed, { ...typed, title: '訂正', attachments: files('b', 'theirs', 'mine') });
  assert.deepEqual(newsIn({ ...merged, saved }), ['body']);
});

test('new options are disputed when someone has made a form of them, and given up once answered', () => {
  const before = draft({ type: 'survey', options: choice('', 'a', 'b').options });
  const typed = { ...before, options: choice('', 'a', 'c').options };
  const saved = draft({ type: 'survey', questions: [choice('1', 'a', 'b'), choice('2', 'a', 'b')] });
  assert.deepEqual(newsIn({ ...mergeEdit({ before, typed, saved }, OUT), saved }), ['questions']);
  assert.deepEqual(mergeEdit({ before, typed, saved }, { ...OUT, isAnswered: true }).typed, saved);
});

test('an edit kept by 0.1.0 removes no attachment, and its text is disputed', () => {
  const saved = draft({ body: '他', attachments: files('theirs') });
  const changes = { body: '私', attachments: files('mine') };
  const merged = mergeEdit(
    { before: unknownBefore(saved, changes), typed: { ...saved, ...changes }, saved },
    OUT,
  );
  assert.deepEqual(merged.typed.attachments, files('theirs', 'mine'));
  assert.deepEqual(newsIn({ ...merged, saved }), ['body']);
});
