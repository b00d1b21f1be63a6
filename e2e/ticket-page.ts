import type { Locator, Page } from '@playwright/test';
import type { Api } from './support/api.ts';

export const report = (requester: Api, subject = 'Projector dead Rm 12') =>
  requester.post('/tickets', { subject, description: 'No picture since first period.', kind: 'it' });

/** Works an open ticket as a user would. With several on screen, give the pane. */
export function ticketOn(scope: Page | Locator) {
  const page = 'page' in scope ? scope.page() : scope;
  const composer = scope.getByTestId('composer');
  const send = scope.getByTestId('send');
  const choose = (option: string) =>
    page.getByRole('option', { name: new RegExp(`^${option}(,| \\(me\\)|$)`) }).click();
  const tab = (name: string) => scope.getByRole('tab', { name }).click();

  async function write(mode: 'Reply' | 'Internal note', text: string) {
    await composer.waitFor();
    const radio = scope.getByRole('radio', { name: mode });
    // Someone who only asked has no modes to choose from.
    if (mode !== 'Reply' || (await radio.isVisible())) await radio.click();
    await composer.fill(text);
  }

  return {
    composer,
    send,
    status: scope.getByTestId('ticket-status'),
    tab,
    write,
    async reply(text: string) {
      await write('Reply', text);
      await send.click();
    },
    async note(text: string) {
      await write('Internal note', text);
      await send.click();
    },
    async sendAnd(option: string) {
      await scope.getByRole('button', { name: 'More ways to send' }).click();
      await choose(option);
    },
    async pick(field: 'Status' | 'Priority' | 'Assignee', option: string) {
      await scope.getByTestId(`ticket-${field.toLowerCase()}`).click();
      await choose(option);
    },
    async menu(action: string) {
      await scope.getByTestId('ticket-menu').click();
      await page.getByRole('menuitem', { name: action }).click();
    },
    async logTime(minutes: number) {
      await this.menu('Log time');
      await page.getByRole('textbox', { name: 'Minutes' }).fill(String(minutes));
      await page.getByRole('button', { name: 'Save', exact: true }).click();
    },
  };
}
