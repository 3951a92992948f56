import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { findOnPath, installFromDebian } from '../../scripts/lib/programs.mjs';
import { freePort } from '../../server/testing/site.js';
import { eventually, PATIENCE_MS } from '../../server/testing/wait.js';

const NOT_READY = ['element click intercepted', 'element not interactable', 'stale element reference'];

export const ensureWebKit = () =>
  Boolean(findOnPath('WebKitWebDriver') && findOnPath('Xvfb')) ||
  installFromDebian('webkit2gtk-driver', 'xvfb');

/** WebKitGTK, Safari's engine, on a virtual screen. Playwright cannot drive it, so this speaks WebDriver. */
export async function launchWebKit() {
  const screen = spawn('Xvfb', ['-displayfd', '1', '-nolisten', 'tcp', '-screen', '0', '1280x1024x24'], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  const [display] = await once(screen.stdout, 'data');
  const port = await freePort();
  // In a group of its own, so that the browser ends with it.
  const driver = spawn('WebKitWebDriver', [`--port=${port}`], {
    env: { ...process.env, DISPLAY: `:${parseInt(display)}`, WEBKIT_DISABLE_COMPOSITING_MODE: '1' },
    stdio: 'ignore',
    detached: true,
  });
  process.once('exit', () => {
    process.kill(-driver.pid);
    screen.kill();
  });

  async function send(method, path, body) {
    const reply = await fetch(`http://127.0.0.1:${port}${path}`, { method, body: JSON.stringify(body) });
    const { value } = await reply.json();
    if (!reply.ok)
      throw Object.assign(new Error(`${path}: ${value.error} ${value.message}`), { code: value.error });
    return value;
  }
  await eventually(() => send('GET', '/status').catch(() => false));
  const { sessionId } = await send('POST', '/session', { capabilities: {} });
  const command = (path, body = {}) => send('POST', `/session/${sessionId}${path}`, body);
  await command('/timeouts', { implicit: PATIENCE_MS });

  async function find(xpath) {
    const found = await command('/element', { using: 'xpath', value: xpath }).catch((error) => {
      throw new Error(`Nothing matches ${xpath}`, { cause: error });
    });
    return `/element/${Object.values(found)[0]}`;
  }

  /** Unlike Playwright, WebDriver does not wait for a control that is disabled, covered or being drawn again. */
  const whenReady = (xpath, action, body) =>
    eventually(async () => {
      try {
        await command(`${await find(`${xpath}[not(@aria-disabled="true")]`)}/${action}`, body);
        return true;
      } catch (error) {
        if (!NOT_READY.includes(error.code)) throw error;
      }
    });

  return {
    goto: (url) => command('/url', { url }),
    evaluate: (work) => command('/execute/sync', { script: `return (${work})()`, args: [] }),
    waitFor: find,
    click: (xpath) => whenReady(xpath, 'click'),
    type: (xpath, text) => whenReady(xpath, 'value', { text }),
    close: () => send('DELETE', `/session/${sessionId}`),
  };
}
