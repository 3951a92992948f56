import { chromium } from 'playwright-core';
import { findChromium } from '../../scripts/lib/chromium.mjs';

// Each window would load the address bar's own pages, which costs about a second of CPU.
const ADDRESS_BAR = ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'PreloadTopChromeWebUI', 'InitialWebUI'];
// Chromium heeds only the last `--disable-features`, so those that Playwright turns off are repeated.
const UNFIT_FOR_TESTS = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

export const launchBrowser = () =>
  chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', `--disable-features=${[...ADDRESS_BAR, ...UNFIT_FOR_TESTS]}`],
    // Chromium saves a download under its Japanese name only in a UTF-8 locale.
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
  });
