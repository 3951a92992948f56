import { chromium } from 'playwright-core';
import { findChromium } from '../../scripts/lib/chromium.mjs';

export const launchBrowser = () =>
  chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic'],
    // Chromium saves a download under its Japanese name only in a UTF-8 locale.
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
  });
