import { FILE_MESSAGE, MAX_FILES_PER_MESSAGE } from '@schooldesk/contract/attachments/rules';
import type { UploadFields } from '@schooldesk/contract/attachments/schemas';
import { requireAccess } from '../../platform/actor';
import { emit, type UserChange } from '../../platform/change';
import { type Db, flag } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { found, Problem } from '../../platform/problem';
import { secrecyOf } from '../../platform/secrecy';
import { audit } from '../audit';
import { eraseLater } from './erasing';
import { claimLoose } from './looseFiles';
import type { FileRule, FileRules, Parent } from './parent';
import { visibleAttachment } from './policy';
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

/** The message that a file joins. One without words is posted only now, so that it never speaks of a missing file. */
async function messageFor(change: UserChange, parent: Parent, { parentId, messageId: id, postAs }: UploadFields) {
  if (postAs && !id) throw Problem.invalid('messageId', 'Give the message to be posted an id.');
  const own = id ? await parent.findOwnMessage(id) : undefined;
  const internal = id ? postAs === 'note' || Boolean(own?.internal) : parent.seesInternal;
  if ((id && !own && !postAs) || (internal && !parent.seesInternal)) {
    throw Problem.invalid('messageId', 'Name a message that you wrote on this record.');
  }
  if (id) await requireRoom(change.db, parentId, id);
  if (own || (internal && !id)) return { id, internal };
  return { id: await parent.postMessage?.(change, { id, body: FILE_MESSAGE, internal }), internal };
}

/** Records an attachment whose bytes are on disk already. */
export async function addAttachment(
  change: UserChange,
  rule: FileRule,
  fields: UploadFields,
  content: StoredContent,
): Promise<string> {
  const { db, actor, workspaceId, now } = change;
  const { id = newId(), parentType, parentId } = fields;
  requireAccess(actor, rule.access);
  const parent = found(
    await (rule.findToAddTo ? rule.findToAddTo(change, parentId, fields.messageId) : rule.find(change, parentId)),
    'Record',
  );
  parent.requireEditable();
  const message = await messageFor(change, parent, fields);

  await claimLoose(db, content.storageKey);
  await db
    .insertInto('attachments')
    .values({
      ...content,
      id,
      workspaceId,
      parentType,
      parentId,
      messageId: message.id,
      internal: flag(message.internal),
      uploadedBy: actor.id,
      createdAt: now,
    })
    .execute();
  parent.touch(change, message);
  if (message.id && !message.internal) {
    await emit(change, 'message.fileAdded', { parentId, messageId: message.id, fileId: id, byName: actor.name });
  }
  return id;
}

export async function removeAttachment(change: UserChange, rules: FileRules, id: string): Promise<void> {
  const { attachment, parent } = await visibleAttachment(change, rules, id);
  if (attachment.uploadedBy !== change.actor.id && !parent.moderates) throw Problem.forbidden();
  parent.requireEditable();
  await change.db.deleteFrom('attachments').where('id', '=', id).execute();
  await eraseLater(change, attachment.storageKey);
  if (attachment.messageId) await emit(change, 'message.contentRemoved', { messageId: attachment.messageId });
  // A file's name may contain a student's name, so the log leaves it out.
  await audit(change, {
    action: 'attachment.removed',
    recordId: attachment.parentId,
    summary: `Removed a file that ${attachment.uploadedByName} added to ${parent.label}`,
    ...secrecyOf(parent),
  });
  parent.touch(change, attachment);
}
