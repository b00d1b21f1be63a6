import { createHash, createHmac, randomBytes } from 'node:crypto';
import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

export const newToken = () => randomBytes(32).toString('base64url');

/** Tokens are random and long, so a fast hash keeps them safe at rest. */
export const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url');

export const keyedHash = (secret: Buffer, purpose: string, value: string) =>
  createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');

export function readOrCreateSecret(file: string): Buffer {
  if (!existsSync(file)) {
    // Linking never overwrites, so servers that start together end up with the same whole key.
    const draft = `${file}.${newToken()}`;
    writeFileSync(draft, randomBytes(32), { mode: 0o600, flush: true });
    try {
      linkSync(draft, file);
    } catch (error) {
      if (!existsSync(file)) throw error;
    } finally {
      rmSync(draft);
    }
  }
  return readFileSync(file);
}
