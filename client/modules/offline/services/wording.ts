import { toast } from '@/common/components';
import { offlineStrings } from '@/i18n/en/offline';
import type { Hold, Outcome } from '@/sync';

export const holdText = ({ reason, behind }: Hold) =>
  behind ? offlineStrings.t('heldBy', { behind, reason }) : reason;

/** Says `done` only once the server has the change, and otherwise what became of it. */
export function announceOutcome(outcome: Outcome | undefined, done: string, later = offlineStrings.t('saved')): void {
  if (outcome?.state === 'sent') toast.success(done);
  if (outcome?.state === 'waiting') toast.info(outcome.hold ? holdText(outcome.hold) : later);
  // A conflict has its sheet.
  if (outcome?.state === 'parked' && outcome.refusal.code !== 'conflict') toast.error(outcome.refusal.detail);
}
