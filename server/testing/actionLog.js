import assert from 'node:assert/strict';
import { wordLogEntry } from '../../domain/actionLog.js';
import { LANGUAGES } from '../../locales/options.js';
import { translator } from '../platform/translate.js';

/** Every action that a test caused, in any feature, must read as a sentence in each language. */
export async function assertLogIsWorded(db) {
  const entries = await db.rows(
    'SELECT DISTINCT ON (action) action, details FROM action_log ORDER BY action, id',
  );
  for (const { action, details } of entries) {
    // Users' text may hold braces of its own, so a number stands in for each detail.
    const standIns = Object.fromEntries(Object.keys(details).map((key) => [key, 2]));
    for (const language of LANGUAGES) {
      const { deed } = wordLogEntry(translator(language), { action, details: standIns });
      assert.doesNotMatch(deed, /^actions\.|{{/, `actions.${action} reads “${deed}” in ${language}`);
    }
  }
}
