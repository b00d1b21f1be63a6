import { button, expectSignedIn, field, goodPassword } from './auth-page.ts';
import { expect, test } from './support';
import { ticketOn } from './ticket-page.ts';

test.use({ serverKind: 'empty' });

const DEVICES = 'Asset Tag;Name;Location\n000417;Ceiling projector;Room 12\n000418;Label printer;Front office';

test('from an empty server to an invited technician resolving a ticket on an imported asset', async ({
  page: admin,
  openPage,
  server,
}) => {
  test.slow();
  const administer = async (screen: string) => {
    await admin.getByRole('navigation', { name: 'Main menu' }).getByText('Administration').click();
    await admin.getByTestId(`menu-${screen}`).click();
  };

  await admin.goto(await server.setupLink());
  await field(admin, 'School or district name').fill('Maple Street School');
  await field(admin, 'Workspace address').fill('maple.example');
  await field(admin, 'Your name').fill('Ada Byrne');
  await field(admin, 'Email').fill('ada@maple.example');
  await field(admin, 'Password').fill(goodPassword);
  await field(admin, 'Password').press('Enter');

  await administer('Import');
  const chooser = admin.waitForEvent('filechooser');
  await button(admin, 'Choose a file').click();
  await (await chooser).setFiles({ name: 'devices.csv', mimeType: 'text/csv', buffer: Buffer.from(DEVICES) });
  await button(admin, 'Import 2 rows').click();
  await expect(admin.getByText('Imported: 2 added, 0 changed.')).toBeVisible();

  await administer('Users');
  await button(admin, 'Invite').click();
  await field(admin, 'Name').fill('Theo Marsh');
  await field(admin, 'Email').fill('theo@maple.example');
  for (const [list, option] of [
    [/^Roles/, /^Technician/],
    [/^Queues/, /^IT Support/],
  ]) {
    await admin.getByRole('dialog').getByRole('button', { name: list }).click();
    await admin.getByRole('option', { name: option }).click();
    await admin.keyboard.press('Escape');
  }
  await admin.getByRole('dialog').getByRole('button', { name: 'Invite', exact: true }).click();
  const invitation = await admin.getByTestId('account-link').innerText();
  await button(admin, 'Done').click();

  const technician = await openPage();
  await technician.goto(invitation);
  await field(technician, 'New password').fill(goodPassword);
  await button(technician, 'Save and sign in').click();
  await expectSignedIn(technician);
  await technician.getByRole('navigation', { name: 'Main menu' }).getByText('Lookup').click();
  await technician.getByRole('searchbox', { name: 'Search assets and people' }).fill('417');
  await technician.keyboard.press('Enter');
  await button(technician, 'New ticket for this').click();
  const assetField = technician.getByRole('button', { name: /^Asset.*000417/ });
  await expect(assetField).toBeVisible();
  await field(technician, 'Subject').fill('No picture');
  await button(technician, 'Create ticket').click();

  const ticket = ticketOn(technician);
  await expect(technician.getByTestId('ticket-number')).toHaveText(/#\d+/);
  await ticket.reply('The lamp is replaced.');
  await expect(ticket.status).toContainText('Open');
  const resolved = technician.waitForResponse(/status-changes/);
  await ticket.pick('Status', 'Resolved');
  await resolved;

  await admin.getByRole('navigation', { name: 'Main menu' }).getByText('Lookup').click();
  await admin.getByRole('button', { name: /000417/ }).click();
  await expect(admin.getByRole('button', { name: /No picture/ })).toContainText('Resolved');
});
