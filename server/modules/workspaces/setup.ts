import type { Db } from '../../platform/database/tables';
import { writeMeta } from '../../platform/meta';
import { hashToken, newToken } from '../../platform/secrets';
import { hasWorkspaces } from './queries';

/** While there is no workspace, makes a fresh one-time token for setting one up. Earlier tokens stop working. */
export async function issueSetupToken(db: Db): Promise<string | undefined> {
  if (await hasWorkspaces(db)) return undefined;
  const token = newToken();
  await writeMeta(db, 'setupTokenHash', hashToken(token));
  return token;
}
