import { findOnPath, installFromDebian } from './programs.mjs';
import { runNode } from './run.mjs';

/** Undefined leaves the choice to Playwright, which uses its own download. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH || findOnPath('chromium', 'chromium-browser', 'google-chrome');

export function ensureChromium() {
  if (findChromium() || installFromDebian('chromium', 'fonts-noto-cjk')) return;
  runNode(['node_modules/playwright-core/cli.js', 'install', 'chromium']);
}
