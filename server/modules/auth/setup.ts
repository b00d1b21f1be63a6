import type { SessionGrant } from '@schooldesk/contract/auth/schemas';
import type { Founding } from '@schooldesk/contract/workspaces/inputs';
import { type Change, emit, transact } from '../../platform/change';
import type { Db } from '../../platform/database/tables';
import { type Call, open } from '../../platform/http/routes';
import { newId } from '../../platform/ids';
import { readMeta, writeMeta } from '../../platform/meta';
import { Problem } from '../../platform/problem';
import { hashToken, newToken } from '../../platform/secrets';
import { audit } from '../audit';
import { createUser } from '../users';
import { createWorkspace, hasWorkspaces } from '../workspaces';
import { grantLocalSession, startPasswordSession } from './localSignIn';
import { hashNewPassword } from './passwords';

declare module '../../platform/change' {
  interface Events {
    /** A real school's workspace has been made, with its first admin. */
    'workspace.founded': undefined;
  }
}

const TOKEN_KEY = 'setupTokenHash';

/** While there is no workspace, makes a fresh one-time token for setting one up. Earlier tokens stop working. */
export async function issueSetupToken(db: Db): Promise<string | undefined> {
  if (await hasWorkspaces(db)) return undefined;
  const token = newToken();
  await writeMeta(db, TOKEN_KEY, hashToken(token));
  return token;
}

const alreadySetUp = () => Problem.conflict('already_set_up', 'This server has been set up already. Sign in instead.');

async function requireSetupToken(db: Db, token: string): Promise<void> {
  const expected = await readMeta(db, TOKEN_KEY);
  if (await hasWorkspaces(db)) throw alreadySetUp();
  if (expected === hashToken(token)) return;
  throw new Problem(
    404,
    'link_expired',
    'This link no longer works. Open the one that the server printed when it last started.',
  );
}

/** The workspace is the one that `change` is on. Returns the admin's id. */
export async function createWorkspaceWithAdmin(
  change: Change,
  founding: Founding,
  passwordHash?: string,
): Promise<string> {
  const { displayName, address, timeZone, name, email } = founding;
  await createWorkspace(change, { displayName, address, timeZone });
  const adminId = await createUser(change, { name, email, roles: ['admin'], passwordHash });
  const summary = `Created ${displayName}, with ${name} as its admin`;
  await audit(change, { action: 'workspace.created', recordId: adminId, summary });
  await emit(change, 'workspace.founded', undefined);
  return adminId;
}

async function completeSetup(call: Call<'POST /setup'>): Promise<SessionGrant> {
  const { db, platform, body } = call;
  await requireSetupToken(db, body.token);
  const passwordHash = await hashNewPassword('password', body.password, [body.name, body.email, body.displayName]);
  const workspaceId = newId();
  const tokens = await transact(platform, workspaceId, async (change) => {
    await requireSetupToken(change.db, body.token);
    // Two racing calls hold different workspaces' locks. Only one can delete the token's row, and that one wins.
    const spent = await change.db.deleteFrom('meta').where('key', '=', TOKEN_KEY).returning('key').executeTakeFirst();
    if (!spent) throw alreadySetUp();
    return startPasswordSession(change, call, await createWorkspaceWithAdmin(change, body, passwordHash));
  });
  return grantLocalSession(call, { workspaceId, email: body.email }, tokens);
}

export const setupRoutes = [
  open('POST /setup/check', ({ db, body }) => requireSetupToken(db, body.token)),
  open('POST /setup', completeSetup),
];
