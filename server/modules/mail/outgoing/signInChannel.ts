import type { Change, Listeners } from '../../../platform/change';
import { findUserRow } from '../../users';
import { queueLetter } from './queue';
import type { NoticeData } from './signInLetters';

const noticeOf = ({ now }: Change, notice: NoticeData['notice']) =>
  ({ kind: 'signInNotice', data: { notice, at: now } }) as const;

export const signInChannel: Listeners = {
  async 'link.promised'(change, { userId, promise, inBulk }) {
    await queueLetter(change, { kind: 'signInLink', data: { promise } }, { to: { userId }, urgent: !inBulk });
  },
  async 'signIn.notice'(change, { userId, notice, inBulk }) {
    await queueLetter(change, noticeOf(change, notice), { to: { userId }, urgent: !inBulk });
  },
  async 'user.emailChanged'(change, { userId, formerEmail }) {
    if (!(await findUserRow(change.db, change.workspaceId, userId)).active) return;
    await queueLetter(change, noticeOf(change, 'emailTaken'), { to: { address: formerEmail }, urgent: true });
    await queueLetter(change, noticeOf(change, 'emailGiven'), { to: { userId }, urgent: true });
  },
};
