import path from 'node:path';
import { test } from 'node:test';
import { ROOT } from '../lib/run.mjs';
import { assertInstallWorks, npm } from './installed.mjs';

test('the packed tarball runs the whole product without the app toolchain', (t) =>
  assertInstallWorks(t, (folder) =>
    path.join(folder, npm(ROOT, 'pack', '--pack-destination', folder).trim().split('\n').at(-1)),
  ));
