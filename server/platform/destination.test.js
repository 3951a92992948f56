import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import en from '../../locales/en/index.js';
import { readDestination } from './destination.js';

const read = (text, { countries = ['JP'], offersPhone = true } = {}) =>
  readDestination(text, { config: { SMS_COUNTRIES: countries }, messenger: { offersPhone } });

test('addresses and numbers are read as people type them', () => {
  for (const [typed, destination] of [
    [' Ｈａｎａｋｏ＠Ｅｘａｍｐｌｅ．ｊｐ　', 'hanako@example.jp'],
    ['ｈａｎａーｋｏ @ example。jp', 'hana-ko@example.jp'],
    ['taro..x.@example.jp', 'taro..x.@example.jp'],
    ['090-1234-5678', '+819012345678'],
    ['０９０ｰ１２３４ー５６７８', '+819012345678'],
    ['9012345678', '+819012345678'],
    ['819012345678', '+819012345678'],
    ['\u202a+81 (90) 1234 5678\u202c', '+819012345678'],
  ]) {
    assert.deepEqual(read(typed), { channel: destination.includes('@') ? 'email' : 'sms', destination });
  }
});

test('each kind of bad destination names its cause', () => {
  for (const [typed, problem, host] of [
    ['　', 'no_destination'],
    ['yu.example.jp', 'not_an_address'],
    ['yu@example', 'not_an_address'],
    ['Maria maria@example.com', 'not_an_address'],
    ['a@example.jp,b@example.jp', 'not_an_address'],
    ['a@example.jp\r\nBcc: b@example.jp', 'not_an_address'],
    [`${'a'.repeat(250)}@example.jp`, 'not_an_address'],
    ['9.01E+09', 'rounded_number'],
    ['090-1234', 'not_a_number'],
    ['03-1234-5678', 'landline'],
    ['+44 7400 123456', 'country_not_served'],
    ['090-1234-5678', 'phones_not_offered', { offersPhone: false }],
  ]) {
    assert.deepEqual(read(typed, host), { problem }, typed);
    assert.ok(en.errors[problem]);
  }
});

test("a number without a country code is in the host's first country", () => {
  assert.equal(read('07400 123456', { countries: ['GB', 'JP'] }).destination, '+447400123456');
});

test('a stored destination reads as itself', () => {
  fc.assert(
    fc.property(fc.oneof(fc.emailAddress(), fc.stringMatching(/^0[789]0[1-9]\d{7}$/)), (typed) => {
      const first = read(typed);
      fc.pre(!first.problem);
      assert.deepEqual(read(first.destination), first);
    }),
    { seed: 1 },
  );
});
