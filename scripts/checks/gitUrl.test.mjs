import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { ROOT } from '../lib/run.mjs';
import { assertInstallWorks } from './installed.mjs';

test('the last commit, installed from a git URL, runs the whole product', (t) =>
  assertInstallWorks(t, () => `git+${pathToFileURL(ROOT)}`));
