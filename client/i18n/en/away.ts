import { defineStrings } from '@/i18n';

export const awayStrings = defineStrings('away', {
  title: 'Away',
  set: 'Mark as away',
  setHint: 'New tickets go to a cover',
  setHintApprovals: 'Approvals go to a cover',
  setHintBoth: 'New tickets and approvals go to a cover',
  until: 'Last day away',
  awayUntil: 'Away until {{date}}',
  coveredBy: 'Covered by {{name}}',
  uncovered: 'New tickets stay unassigned',
  approvalsUncovered: 'Approvals go to the rest of the team, or to admins',
  cannotApprove: 'Cannot approve requests',
  cover: 'Covered by',
  nobody: 'Nobody',
  handOver: 'Hand over open tickets',
  handOverHint: 'Each goes to the cover if they work its queue, or else back to the queue.',
  back: 'Mark as back',
});
