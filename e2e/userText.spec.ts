import { expect, signIn, test, viewports } from './support';
import { clippedContent } from './support/layout.ts';

const MARKUP = '<img src=x onerror=alert(1)><b>{{name}}</b> $t(back) &amp;';
const text = `${MARKUP} ${'W'.repeat(60)}`;

test.use({ viewport: viewports.smallPhone });
test.slow();

test('markup that users type stays text, and their longest words fit a small phone', async ({ page, apiAs }) => {
  const [admin, requester] = [await apiAs('admin'), await apiAs('requester')];
  for (const { user } of [admin, requester]) await admin.patch(`/users/${user.id}`, { name: text });
  const ticket = await requester.post('/tickets', { subject: text, description: text, location: text });
  await admin.patch(`/queues/${ticket.queueId}`, { name: MARKUP });
  await admin.post(`/tickets/${ticket.id}/status-changes`, { field: 'assignee', to: admin.user.id });
  await admin.post(`/tickets/${ticket.id}/messages`, { body: text, internal: true });
  await requester.post(`/tickets/${ticket.id}/messages`, { body: text, internal: false });
  const request = await requester.post('/requests', { type: 'facilities', formData: { location: text, issue: text } });
  const asset = await admin.post('/assets', { tag: MARKUP, name: text, model: text, location: text });
  const person = await admin.post('/people', { kind: 'student', name: text, externalId: MARKUP, location: text });
  await admin.post(`/assets/${asset.id}/assign`, { personId: person.id });
  await admin.post('/alerts', { severity: 'critical', title: text });
  await admin.post('/licenses', { product: text, seatsTotal: 1, seatsUsed: 2, expiresOn: '2020-01-01' });
  const article = await admin.post('/articles', { title: text, bodyMarkdown: text, tags: [], published: true });

  await signIn(page, 'admin');
  for (const path of [
    '/',
    '/tickets?view=all&q=onerror',
    `/tickets/${ticket.id}`,
    `/requests/${request.id}`,
    `/assets/${asset.id}`,
    `/people/${person.id}`,
    `/knowledge/${article.id}`,
    '/knowledge',
    '/notifications',
    '/settings',
    '/operations',
    '/licenses',
    '/administration/queues',
    '/administration/users',
    '/administration/audit',
  ]) {
    await page.goto(path);
    await expect(page.getByText(MARKUP).first(), path).toBeAttached();
    await expect(page.locator('img[src=x], b'), path).toHaveCount(0);
    expect.soft(await clippedContent(page), path).toEqual([]);
  }
});
