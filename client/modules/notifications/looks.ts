import type { InboxItem } from '@schooldesk/contract/notifications/schemas';
import type { IconName } from '@/common/components';
import type { Tone } from '@/common/theme';

type Look = { icon: IconName; tone: Tone };

const KIND_LOOKS: Record<InboxItem['kind'], Look> = {
  ticket: { icon: 'ticket-outline', tone: 'indigo' },
  request: { icon: 'checkmark-done-outline', tone: 'blue' },
  alert: { icon: 'pulse-outline', tone: 'red' },
};

export function lookOf({ kind, urgent, burst }: InboxItem): Look {
  if (burst) return { ...KIND_LOOKS.ticket, icon: 'albums-outline' };
  return urgent ? { ...KIND_LOOKS.ticket, tone: 'red' } : KIND_LOOKS[kind];
}
