import { MAX_FILES_PER_MESSAGE } from '@schooldesk/contract/attachments/rules';
import type { UploadFields } from '@schooldesk/contract/attachments/schemas';
import type { UserChange } from '../../platform/change';
import { type Db, flag } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { found, Problem } from '../../platform/problem';
import { audit } from '../audit';
import { eraseLater } from './erasing';
import { claimLoose } from './looseFiles';
import type { FileRule, FileRules } from './parent';
import { findParent, visibleAttachment } from './policy';
import type { StoredContent } from './store';

async function requireRoom(db: Db, parentId: string, messageId: string): Promise<void> {
  const files = await db
    .selectFrom('attachments')
    .select('id')
    .where('parentId', '=', parentId)
    .where('messageId', '=', messageId)
    .execute();
  if (files.length < MAX_FILES_PER_MESSAGE) return;
  const detail = `A message can have at most ${MAX_FILES_PER_MESSAGE} files.`;
  throw new Problem(400, 'too_many_files', detail, { file: detail });
}

/** Records an attachment whose bytes are on disk already. */
export async function addAttachment(
  change: UserChange,
  rule: FileRule,
  fields: UploadFields,
  content: StoredContent,
): Promise<string> {
  const { db, actor, workspaceId, now } = change;
  const { id = newId(), parentType, parentId, messageId } = fields;
  const parent = found(await findParent(change, rule, parentId), 'Record');
  parent.requireEditable();
  const message = messageId ? await parent.findOwnMessage(messageId) : { internal: parent.seesInternal };
  if (!message || (message.internal && !parent.seesInternal)) {
    throw Problem.invalid('messageId', 'Name a message that you wrote on this record.');
  }
  if (messageId) await requireRoom(db, parentId, messageId);
  const joinedId = messageId ?? (message.internal ? undefined : await parent.postMessage?.(change, 'Added a file.'));

  await claimLoose(db, content.storageKey);
  await db
    .insertInto('attachments')
    .values({
      ...content,
      id,
      workspaceId,
      parentType,
      parentId,
      messageId: joinedId,
      internal: flag(message.internal),
      uploadedBy: actor.id,
      createdAt: now,
    })
    .execute();
  parent.touch(change, message);
  return id;
}

export async function removeAttachment(change: UserChange, rules: FileRules, id: string): Promise<void> {
  const { attachment, parent } = await visibleAttachment(change, rules, id);
  if (attachment.uploadedBy !== change.actor.id && !parent.moderates) throw Problem.forbidden();
  parent.requireEditable();
  await change.db.deleteFrom('attachments').where('id', '=', id).execute();
  await eraseLater(change, attachment.storageKey);
  // A file's name may contain a student's name, so the log leaves it out.
  await audit(change, {
    action: 'attachment.removed',
    recordId: attachment.parentId,
    summary: `Removed a file that ${attachment.uploadedByName} added to ${parent.label}`,
    hiddenFromPersonId: parent.hiddenFromPersonId,
  });
  parent.touch(change, attachment);
}
