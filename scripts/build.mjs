import { ensurePackages } from './lib/packages.mjs';
import { ensureWebBuild } from './lib/webBuild.mjs';

ensurePackages();
await ensureWebBuild();
// This needs the packages that were just installed.
const { ensureBlankDatabase } = await import('../server/platform/database/embedded/blank.js');
await ensureBlankDatabase();
