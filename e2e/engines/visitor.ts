import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect } from '@playwright/test';
import type { Launch } from './engine.ts';

const TARGET = '[data-target]';

/** Runs in the page. Marks what is shown and enabled under that test ID, label or button text. */
function mark(name: string) {
  document.querySelector('[data-target]')?.removeAttribute('data-target');
  const found = [...document.querySelectorAll<HTMLElement>('[data-testid], [aria-label], [role=button]')].findLast(
    (element) =>
      [element.dataset.testid, element.getAttribute('aria-label'), element.textContent].includes(name) &&
      element.checkVisibility({ visibilityProperty: true }) &&
      !element.matches('[aria-disabled=true], [aria-busy=true]'),
  );
  found?.setAttribute('data-target', '');
  return Boolean(found);
}

/** Runs in the page. No driver can work the system's file dialog, so it stays shut and its input gets the file. */
function holdFileDialog() {
  HTMLInputElement.prototype.dispatchEvent = function (event) {
    return event.type === 'click' || EventTarget.prototype.dispatchEvent.call(this, event);
  };
}

/** Refuses whatever a browser sends beyond this machine, and lists it. */
async function startDeadEnd() {
  const refused: string[] = [];
  const proxy = createServer();
  for (const event of ['request', 'connect'])
    proxy.on(event, ({ url, socket }) => {
      refused.push(url);
      socket.destroy();
    });
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');
  return { refused, port: (proxy.address() as AddressInfo).port };
}

/** Someone at a browser, who waits for things to appear. */
export async function visitorIn(launch: Launch) {
  const { refused, port } = await startDeadEnd();
  const engine = await launch(port);
  const run = <Args extends unknown[]>(script: (...args: Args) => unknown, ...args: Args) =>
    engine.evaluate(`(${script})(...${JSON.stringify(args)})`);
  const soon = (read: () => Promise<unknown>, message?: string) => expect.poll(read, { message, intervals: [100] });
  const find = (name: string) => soon(() => run(mark, name), `"${name}" is shown`).toBe(true);

  async function press(name: string) {
    await find(name);
    await engine.click(TARGET);
  }

  return {
    engine,
    refused,
    run,
    soon,
    find,
    press,
    async type(name: string, text: string) {
      await find(name);
      await engine.type(TARGET, text);
    },
    async choose(button: string, file: string) {
      await run(holdFileDialog);
      await press(button);
      await engine.chooseFile('input[type=file]', file);
    },
    /** Reads a property of an element, such as a field's value. */
    async read(name: string, property: string) {
      await find(name);
      return engine.evaluate(`document.querySelector('${TARGET}').${property}`);
    },
    sees: (text: string) => soon(() => engine.evaluate('document.body.innerText')).toContain(text),
  };
}
