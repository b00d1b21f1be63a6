import { z } from 'zod';
import type { EndpointTable } from '../api';
import { emailInput } from '../fields';
import { addressInput } from '../workspaces/schemas';
import { accountSchema, sessionGrantSchema, sessionOptions } from './schemas';

/** With `cookie`, the token is the one in the HttpOnly cookie. */
const refreshTokenBody = sessionOptions.extend({ refreshToken: z.string().max(200).optional() });

export const authEndpoints = {
  'POST /auth/login': {
    summary: 'Sign in with a local account',
    body: sessionOptions.extend({
      address: addressInput,
      email: emailInput,
      password: z.string().min(1, 'Enter your password.').max(1000),
    }),
    response: sessionGrantSchema,
  },
  'POST /auth/refresh': {
    summary: 'Trade a refresh token for new tokens',
    body: refreshTokenBody,
    response: sessionGrantSchema,
  },
  'POST /auth/logout': { summary: 'End a session', body: refreshTokenBody },
  'GET /me': { summary: 'The signed-in user and their workspace', response: accountSchema },
} satisfies EndpointTable;
