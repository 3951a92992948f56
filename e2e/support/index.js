import assert from 'node:assert/strict';
import { after, afterEach, beforeEach } from 'node:test';
import { fileURLToPath } from 'node:url';
import axe from 'axe-core';
import catalogue from '../../locales/ja/index.js';
import { startTestServer } from '../../server/testing/index.js';
import { clearOfMidnight, eventually, PATIENCE_MS, untilEqual } from '../../server/testing/wait.js';
import { launchBrowser } from './browser.js';
import { untilCaughtUp, watchTraffic } from './traffic.js';

export { eventually, untilCaughtUp, untilEqual };

const SCREENSHOTS = fileURLToPath(new URL('../screenshots', import.meta.url));
// Chromium logs every refused or offline request; those are the server's answers, not faults in the app.
const NETWORK_NOISE = /Failed to load resource|WebSocket connection to/;
// What i18next leaves behind when a key, or a value that its sentence needs, is missing.
const UNWORDED = new RegExp(`(?<![\\w@./-])(${Object.keys(catalogue).join('|')})\\.\\w[\\w.]*|{{.*?}}`, 'g');

export const control = (scope, role, name) =>
  scope.getByRole(role, { name, exact: typeof name === 'string' });
export const tab = (page, name, selected) => page.getByRole('tab', { name, selected });
export const checkbox = (scope, name) => scope.getByRole('checkbox', { name });
export const radio = (scope, name) => scope.getByRole('radio', { name });
export const field = (scope, label) =>
  scope.getByLabel(label, { exact: typeof label === 'string' }).filter({ visible: true });
/** Screens lower in the stack stay in the page, hidden. */
export const text = (scope, words) => scope.getByText(words).filter({ visible: true }).first();

/** A button ignores a click while its last one is being answered, so `click` waits that out. */
export function button(scope, name) {
  const found = control(scope, 'button', name);
  const idle = found.and(found.page().locator(':not([aria-busy=true])'));
  return Object.assign(found, { click: (options) => idle.click(options) });
}

async function accessFindings(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ iframes: false, resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)} ${nodes[0].failureSummary}`);
}

const markupOf = (page) =>
  page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    return document.body.innerHTML;
  });

/** The check takes a while, so what it finds while the page changes, as when a toast fades, is checked again. */
const findingsAtRest = (page) =>
  eventually(async () => {
    const before = await markupOf(page);
    const findings = await accessFindings(page);
    return (findings.length === 0 || before === (await markupOf(page))) && findings;
  });

/** Each text, label and placeholder in the page, one to a line. */
const wordsOn = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('title, body :not(script, style)')]
      .flatMap((element) => [
        element.ariaLabel,
        element.placeholder,
        ...[...element.childNodes].map((node) => node.nodeValue),
      ])
      .join('\n'),
  );

async function photograph(page, name) {
  const original = page.viewportSize();
  for (const [width, colorScheme] of [
    [390, 'light'],
    [390, 'dark'],
    [1280, 'dark'],
    [1280, 'light'],
  ]) {
    await page.setViewportSize({ width, height: original.height });
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(250);
    await page.screenshot({ path: `${SCREENSHOTS}/${name}-${width}-${colorScheme}.png` });
  }
  await page.setViewportSize(original);
  await page.emulateMedia({ colorScheme: page.colorScheme });
}

/**
 * Fails on a serious accessibility finding or a raw catalogue key.
 * With SCREENSHOTS=1 it also saves the screen in both widths and themes.
 */
export async function checkScreen(page, name) {
  if (process.env.SCREENSHOTS) await photograph(page, name);
  assert.deepEqual(await findingsAtRest(page), [], `accessibility of ${name}`);
  const unworded = (await wordsOn(page)).match(UNWORDED);
  assert.equal(unworded, null, `${name} shows ${unworded}`);
}

/** Call at a test file's top: the test server, with `open`. Any console error fails the test that caused it. */
export async function startApp(settings) {
  const [server, browser] = await Promise.all([startTestServer(settings), launchBrowser()]);
  const consoleErrors = [];
  beforeEach(clearOfMidnight);
  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    assert.deepEqual(consoleErrors.splice(0), []);
  });
  after(async () => {
    await browser.close();
    await server.close();
  });

  /** A fresh browser, signed in as `person` unless null. A path that starts with `C` is in their community. */
  async function open(
    person,
    path = '/',
    { width = 390, locale = 'ja-JP', colorScheme = 'light', ...options } = {},
  ) {
    const localStorage = person ? [{ name: 'ccn.token', value: person.token }] : [];
    const context = await browser.newContext({
      viewport: { width, height: 844 },
      locale,
      colorScheme,
      storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
      ...options,
    });
    context.setDefaultTimeout(PATIENCE_MS);
    context.on('page', watchTraffic);
    context.on('weberror', (failure) => consoleErrors.push(failure.error().stack));
    context.on('request', (request) => {
      const { hostname } = new URL(request.url());
      if (hostname && hostname !== '127.0.0.1')
        consoleErrors.push(`The app asked ${hostname} for something.`);
    });
    context.on('console', (message) => {
      if (message.type() === 'error' && !NETWORK_NOISE.test(message.text()))
        consoleErrors.push(message.text());
    });
    const page = Object.assign(await context.newPage(), { colorScheme });
    await page.goto(new URL(path.replace(/^C/, `/c/${person?.communityId}`), server.url).href);
    return page;
  }

  return { ...server, open, consoleErrors };
}
