import { ensurePackages } from './lib/packages.mjs';
import { ensureWebBuild } from './lib/webBuild.mjs';

ensurePackages();
await ensureWebBuild();
