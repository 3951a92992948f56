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
