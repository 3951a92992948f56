import assert from 'node:assert/strict';
import { test } from 'node:test';
import { splitLinks } from './links.js';

test('only web addresses become links, without the punctuation around them', () => {
  for (const [text, ...links] of [
    [
      '詳しくはhttps://example.jp/a?b=1&c=%E3%81%82#dをご覧ください。',
      'https://example.jp/a?b=1&c=%E3%81%82#d',
    ],
    ['（http://example.jp）、HTTPS://example.com\n次の行', 'http://example.jp', 'HTTPS://example.com'],
    ['(See https://example.jp/a_(b)).', 'https://example.jp/a_(b)'],
    ['https://example.jp/資料/遠足.pdf', 'https://example.jp/資料/遠足.pdf'],
    [
      'しおりはhttps://example.jp/2027年度/お知らせ.pdf?v=2をご覧ください。',
      'https://example.jp/2027年度/お知らせ.pdf?v=2',
    ],
    ['https://example.jp/資料/2027/をご覧ください', 'https://example.jp/資料/2027/'],
    [
      'https://example.jp/表.xlsxまたはhttps://example.jp/図.png',
      'https://example.jp/表.xlsx',
      'https://example.jp/図.png',
    ],
    ['https://example.org/wiki/東京\n次の行', 'https://example.org/wiki/東京'],
    ['https://example.jp/から申込書.pdfを開く', 'https://example.jp/'],
    ['https://example.jp/form締切4/1です', 'https://example.jp/form'],
    ['https://example.jp資料/遠足.pdf', 'https://example.jp'],
    ['javascript:alert(1) file:///etc https:// <a href="x">'],
  ]) {
    const parts = splitLinks(text);
    assert.deepEqual(
      parts.filter((part) => part.isLink).map((part) => part.text),
      links,
    );
    assert.equal(parts.map((part) => part.text).join(''), text);
  }
});

test('a Japanese path is encoded for opening, and what was encoded stays so', () => {
  const [, { href }] = splitLinks('https://example.jp/%E3%81%82/い.pdf');
  assert.equal(href, 'https://example.jp/%E3%81%82/%E3%81%84.pdf');
});
