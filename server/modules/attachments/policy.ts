import type { Attachment, AttachmentParentType } from '@schooldesk/contract/attachments/schemas';
import { requireAccess } from '../../platform/actor';
import type { Reading } from '../../platform/change';
import { found, Problem } from '../../platform/problem';
import { articleRule } from './parents/article';
import { requestRule } from './parents/request';
import type { ParentRule } from './parents/rule';
import { ticketRule } from './parents/ticket';
import { findAttachment } from './queries';

const RULES: Record<AttachmentParentType, ParentRule> = {
  ticket: ticketRule,
  request: requestRule,
  article: articleRule,
};

export async function findParent(
  reading: Reading,
  { parentType, parentId }: Pick<Attachment, 'parentType' | 'parentId'>,
) {
  const rule = RULES[parentType];
  requireAccess(reading.actor, rule.access);
  return rule.find(reading, parentId);
}

/** Guards every read of a file. A hidden file and an absent one give the same answer. */
export async function visibleAttachment(reading: Reading, id: string) {
  const attachment = found(await findAttachment(reading.db, reading.actor.workspaceId, id), 'File');
  const parent = found(await findParent(reading, attachment), 'File');
  if (attachment.internal && !parent.seesInternal) throw Problem.notFound('File');
  return { attachment, parent };
}
