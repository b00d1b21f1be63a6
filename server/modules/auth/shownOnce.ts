import { Problem } from '../../platform/problem';

/** Secrets stay out of receipts, so a repeated request cannot be given the one that the first was. */
export function shownOnce<Secret>({ repeated }: { repeated: boolean }, secret: Secret): Secret {
  if (repeated)
    throw Problem.conflict('shown_once', 'This was done already, and cannot be shown again. Make a new one.');
  return secret;
}
