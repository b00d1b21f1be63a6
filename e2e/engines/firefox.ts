import { type ElementHandle, launch } from 'puppeteer-core';
import { findProgram } from '../../scripts/lib/programs.js';
import type { Launch } from './engine.ts';

/** Puppeteer's profile turns off updates, telemetry and Safe Browsing. These are the services that it leaves on. */
const NO_BACKGROUND_SERVICES = {
  'browser.newtabpage.enabled': false,
  'browser.newtab.preload': false,
  'browser.region.network.url': '',
  'dom.push.connection.enabled': false,
  'extensions.systemAddon.update.enabled': false,
  'media.gmp-manager.updateEnabled': false,
  'network.captive-portal-service.enabled': false,
  'network.connectivity-service.enabled': false,
  'network.dns.disabled': true,
  'network.trr.mode': 5,
  'services.settings.server': 'data:,#remote-settings-dummy/v1',
};

/** Spare processes and frames would cost more processor time than the tour does. */
const FRUGAL = {
  'dom.ipc.processPrelaunch.enabled': false,
  'browser.tabs.remote.separatePrivilegedContentProcess': false,
  'extensions.webextensions.remote': false,
  'layout.frame_rate': 15,
  'ui.prefersReducedMotion': 1,
};

/** The system's own Firefox, over WebDriver BiDi. Playwright drives only its own patched build. */
export const launchFirefox: Launch = async (proxyPort) => {
  const executablePath = findProgram(['firefox-esr', 'firefox']);
  if (!executablePath) throw new Error('Firefox is not on PATH. On Debian, install firefox-esr.');
  const browser = await launch({
    browser: 'firefox',
    executablePath,
    // Without this, a release of Firefox ignores the profile's stand-in for its settings server.
    env: { ...process.env, MOZ_REMOTE_SETTINGS_DEVTOOLS: '1' },
    extraPrefsFirefox: {
      ...NO_BACKGROUND_SERVICES,
      ...FRUGAL,
      'network.proxy.type': 1,
      'network.proxy.http': '127.0.0.1',
      'network.proxy.http_port': proxyPort,
      'network.proxy.ssl': '127.0.0.1',
      'network.proxy.ssl_port': proxyPort,
      'network.proxy.failover_direct': false,
      'network.proxy.allow_bypass': false,
    },
  });
  const page = (await browser.pages())[0]!;
  return {
    goto: async (url) => void (await page.goto(url)),
    reload: async () => void (await page.reload()),
    evaluate: (expression) => page.evaluate(expression),
    click: (selector) => page.click(selector),
    type: (selector, text) => page.type(selector, text),
    chooseFile: async (selector, file) =>
      ((await page.$(selector)) as ElementHandle<HTMLInputElement>).uploadFile(file),
    resize: (size) => page.setViewport(size),
    screenshot: async () => Buffer.from(await page.screenshot()),
    close: () => browser.close(),
  };
};
