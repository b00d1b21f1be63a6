import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { expect } from '@playwright/test';
import { findProgram } from '../../scripts/lib/programs.js';
import type { Launch } from './engine.ts';

/** The driver cannot choose its own port. */
async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** WebKitGTK has no headless mode, so it gets a display of its own. */
async function startDriver() {
  if (!findProgram(['WebKitWebDriver']) || !findProgram(['Xvfb']))
    throw new Error('WebKitWebDriver or Xvfb is not on PATH. On Debian, install webkit2gtk-driver and xvfb.');
  const screen = ['-displayfd', '1', '-screen', '0', '1600x1200x24', '-nolisten', 'tcp'];
  const display = spawn('Xvfb', screen, { stdio: ['ignore', 'pipe', 'ignore'] });
  const [number] = await once(display.stdout, 'data');
  const port = await freePort();
  const driver = spawn('WebKitWebDriver', [`--port=${port}`, '--host=127.0.0.1'], {
    stdio: 'ignore',
    // Without a graphics card, compositing costs more than all the rest.
    env: { ...process.env, DISPLAY: `:${String(number).trim()}`, WEBKIT_DISABLE_COMPOSITING_MODE: '1' },
  });

  async function send(method: string, path: string, body?: object) {
    const request = { method, body: JSON.stringify(body), signal: AbortSignal.timeout(30_000) };
    const response = await fetch(`http://127.0.0.1:${port}${path}`, request);
    const { value } = await response.json();
    if (!response.ok) throw new Error(`WebKit answered ${method} ${path} with ${value.error}: ${value.message}`);
    return value;
  }
  return { send, stop: () => [driver, display].forEach((child) => child.kill()) };
}

/** Safari's engine as Debian builds it. Playwright drives only its own patched build, so this speaks WebDriver. */
export const launchWebKit: Launch = async (proxyPort) => {
  const { send, stop } = await startDriver();
  const address = `127.0.0.1:${proxyPort}`;
  const proxy = { proxyType: 'manual', httpProxy: address, sslProxy: address, noProxy: ['127.0.0.1'] };
  const { sessionId } = await expect(() => send('GET', '/status'))
    .toPass({ timeout: 15_000 })
    .then(() => send('POST', '/session', { capabilities: { alwaysMatch: { proxy } } }))
    .catch((error) => {
      stop();
      throw error;
    });

  const session = `/session/${sessionId}`;
  const post = (path: string, body = {}) => send('POST', session + path, body);
  const evaluate = (expression: string) => post('/execute/sync', { script: `return ${expression}`, args: [] });
  async function act(selector: string, action: string, body?: object) {
    const [id] = Object.values(await post('/element', { using: 'css selector', value: selector }));
    await post(`/element/${id}/${action}`, body);
  }
  const type = (selector: string, text: string) => act(selector, 'value', { text });

  return {
    goto: (url) => post('/url', { url }),
    reload: () => post('/refresh'),
    evaluate,
    click: (selector) => act(selector, 'click'),
    type,
    chooseFile: type,
    async resize({ width, height }) {
      const toolbar = await evaluate('outerHeight - innerHeight');
      await post('/window/rect', { width, height: height + toolbar });
    },
    screenshot: async () => Buffer.from(await send('GET', `${session}/screenshot`), 'base64'),
    close: () => send('DELETE', session).finally(stop),
  };
};
