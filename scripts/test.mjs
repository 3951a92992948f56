import { availableParallelism } from 'node:os';
import { ensureChromium } from './lib/chromium.mjs';
import { filesIn } from './lib/files.mjs';
import { ensurePackages } from './lib/packages.mjs';
import { startPostgres } from './lib/postgres.mjs';
import { run, runExpo, runNode, step } from './lib/run.mjs';
import { ensureWebBuild } from './lib/webBuild.mjs';

const testsIn = (...folders) => filesIn(...folders).filter((file) => file.endsWith('.test.js'));
const needsPostgres = (file) => file.endsWith('.postgres.test.js');

const nodeTests = (files) =>
  runNode([
    '--test',
    '--test-reporter=spec',
    '--test-force-exit',
    '--test-timeout=900000',
    `--test-concurrency=${Math.max(2, availableParallelism() - 1)}`,
    ...files,
  ]);

const SUITES = {
  lint: () => run('npm', ['run', '--silent', 'lint']),
  api: () =>
    nodeTests([
      ...testsIn('domain', 'locales', 'server').filter((file) => !needsPostgres(file)),
      'scripts/checks/builds.test.mjs',
      'scripts/checks/openapi.test.mjs',
    ]),
  phone: () => runNode(['node_modules/jest/bin/jest.js']),
  async browser() {
    ensureChromium();
    await ensureWebBuild();
    nodeTests(testsIn('e2e'));
  },
  async postgres() {
    const { freePort } = await import('../server/testing/site.js');
    const postgres = startPostgres(await freePort());
    process.once('exit', postgres.remove);
    process.env.TEST_DATABASE_URL = postgres.url;
    nodeTests(testsIn('server'));
    delete process.env.TEST_DATABASE_URL;
  },
  tarball: () => nodeTests(['scripts/checks/tarball.test.mjs']),
  git: () => nodeTests(['scripts/checks/gitUrl.test.mjs']),
  bundles: () =>
    runExpo(['export', '-p', 'ios', '-p', 'android', '--no-bytecode', '--output-dir', 'dist-phone']),
};
const USUAL_SUITES = ['lint', 'api', 'phone', 'browser'];

ensurePackages();
const asked = process.argv.slice(2);
for (const name of asked.length > 0 ? asked : USUAL_SUITES) {
  if (!SUITES[name]) throw new Error(`No suite "${name}". Choose from: ${Object.keys(SUITES).join(', ')}`);
  step(`Tests: ${name}`);
  await SUITES[name]();
}
