import { setupInput } from '@schooldesk/contract/workspaces/inputs';
import type { z } from 'zod';
import { api } from '@/common/api/client';
import { sessionOptions } from '@/common/session/store';
import { ownHost } from '@/modules/workspaces/services/config';
import { signInOptions, type SignInTarget } from './signIn';

export const checkSetupLink = (token: string) => api('POST /setup/check', { body: { token } });

export const setUpWorkspace = (token: string, values: z.output<typeof setupInput>) =>
  api('POST /setup', { address: values.address, body: { ...values, token, ...sessionOptions } });

export const askForPasswordLink = (address: string, email: string) =>
  api('POST /auth/forgot', { address, body: { address, email }, quiet: true });

/** Says whom an invitation or a password reset link is for. */
export const checkPasswordLink = (token: string) =>
  api('POST /auth/link/check', { address: ownHost() ?? undefined, body: { token }, quiet: true });

export async function choosePassword(target: SignInTarget, choice: { token: string; password: string }) {
  return api('POST /auth/link', { address: target.address, body: { ...choice, ...(await signInOptions(target)) } });
}
