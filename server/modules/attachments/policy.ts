import { requireAccess } from '../../platform/actor';
import type { Reading } from '../../platform/change';
import { found, Problem } from '../../platform/problem';
import type { FileRule, FileRules } from './parent';
import { findAttachment } from './queries';

async function findParent(reading: Reading, rule: FileRule, parentId: string) {
  requireAccess(reading.actor, rule.access);
  return rule.find(reading, parentId);
}

/** Guards every read of a file. A hidden file and an absent one give the same answer. */
export async function visibleAttachment(reading: Reading, rules: FileRules, id: string) {
  const attachment = found(await findAttachment(reading.db, reading.actor.workspaceId, id), 'File');
  const parent = found(await findParent(reading, rules[attachment.parentType], attachment.parentId), 'File');
  if (attachment.internal && !parent.seesInternal) throw Problem.notFound('File');
  return { attachment, parent };
}
