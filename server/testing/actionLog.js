import assert from 'node:assert/strict';
import { wordLogEntry } from '../../domain/actionLog.js';
import { LANGUAGES } from '../../locales/options.js';
import { translator } from '../platform/translate.js';

/** Every action that a test caused, in any feature, must read as a sentence in each language. */
export async function assertLogIsWorded(db) {
  const entries = await db.rows(
    'SELECT DISTINCT ON (action) action, details FROM action_log ORDER BY action, id',
  );
  for (const entry of entries) {
    for (const language of LANGUAGES) {
      const { deed } = wordLogEntry(translator(language), entry);
      assert.doesNotMatch(
        deed,
        /^actions\.|{{\w+(, \w+)?}}/,
        `actions.${entry.action} reads “${deed}” in ${language}`,
      );
    }
  }
}
