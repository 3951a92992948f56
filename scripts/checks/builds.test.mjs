import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { inRoot } from '../lib/files.mjs';
import { wordsByDownload } from '../lib/webWords.mjs';

test("each web download has its own screens' words, and none has the server's", () => {
  const { signInWords, feedWords, englishWords, laterWords } = wordsByDownload();
  assert.ok(
    signInWords.ja.signIn.title && signInWords.ja.errors.unreachable && signInWords.ja.arrival.invite,
  );
  assert.ok(feedWords.ja.tabs.Home && englishWords.en.tabs.Home && englishWords.en.signIn.title);
  assert.ok(laterWords.ja.roster.title && laterWords.en.roster.title);
  assert.deepEqual([signInWords.ja.tabs, feedWords.ja.roster], [undefined, undefined]);
  for (const words of [signInWords, feedWords, englishWords, laterWords].flatMap(Object.values))
    assert.deepEqual(
      [words.codeMessage, words.inviteMessage, words.noticeMail, words.errors?.too_many_codes].filter(
        Boolean,
      ),
      [],
    );
});

test('a native build keeps the server and id that its project was made with', (t) => {
  const cwd = mkdtempSync(path.join(tmpdir(), 'ccn-phone-'));
  t.after(() => rmSync(cwd, { recursive: true }));
  for (const file of ['app.config.js', 'package.json', 'tailwind.palette.js'])
    cpSync(inRoot(file), path.join(cwd, file));
  symlinkSync(inRoot('node_modules'), path.join(cwd, 'node_modules'), 'junction');
  const settings = { PUBLIC_URL: 'https://renraku.example.jp', APP_ID: 'jp.example.renraku' };
  writeFileSync(path.join(cwd, 'phone-settings.json'), JSON.stringify(settings));
  const printed = execFileSync(process.execPath, ['-p', 'JSON.stringify(require("./app.config"))'], {
    cwd,
    env: {},
  });
  const { extra, android } = JSON.parse(printed);
  assert.deepEqual([extra.serverUrl, android.package], Object.values(settings));
});
