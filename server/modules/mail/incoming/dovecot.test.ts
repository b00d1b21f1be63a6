import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { listenOnLoopback } from '../../../demo/provider/loopback';
import { startTestServer } from '../../../testing';
import { hasDovecot, startDovecot } from '../../../testing/dovecot';
import { DESK, filePart, multipart, rawMail, textPart } from '../../../testing/mails';
import { readAccount } from '../account';
import { connectImap, openInbox } from './connection';
import { fetchUnread } from './fetching';
import { readPosition } from './position';
import { tryFetching } from './trial';
import { watchMailboxes } from './watching';

const smtp = { host: '127.0.0.1', port: 9, security: 'none' };
const soon = (check) => vi.waitFor(check, { timeout: 20_000, interval: 50 });

describe.skipIf(!hasDovecot)('with Dovecot', () => {
  let desk, dovecot, provider, servers;
  const stopping = new AbortController();

  /** Gives a token to the right secret, and vouches for it to Dovecot. */
  async function answerAsProvider(request, response) {
    const form = new URLSearchParams(await text(request));
    const answers = {
      '/token': form.get('client_secret') === 'right' ? { access_token: 'good' } : { error: 'invalid_client' },
      '/check': form.get('token') === 'good' ? { email: 'oauth' } : {},
    };
    response.setHeader('content-type', 'application/json').end(JSON.stringify(answers[request.url]));
  }

  beforeAll(async () => {
    provider = await listenOnLoopback(answerAsProvider);
    dovecot = await startDovecot({ introspectionUrl: `${provider.url}/check` });
    desk = await startTestServer({ publicUrl: 'https://desk.example' });
    servers = [1, 2].map(() => watchMailboxes(desk.platform, { signal: stopping.signal, log: console }));
  });
  afterAll(async () => {
    stopping.abort();
    await Promise.all(servers);
    await Promise.all([desk.close(), dovecot.stop(), provider.stop()]);
  });

  const save = (imap, more) => desk.as('admin').put('/mail-settings', { address: DESK, smtp, imap, ...more });
  const subjects = async () =>
    (await desk.as('admin').get('/tickets?sort=oldest')).body.items.map(({ subject }) => subject);
  const mail = (Subject, more) => rawMail('Hello', { Subject, ...more });

  test('two servers take each new mail once, through renumbering and reading by hand', async () => {
    let hand = await dovecot.connect('help');
    await hand.append('INBOX', mail('Old'));
    await save(dovecot.settingsOf('help'));
    const twin = mail('Twin', { 'Message-ID': undefined });
    const large = multipart('mixed', textPart('Scan'), filePart('scan.txt', 'text/plain', 'x'.repeat(1_500_000)));
    for (const raw of [mail('Read'), twin, twin, rawMail(large, { Subject: 'Large' })])
      await hand.append('INBOX', raw, ['\\Seen']);
    const taken = ['Read', 'Twin', 'Twin', 'Large'];
    await soon(async () => expect(await subjects()).toEqual(taken));
    const [{ id }] = (await desk.as('admin').get('/tickets')).body.items;
    expect((await desk.as('admin').get(`/tickets/${id}`)).body.attachments).toMatchObject([{ sizeBytes: 1_500_000 }]);

    await hand.mailboxCreate('Aside');
    await hand.mailboxOpen('INBOX');
    await hand.messageMove('2:3', 'Aside');
    await hand.mailboxOpen('Aside');
    await hand.messageMove('1:*', 'INBOX');
    await hand.append('INBOX', mail('After moving'));
    await soon(async () => expect(await subjects()).toEqual([...taken, 'After moving']));

    hand.close();
    await dovecot.renumber('help', 12_345);
    hand = await dovecot.connect('help');
    await hand.append('INBOX', mail('After renumbering'));
    await soon(async () => expect(await subjects()).toEqual([...taken, 'After moving', 'After renumbering']));
    expect(await hand.status('INBOX', { messages: true, unseen: true, uidValidity: true })).toMatchObject({
      messages: 7,
      unseen: 3,
      uidValidity: 12_345n,
    });
    hand.close();
  });

  test('a refused OAuth secret is named, and mail that came meanwhile is taken once it is right', async () => {
    const oauth = (clientSecret) => ({ oauth: { tokenUrl: `${provider.url}/token`, clientId: 'desk', clientSecret } });
    const fetching = async () => (await desk.as('admin').get('/mail-status')).body.fetching;
    await save(dovecot.settingsOf('oauth'), oauth('wrong'));
    await soon(async () => expect((await fetching()).failure).toContain('invalid_client'));
    const hand = await dovecot.connect('oauth');
    await hand.append('INBOX', mail('Meanwhile'));
    hand.close();
    await save(dovecot.settingsOf('oauth'), oauth('right'));
    await soon(async () =>
      expect([await subjects(), await fetching()]).toMatchObject([
        expect.arrayContaining(['Meanwhile']),
        { failure: null },
      ]),
    );
  });

  test('the test of the settings names the step that fails', async () => {
    const hand = await dovecot.connect('trial');
    await hand.append('INBOX', mail('Test', { 'Message-ID': '<sent-token@demo.example>' }));
    hand.close();
    async function stepsWith(imap) {
      await save({ ...dovecot.settingsOf('trial'), ...imap }, { enabled: false });
      const checks = await tryFetching(
        desk.platform,
        await readAccount(desk.platform.db, desk.workspaceId),
        'sent-token',
      );
      return checks.map(({ name, outcome }) => `${name} ${outcome}`);
    }
    expect(await stepsWith({})).toEqual(['imapConnect passed', 'imapSignIn passed', 'fetch passed']);
    expect(await stepsWith({ password: 'wrong' })).toEqual(['imapConnect passed', 'imapSignIn failed']);
    // This Dovecot offers no STARTTLS, so the password must not be sent.
    expect(await stepsWith({ security: 'starttls' })).toEqual(['imapConnect failed']);
    await save({ ...dovecot.settingsOf('trial'), security: 'tls' }, { enabled: false });
    expect(await tryFetching(desk.platform, await readAccount(desk.platform.db, desk.workspaceId))).toMatchObject([
      { detail: 'TLS failed (wrong version number). Check that the security suits the port.' },
    ]);
  });

  test('a mail on which the server hangs up is held and blocks no other, while an outage holds none', async () => {
    const { platform, workspaceId } = desk;
    await save(dovecot.settingsOf('damaged'));
    stopping.abort();
    await Promise.all(servers);
    const hand = await dovecot.connect('damaged');
    for (const subject of ['Before', 'Damaged', 'Behind']) await hand.append('INBOX', mail(subject));
    hand.close();
    async function heldAfterTries() {
      const [account, { signal }] = [await readAccount(platform.db, workspaceId), new AbortController()];
      for (let tries = 0; tries < 5; tries++) {
        const client = await connectImap(platform, account, signal);
        await openInbox(client);
        const position = await readPosition(platform.db, workspaceId);
        await fetchUnread({ platform, account, client, signal }, position).catch(() => undefined);
        client.close();
      }
      return (await desk.as('admin').get('/held-mail')).body.items.map(({ reason }) => reason);
    }
    await dovecot.damageAllBut('damaged', /nothing/);
    expect(await heldAfterTries()).toEqual([]);
    await dovecot.damageAllBut('damaged', /Before|Behind/);
    expect(await heldAfterTries()).toEqual(['unreadable']);
    expect((await subjects()).slice(-2)).toEqual(['Before', 'Behind']);
  });
});
