import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A reply code to refuse with, or what to do instead of answering. */
type Fault = number | 'stall' | 'drop';
type Faults = Partial<Record<'auth' | 'from' | 'to' | 'data', (address: string) => Fault | undefined>>;

/** A mail server on loopback. A fault at `data` comes after it has kept the mail. */
export async function startSmtp(onMail?: (raw: Buffer, to: string) => unknown) {
  const received = [];
  const signIns = [];
  const faults: Faults = {};

  function answer(step: keyof Faults, address: string, session, done, result?) {
    const fault = faults[step]?.(address);
    if (fault === 'drop') [...server.connections].find(({ id }) => id === session.id).close();
    else if (typeof fault === 'number') done(Object.assign(new Error(`No thanks at ${step}`), { responseCode: fault }));
    else if (!fault) done(null, result);
  }

  const server = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    authMethods: ['PLAIN', 'XOAUTH2'],
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username, password, accessToken }, session, done) {
      signIns.push([username, password ?? accessToken]);
      answer('auth', username, session, done, { user: username });
    },
    onMailFrom: ({ address }, session, done) => answer('from', address, session, done),
    onRcptTo: ({ address }, session, done) => answer('to', address, session, done),
    async onData(stream, session, done) {
      const raw = Buffer.concat(await stream.toArray());
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      received.push({ ...(await simpleParser(raw)), raw: raw.toString(), recipients });
      await onMail?.(raw, recipients[0]);
      answer('data', recipients[0], session, done);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    received,
    signIns,
    faults,
    settings: { host: '127.0.0.1', port: listener.address().port, security: 'none' },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
