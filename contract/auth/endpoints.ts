import { z } from 'zod';
import type { EndpointTable } from '../api';
import { pageOf, pageQuery, seenFields } from '../fields';
import { setupInput } from '../workspaces/inputs';
import {
  codeInput,
  confirmationInput,
  forgotInput,
  linkUseInput,
  loginInput,
  passwordChangeInput,
  passwordCheckInput,
  secondFactorInput,
  signInPolicyInput,
  tokenInput,
} from './inputs';
import {
  accountSchema,
  enrolmentSchema,
  linkHolderSchema,
  recoveryCodesSchema,
  securitySchema,
  sessionGrantSchema,
  sessionOptions,
  sessionSchema,
  signInAnswerSchema,
  signInPolicySchema,
} from './schemas';

/** With `cookie`, the token is the one in the HttpOnly cookie. */
const refreshTokenBody = sessionOptions.pick({ cookie: true }).extend({ refreshToken: z.string().max(200).optional() });

export const authEndpoints = {
  'POST /auth/login': { summary: 'Sign in with a local account', body: loginInput, response: signInAnswerSchema },
  'POST /auth/second-factor': {
    summary: 'Finish a sign-in with an authenticator or recovery code',
    body: secondFactorInput,
    response: sessionGrantSchema,
  },
  'POST /auth/refresh': {
    summary: 'Trade a refresh token for new tokens',
    body: refreshTokenBody,
    response: sessionGrantSchema,
  },
  'POST /auth/logout': { summary: 'End a session', body: refreshTokenBody },
  'POST /auth/forgot': {
    summary: 'Mail a link for choosing a new password. The answer is the same for any email.',
    body: forgotInput,
    accepts: true,
  },
  'POST /auth/link/check': {
    summary: 'Whom an invitation or reset link is for',
    body: z.object({ token: tokenInput }),
    response: linkHolderSchema,
  },
  'POST /auth/link': {
    summary: 'Choose a password with an invitation or reset link, and sign in',
    body: linkUseInput,
    response: signInAnswerSchema,
  },

  'GET /me': { summary: 'The signed-in user and their workspace', response: accountSchema },
  'POST /me/activity': { summary: 'Keep a session on a shared device from ending as idle' },
  'GET /me/security': { summary: 'How the user signs in', response: securitySchema },
  'POST /me/confirmation': {
    summary: 'Sign in again within this session, with the password and any code',
    body: confirmationInput,
  },
  'POST /me/password': { summary: 'Change the password and end the other sessions', body: passwordChangeInput },
  'POST /me/authenticator': {
    summary: 'Begin to set up an authenticator app',
    body: passwordCheckInput,
    response: enrolmentSchema,
  },
  'POST /me/authenticator/confirm': {
    summary: 'Finish setting up an authenticator app with its first code',
    body: z.object({ code: codeInput }),
    response: recoveryCodesSchema,
  },
  'POST /me/authenticator/remove': { summary: 'Stop using an authenticator app', body: passwordCheckInput },
  'POST /me/recovery-codes': {
    summary: 'Replace the recovery codes',
    body: passwordCheckInput,
    response: recoveryCodesSchema,
  },
  'GET /me/sessions': { summary: 'Where the user is signed in', query: pageQuery, response: pageOf(sessionSchema) },
  'DELETE /me/sessions': { summary: 'End every session but this one' },
  'DELETE /me/sessions/:id': { summary: 'End one session' },

  'GET /sign-in-policy': { summary: 'The rules for signing in to the workspace', response: signInPolicySchema },
  'PUT /sign-in-policy': {
    summary: 'Change the rules for signing in',
    body: signInPolicyInput.extend(seenFields),
    response: signInPolicySchema,
  },

  'POST /setup/check': { summary: 'Whether a set-up link still works', body: z.object({ token: tokenInput }) },
  'POST /setup': {
    summary: 'Create the first workspace and its admin, and sign in',
    body: setupInput.extend({ token: tokenInput, ...sessionOptions.shape }),
    response: sessionGrantSchema,
    creates: true,
  },
} satisfies EndpointTable;
