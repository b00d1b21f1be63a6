import type { AttachmentParentType } from '@schooldesk/contract/attachments/schemas';
import type { Access } from '@schooldesk/contract/permissions';
import type { Change, Reading, UserChange } from '../../platform/change';
import { type Secrecy } from '../../platform/secrecy';

/** A record that holds files, as one user sees it. */
export interface Parent extends Partial<Secrecy> {
  /** Names it in the audit log, such as "ticket #1286". */
  label: string;
  /** The user sees its internal files, and a file that they add without a message is internal. */
  seesInternal: boolean;
  /** The user may remove other people's files. */
  moderates: boolean;
  /** Tells open apps that a file came or went. */
  touch(change: Change, file: { internal: boolean }): void;
  /** Throws unless the user may add or remove a file now. */
  requireEditable(): void;
  /** Posts the message that a file joins when it comes without words, so that people hear of it. Gives its id. */
  postMessage?(change: UserChange, message: { id?: string; body: string; internal: boolean }): Promise<string>;
  /** Finds a message that the user wrote on this record. */
  findOwnMessage(messageId: string): Promise<{ internal: boolean } | undefined>;
}

/** Says who may see and change the files of one kind of record. That record's module writes it. */
export interface FileRule {
  access: Access;
  /** Gives nothing when the record is absent or not the user's to see. */
  find(reading: Reading, id: string): Promise<Parent | undefined>;
  /** Takes the place of `find` for an upload, where a record also takes files from someone who no longer sees it. */
  findToAddTo?(change: UserChange, id: string, messageId?: string): Promise<Parent | undefined>;
}

export type FileRules = Record<AttachmentParentType, FileRule>;
