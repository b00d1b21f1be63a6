import { execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { chmod, chown, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { retry } from 'es-toolkit/function';
import { ImapFlow } from 'imapflow';
import { listenOnLoopback } from '../demo/provider/loopback';

const PROGRAM = '/usr/sbin/dovecot';
const PASSWORD = 'mailbox-password';

export const hasDovecot = existsSync(PROGRAM);

/** Dovecot will not read mail as root. */
function chooseOwner() {
  const id = (flag: string) =>
    execFileSync('id', [flag, ...(process.getuid?.() === 0 ? ['nobody'] : [])])
      .toString()
      .trim();
  return { user: id('-un'), group: id('-gn'), uid: Number(id('-u')), gid: Number(id('-g')) };
}

const settingsFor = (folder: string, port: number, { user, group }: ReturnType<typeof chooseOwner>) => `
protocols = imap
listen = 127.0.0.1
ssl = no
base_dir = ${folder}/base
state_dir = ${folder}/base
log_path = ${folder}/log
default_internal_user = ${user}
default_internal_group = ${group}
default_login_user = ${user}
first_valid_uid = 1
mail_location = maildir:~/mail
mail_fsync = never
disable_plaintext_auth = no
auth_mechanisms = plain xoauth2
auth_failure_delay = 0
passdb {
  driver = oauth2
  mechanisms = xoauth2
  args = ${folder}/oauth
}
passdb {
  driver = static
  mechanisms = plain
  args = password=${PASSWORD}
}
userdb {
  driver = static
  args = uid=${user} gid=${group} home=${folder}/homes/%n allow_all_users=yes
}
service imap-login {
  chroot =
  inet_listener imap {
    port = ${port}
  }
}
service anvil {
  chroot =
  unix_listener anvil-auth-penalty {
    mode = 0
  }
}
`;

/**
 * Debian's Dovecot on loopback. Any user signs in with the one password, or by XOAUTH2 with a token that
 * `introspectionUrl` vouches for.
 */
export async function startDovecot({ introspectionUrl = 'http://127.0.0.1:9' } = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'dovecot-'));
  const { url, stop: freePort } = await listenOnLoopback(() => Promise.resolve());
  await freePort();
  const port = Number(new URL(url).port);
  const owner = chooseOwner();
  await writeFile(join(folder, 'settings'), settingsFor(folder, port, owner));
  const oauth = [`introspection_url = ${introspectionUrl}`, 'introspection_mode = post', 'username_attribute = email'];
  await writeFile(join(folder, 'oauth'), `${oauth.join('\n')}\n`);
  await chown(folder, owner.uid, owner.gid);
  const program = spawn(PROGRAM, ['-F', '-c', join(folder, 'settings')], {
    uid: owner.uid,
    gid: owner.gid,
    stdio: 'inherit',
  });

  /** A connection as someone who uses the mailbox by hand. */
  async function connect(user: string): Promise<ImapFlow> {
    const client = new ImapFlow({
      host: '127.0.0.1',
      port,
      secure: false,
      auth: { user, pass: PASSWORD },
      logger: false,
    });
    await client.on('error', () => undefined).connect();
    return client;
  }
  (await retry(() => connect('first'), { retries: 100, delay: 50 })).close();

  return {
    connect,
    /** The `imap` of the desk's mail settings. */
    settingsOf: (user: string) => ({ host: '127.0.0.1', port, security: 'none', user, password: PASSWORD }) as const,

    /** Leaves only the user's mails that match readable to the server. */
    async damageAllBut(user: string, sound: RegExp) {
      const entries = await readdir(join(folder, 'homes', user), { recursive: true });
      for (const entry of entries.filter((path) => /\/(new|cur)\//.test(path))) {
        const file = join(folder, 'homes', user, entry);
        await chmod(file, 0o600);
        if (!sound.test(await readFile(file, 'utf8'))) await chmod(file, 0);
      }
    },

    /** Gives the inbox a new UIDVALIDITY, as a repair or a move to another server does. */
    renumber: (user: string, uidValidity: number) =>
      promisify(execFile)(
        'doveadm',
        [
          '-c',
          join(folder, 'settings'),
          'mailbox',
          'update',
          '-u',
          user,
          '--uid-validity',
          String(uidValidity),
          'INBOX',
        ],
        { uid: owner.uid, gid: owner.gid },
      ),

    async stop() {
      program.kill();
      await once(program, 'exit');
      await rm(folder, { recursive: true, force: true, maxRetries: 5 });
    },
  };
}
