import { ADMINS } from '@schooldesk/contract/users/rules';
import type { Reading } from '../../platform/change';
import { open, read, SIGNED_IN, write } from '../../platform/http/routes';
import { readAccount } from './account';
import { listChoices, saveChoices } from './choices';
import { awaitFirstLook } from './incoming/watching';
import { sendMailedFile } from './outgoing/files';
import { saveSettings, settingsUnderEdit } from './settings';
import { readStatus, resumeMail, retryMail } from './status';
import { testMail } from './trial';

const readSettings = ({ db, actor }: Reading) => readAccount(db, actor.workspaceId);

export const mailRoutes = [
  read('GET /mail-settings', ADMINS, readSettings),
  write('PUT /mail-settings', ADMINS, {
    edits: { stored: settingsUnderEdit },
    prepare: ({ platform }) => Promise.resolve(platform),
    apply: (change, { body: { seen: _seen, ...input }, prepared }) => saveSettings(change, prepared, input),
    async answer(call) {
      await awaitFirstLook(call.db, call.actor.workspaceId);
      return readSettings(call);
    },
  }),
  read('POST /mail-settings/test', ADMINS, testMail),
  read('GET /mail-status', ADMINS, readStatus),
  write('POST /mail-status/retry', ADMINS, { apply: retryMail, answer: readStatus }),
  write('POST /mail-status/resume', ADMINS, { apply: resumeMail, answer: readStatus }),
  open('GET /mailed-files/:mailId/:key/:id', sendMailedFile),
  read('GET /me/mail-choices', SIGNED_IN, listChoices),
  write('PATCH /me/mail-choices', SIGNED_IN, {
    apply: (change, { body }) => saveChoices(change, body),
    answer: listChoices,
  }),
];
