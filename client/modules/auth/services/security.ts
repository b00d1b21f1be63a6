import { api } from '@/common/api/client';

export type Proof = { password: string; code?: string };

// These calls carry passwords and secrets, so they stay out of the query client, which keeps what it sends.
export const changePassword = (body: { password: string; newPassword: string }) => api('POST /me/password', { body });
export const beginEnrolment = (password: string) => api('POST /me/authenticator', { body: { password } });
export const confirmEnrolment = (code: string) => api('POST /me/authenticator/confirm', { body: { code } });
export const replaceRecoveryCodes = (password: string) => api('POST /me/recovery-codes', { body: { password } });
export const removeAuthenticator = (password: string) => api('POST /me/authenticator/remove', { body: { password } });
export const confirmSession = (body: Proof) => api('POST /me/confirmation', { body });
