import { PRIORITIES, STATUSES } from '@schooldesk/contract/tickets/rules';
import type { HistoryEntry } from '@schooldesk/contract/tickets/schemas';
import { formatDateTime } from '@/common/dates';
import { commonStrings } from '@/i18n/en/common';
import { ticketDetailStrings } from '@/i18n/en/tickets.detail';
import { priorityLabel, statusLabel } from '../../looks';

function valueOf(field: HistoryEntry['field'], value: string | null, name: string | null): string {
  if (value === null) return commonStrings.t('none');
  const status = field === 'status' && STATUSES.find((each) => each === value);
  if (status) return statusLabel(status);
  const priority = field === 'priority' && PRIORITIES.find((each) => each === value);
  if (priority) return priorityLabel(priority);
  if (field === 'person') return name ?? ticketDetailStrings.t('history.unnamed');
  if (field === 'dueAt') return formatDateTime(value);
  return field === 'subject' || field === 'boardTitle' ? `“${value}”` : (name ?? value);
}

/** What changed, without who changed it. */
export function describeChange({ field, ...change }: HistoryEntry): string {
  const from = valueOf(field, change.from, change.fromName);
  const to = valueOf(field, change.to, change.toName);
  if (field === 'duplicateOf')
    return ticketDetailStrings.t(change.to ? 'history.duplicate' : 'history.notDuplicate', { to });
  if (field === 'followers')
    return ticketDetailStrings.t(change.toName ? 'history.followerAdded' : 'history.followerRemoved', {
      name: change.toName ?? change.fromName,
    });
  if (field === 'originalStatus') {
    if (!change.from) return ticketDetailStrings.t('history.alreadyReported');
    return ticketDetailStrings.t('history.progress', {
      to: valueOf('status', change.to ?? 'resolved', null).toLowerCase(),
    });
  }
  if (field === 'status') return ticketDetailStrings.t('history.moved', { from, to });
  if (change.rule) return ticketDetailStrings.t('history.routed', { to, rule: change.rule });
  if (field === 'queue' && !change.from) return ticketDetailStrings.t('history.sent', { to });
  if (field === 'queue') return ticketDetailStrings.t('history.requeued', { from, to });
  if (field === 'assignee')
    return change.to
      ? ticketDetailStrings.t('history.given', { to })
      : ticketDetailStrings.t('history.released', { from });
  const kind = change.to === null ? 'cleared' : change.from === null ? 'set' : 'changed';
  return ticketDetailStrings.t(`history.${kind}`, { field: ticketDetailStrings.t(`field.${field}`), from, to });
}

/** One line for what one person did at one time: "Taylor Kim took this ticket · New to Open". */
export function describeChanges([first, ...others]: readonly HistoryEntry[]): string {
  if (!first) return '';
  const { byId, byName: name, field, to, toName } = first;
  const change = describeChange(first);
  const assigning = to === byId ? 'history.took' : 'history.assigned';
  const opening =
    !name || [first, ...others].every(({ automatic }) => automatic)
      ? change
      : ticketDetailStrings.t(field === 'assignee' && to ? assigning : 'history.by', { name, change, to: toName });
  return [opening, ...others.map(describeChange)].join(' · ');
}
