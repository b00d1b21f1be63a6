import type { Page } from '@playwright/test';
import { button, expectSignedIn, field, goodPassword } from './auth-page.ts';
import { expect, expectAccessible, test, viewports } from './support';

test.use({ serverKind: 'empty' });

const TECHNICIANS = { North: 'Nell', South: 'Sami', West: 'Wren' };
const STAFF = 'Name,Email,Kind,School\nTess Marsh,tess@maple.example,Staff,South';

async function choose(page: Page, list: string, option: string) {
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${list}`) })
    .click();
  await page.getByRole('option', { name: new RegExp(`^${option}`) }).click();
}

/** Gives the invitation's link. */
async function invite(admin: Page, name: string, choices: Record<string, string> = {}) {
  await button(admin, 'Invite').click();
  await field(admin, 'Name').fill(name);
  await field(admin, 'Email').fill(`${name.toLowerCase()}@maple.example`);
  for (const [list, option] of Object.entries(choices)) {
    await choose(admin, list, option);
    await admin.keyboard.press('Escape');
  }
  await admin.getByRole('dialog').getByRole('button', { name: 'Invite', exact: true }).click();
  const link = await admin.getByTestId('account-link').innerText();
  await button(admin, 'Done').click();
  return link;
}

async function accept(page: Page, link: string) {
  await page.goto(link);
  await field(page, 'New password').fill(goodPassword);
  await button(page, 'Save and sign in').click();
  await expectSignedIn(page);
  return page;
}

test("by the checklist an admin sets up three schools, and a teacher's one line reaches her technician", async ({
  page: admin,
  openPage,
  server,
}) => {
  test.slow();
  await admin.goto(await server.setupLink());
  await field(admin, 'School or district name').fill('Maple District');
  await field(admin, 'Workspace address').fill('maple.example');
  await field(admin, 'Your name').fill('Ada Byrne');
  await field(admin, 'Email').fill('ada@maple.example');
  await field(admin, 'Password').fill(goodPassword);
  await field(admin, 'Password').press('Enter');

  const checklist = admin.getByTestId('setup-checklist');
  async function step(number: number, title: string, work: () => Promise<void>) {
    await expect(checklist).toContainText(`${number - 1} of 6 done`);
    await checklist.getByText(title).click();
    await work();
    await admin.goBack();
  }
  const links: Record<string, string> = {};

  await step(1, 'Add your schools', async () => {
    await field(admin, 'New school').click();
    await admin.keyboard.type('North\nSouth\nWest\n');
    await expect(button(admin, 'West')).toBeVisible();
  });
  await step(2, 'Import staff and students', async () => {
    const chooser = admin.waitForEvent('filechooser');
    await button(admin, 'Choose a file').click();
    await (await chooser).setFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer: Buffer.from(STAFF) });
    await button(admin, 'Import 1 row').click();
    await expect(admin.getByText('Imported: 1 added')).toBeVisible();
  });
  await step(3, 'Put staff in queues', async () => {
    for (const name of Object.values(TECHNICIANS))
      links[name] = await invite(admin, name, { Roles: 'Technician', Queues: 'IT Support' });
    links.Tess = await invite(admin, 'Tess');
  });
  await step(4, 'Route tickets', async () => {
    for (const [school, name] of Object.entries(TECHNICIANS)) {
      await button(admin, 'Add rule').first().click();
      await choose(admin, 'School', school);
      await choose(admin, 'Kind', 'IT');
      await choose(admin, 'Queue', 'IT Support');
      await choose(admin, 'Assignee', name);
      await button(admin, 'Save').click();
      await expect(admin.getByTestId('rule').last()).toContainText(name);
    }
  });
  await expect(checklist).toContainText('4 of 6 done');
  await expectAccessible(admin);
  await checklist.getByText('Make a backup').click();
  await expect(admin.getByRole('dialog')).toContainText('schooldesk backup');
  await admin.keyboard.press('Escape');
  await button(admin, 'Dismiss').click();
  await admin.getByTestId('confirm').getByRole('button', { name: 'Dismiss' }).click();
  await expect(checklist).toBeHidden();

  const teacher = await accept(await openPage({ viewport: viewports.phone }), links.Tess);
  await button(teacher, 'Report a problem').click();
  await teacher.getByLabel('What is wrong?').fill('The projector is dark');
  await expect(teacher.getByRole('button', { name: /^School.*South/ })).toBeVisible();
  await button(teacher, 'Send report').click();
  await expect(teacher.getByTestId('ticket-number')).toHaveText(/#\d+/);

  const technician = await accept(await openPage(), links.Sami);
  await technician.getByTestId('widget-up-next').getByText('The projector is dark').click();
  await expect(technician.getByText('Sent to IT Support by rule 2 (South, IT) · Assigned to Sami')).toBeVisible();
});
