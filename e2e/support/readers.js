import assert from 'node:assert/strict';
import { checkScreen, eventually, untilEqual } from './index.js';
import { layoutFaults } from './layoutFaults.js';

// Two ways to use the app. Each has `open`, `press`, `choose` (a radio), `type`, `dismiss` (a sheet) and `look`.

const MOST_KEY_PRESSES = 60;

/** Runs in the page. */
function focusFault() {
  const focused = document.activeElement;
  const { left, top, width, height } = focused.getBoundingClientRect();
  const { outlineStyle, outlineColor } = getComputedStyle(focused);
  const faults = {
    'is lost': focused === document.body,
    'is on a hidden screen': focused.closest('[aria-hidden=true]'),
    'is covered': !focused.contains(document.elementFromPoint(left + width / 2, top + height / 2)),
    'has no ring': !focused.matches('h1') && (outlineStyle === 'none' || outlineColor.endsWith(', 0)')),
  };
  const fault = Object.keys(faults).find((name) => faults[name]);
  return fault && `The focus ${fault}: ${focused.ariaLabel ?? focused.textContent.slice(0, 80)}`;
}

// For a moment after rows move they take no taps, so a hit test misses them as if they were covered.
const checkFocus = (page) => untilEqual(() => page.evaluate(focusFault), undefined);

export const hasFocus = (control) => control.evaluate((element) => element === document.activeElement);

/** Runs in the page. */
function keyTowards(element, byArrows) {
  const focused = document.activeElement;
  if (element === focused) return null;
  if (byArrows && element.closest('[role=radiogroup]').contains(focused)) return 'ArrowDown';
  return focused.compareDocumentPosition(element) & Node.DOCUMENT_POSITION_FOLLOWING ? 'Tab' : 'Shift+Tab';
}

/** Runs in the page. What a save has changed can show before its sheet closes or its button is free again. */
function takesKeys(element) {
  const sheet = [...document.querySelectorAll('[aria-modal=true]')].at(-1);
  return element.ariaBusy !== 'true' && (!sheet || sheet.contains(element));
}

async function moveTo(control, byArrows) {
  const page = control.page();
  await eventually(async () => (await control.isEnabled()) && control.evaluate(takesKeys));
  for (let presses = 0; presses < MOST_KEY_PRESSES; presses++) {
    const key = await control.evaluate(keyTowards, byArrows);
    if (!key) return page.keyboard;
    await page.keyboard.press(key);
    await checkFocus(page);
  }
  assert.fail(`The keyboard does not reach ${control}`);
}

export const byKeyboard = {
  name: 'by keyboard alone',
  open: (app, ...visit) => app.open(...visit),
  async press(control) {
    const keyboard = await moveTo(control);
    await keyboard.press((await control.getAttribute('aria-checked')) ? 'Space' : 'Enter');
  },
  choose: async (control) => (await moveTo(control, true)).press('Space'),
  type: async (control, words) => (await moveTo(control)).type(words),
  dismiss: (page) => page.keyboard.press('Escape'),
  look: checkFocus,
};

export const withLargeText = {
  name: 'at 200% text size',
  async open(app, ...visit) {
    const page = await app.open(...visit);
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    await page.reload();
    return page;
  },
  press: (control) => control.click(),
  choose: (control) => control.click(),
  type: (control, words) => control.fill(words),
  dismiss: (page) => page.getByRole('dialog').getByRole('button').first().click(),
  async look(page, name) {
    await checkScreen(page, `large-text-${name}`);
    await untilEqual(() => page.evaluate(layoutFaults), [], `layout of ${name}`);
  },
};
