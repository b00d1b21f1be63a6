import { compact } from 'es-toolkit';
import type { Change } from '../../../platform/change';
import { found } from '../../../platform/problem';
import { keepPromise, linkUrl, type SignInNotice, signInSettings } from '../../auth';
import { findWorkspace } from '../../workspaces';
import type { Content, Link } from './content';

export interface NoticeData {
  notice: SignInNotice | 'emailGiven' | 'emailTaken';
  at: string;
}

async function readDesk({ db, workspaceId }: Change) {
  const { displayName, timeZone } = found(await findWorkspace(db, 'id', workspaceId), 'Workspace');
  const { help } = await signInSettings.read(db, workspaceId);
  const format = { dateStyle: 'long', timeStyle: 'short', timeZone } as const;
  return { name: displayName, help, timeOf: (instant: string) => new Date(instant).toLocaleString('en', format) };
}

function letter(heading: string, lead: string, paragraphs: (string | undefined)[], action?: Link): Content {
  const blocks = compact(paragraphs).map((text) => ({ type: 'text' as const, text }));
  return { subject: heading, heading, lead, blocks, action };
}

export async function writeLink(change: Change, data: { promise: string }): Promise<Content | undefined> {
  const link = await keepPromise(change, data);
  if (!link) return undefined;
  const desk = await readDesk(change);
  const path = linkUrl('', link.token);
  const terms = `The link works once, until ${desk.timeOf(link.expiresAt)}. Do not pass it on.`;
  if (link.purpose === 'invitation') {
    const purpose = `${link.user.name}, choose a password to report problems and follow them to the fix.`;
    return letter('You are invited to the service desk', desk.name, [purpose, terms], {
      label: 'Choose a password',
      path,
    });
  }
  const ifNot = 'If you did not ask for this, ignore it. Your password stays as it is.';
  return letter('Choose a new password', desk.name, [terms, ifNot], { label: 'Choose a new password', path });
}

const CHANGES = {
  passwordChanged: 'Your password was changed',
  authenticatorAdded: 'An authenticator app was set up for your account',
  authenticatorRemoved: 'Your authenticator app was removed',
  recoveryCodesReplaced: 'Your recovery codes were replaced',
  emailGiven: 'Your account now uses this email address',
  // It does not name the new address: the old one may have been a stranger's.
  emailTaken: 'Your account no longer uses this email address',
};

export async function writeNotice(change: Change, { notice, at }: NoticeData): Promise<Content> {
  const desk = await readDesk(change);
  const signIn = { label: 'Sign in', path: '/' };
  if (notice === 'invitedToSignOn') {
    const how = 'Sign in with your organization to report problems and follow them to the fix.';
    return letter('You are invited to the service desk', desk.name, [how], signIn);
  }
  if (notice === 'hasNoPassword') {
    const why = 'Someone asked to reset your password. If you did not, ignore this.';
    const how = 'Sign in with your organization if you can, or else ask your IT office for an invitation.';
    return letter('Your account has no password', desk.name, [why, how, desk.help], signIn);
  }
  const when = `This happened on ${desk.timeOf(at)}.`;
  return letter(CHANGES[notice], desk.name, [
    when,
    'If you did not expect it, tell your IT office at once.',
    desk.help,
  ]);
}
