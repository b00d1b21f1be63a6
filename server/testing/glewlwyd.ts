import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { retry } from 'es-toolkit/function';
import { newSigningKey } from '../demo/provider/localProvider';
import { listenOnLoopback } from '../demo/provider/loopback';

const SCHEMA = '/usr/share/dbconfig-common/data/glewlwyd/install/sqlite3';
const PASSWORD = 'password';

export const hasGlewlwyd = existsSync(SCHEMA);

const settingsFor = (url: string, database: string) => `
  port=${new URL(url).port}
  bind_address="127.0.0.1"
  external_url="${url}"
  login_url="login.html"
  api_prefix="api"
  log_mode="console"
  log_level="ERROR"
  cookie_secure=0
  session_key="session"
  admin_scope="g_admin"
  profile_scope="g_profile"
  user_module_path="/usr/lib/glewlwyd/user"
  client_module_path="/usr/lib/glewlwyd/client"
  user_auth_scheme_module_path="/usr/lib/glewlwyd/scheme"
  plugin_module_path="/usr/lib/glewlwyd/plugin"
  hash_algorithm="SHA512"
  database={ type="sqlite3"; path="${database}"; };
`;

const pluginFor = (issuer: string) => ({
  module: 'oidc',
  name: 'oidc',
  display_name: 'OpenID Connect',
  parameters: {
    iss: issuer,
    'jwks-private': JSON.stringify({
      keys: [{ ...newSigningKey().export({ format: 'jwk' }), kid: '1', alg: 'ES256' }],
    }),
    'jwks-show': true,
    'access-token-duration': 3600,
    'refresh-token-duration': 3600,
    'code-duration': 600,
    'auth-type-code-enabled': true,
    'pkce-allowed': true,
    'subject-type': 'public',
    'email-claim': 'mandatory',
    'allowed-scope': ['openid'],
  },
});

/** Debian's glewlwyd on loopback, with a database of its own: a provider that shares no code with openid-client. */
export async function startGlewlwyd(moreSettings = '') {
  const folder = await mkdtemp(join(tmpdir(), 'glewlwyd-'));
  const [database, settings] = [join(folder, 'database'), join(folder, 'settings')];
  new Database(database).exec(`begin; ${await readFile(SCHEMA, 'utf8')}; commit`).close();
  const { url, stop: freePort } = await listenOnLoopback(() => undefined);
  await freePort();
  await writeFile(settings, settingsFor(url, database) + moreSettings);
  const program = spawn('glewlwyd', ['--config-file', settings], { stdio: 'inherit' });
  const issuer = `${url}/api/oidc`;

  async function send(method: string, path: string, body: object, cookie = '') {
    const headers = { cookie, 'content-type': 'application/json' };
    const response = await fetch(`${url}/api${path}`, { method, headers, body: JSON.stringify(body) });
    if (!response.ok) throw new Error(`${path} answered ${response.status}: ${await response.text()}`);
    return response.headers.getSetCookie()[0]?.split(';')[0];
  }
  const logIn = (username: string) => send('POST', '/auth/', { username, password: PASSWORD });
  const admin = await retry(() => logIn('admin'), { retries: 100, delay: 100 });
  await send('POST', '/mod/plugin/', pluginFor(issuer), admin);

  return {
    issuer,
    addUser: (username: string, email: string) =>
      send('POST', '/user/', { username, email, password: PASSWORD, scope: ['openid', 'g_profile'] }, admin),
    addClient: (client: object) =>
      send('POST', '/client/', { confidential: true, authorization_type: ['code'], scope: [], ...client }, admin),

    /** Does what its sign-in page does, and gives the address that the browser is then sent to. */
    async visit(address: string, username: string): Promise<URL> {
      const cookie = (await logIn(username)) ?? '';
      await send('PUT', `/auth/grant/${new URL(address).searchParams.get('client_id')}`, { scope: 'openid' }, cookie);
      const response = await fetch(`${address}&g_continue`, { headers: { cookie }, redirect: 'manual' });
      return new URL(response.headers.get('location') ?? '');
    },

    async stop() {
      program.kill();
      await once(program, 'exit');
      await rm(folder, { recursive: true });
    },
  };
}
