import type { Priority } from '@schooldesk/contract/tickets/rules';
import type { Ticket } from '@schooldesk/contract/tickets/schemas';
import { intersectionBy, uniq, uniqBy } from 'es-toolkit';
import { Avatar, type Option, Picker } from '@/common/components';
import { errorMessage } from '@/common/errors';
import { emailIfNamesake } from '@/common/namesakes';
import { useAccount } from '@/common/session/access';
import { joinWithDots } from '@/common/text';
import { useTranslation } from '@/i18n';
import { ticketDetailStrings } from '@/i18n/en/tickets.detail';
import { useAway } from '@/modules/away/hooks/useAway';
import { useQueueNames, useWorkedQueues } from '@/modules/queues/services/api';
import { PRIORITY_LOOKS, priorityLabel } from '../looks';
import type { Named } from '../services/changes';

type PickerProps<Value, Picked = Value> = { value?: Value; onPick: (picked: Picked) => unknown; onClose: () => void };

const MOST_URGENT_FIRST: Priority[] = ['urgent', 'high', 'normal', 'low'];
const NOBODY = 'nobody';
const DIGITS = 9;

/** Digits pick among the first options, which leaves the letters for searching. */
export const digitFor = (index: number) => (index < DIGITS ? String(index + 1) : undefined);

export function PriorityPicker({ value, onPick, onClose }: PickerProps<Priority>) {
  const { t } = useTranslation(ticketDetailStrings);
  const options = MOST_URGENT_FIRST.map((priority, index) => ({
    ...PRIORITY_LOOKS[priority],
    value: priority,
    label: priorityLabel(priority),
    shortcut: digitFor(index),
  }));
  return <Picker title={t('field.priority')} options={options} value={value} onChange={onPick} onClose={onClose} />;
}

/** Offers the user first, and then those who could work every one of the tickets. */
export function AssigneePicker({
  tickets,
  value,
  onPick,
  onClose,
}: PickerProps<string | null, Named | null> & { tickets: readonly Pick<Ticket, 'queueId' | 'hiddenFrom'>[] }) {
  const { t } = useTranslation(ticketDetailStrings);
  const { user } = useAccount();
  const { awayMark } = useAway();
  const queues = useWorkedQueues().data?.items ?? [];
  const queueIds = uniq(tickets.map(({ queueId }) => queueId));
  const [first = [], ...others] = queueIds.map((id) => queues.find((queue) => queue.id === id)?.workers ?? []);
  const shared = others.reduce((kept, workers) => intersectionBy(kept, workers, ({ id }) => id), first);
  const keptOut = new Set(tickets.flatMap(({ hiddenFrom = [] }) => hiddenFrom));
  const people = uniqBy([user, ...shared.filter(({ personId = '' }) => !keptOut.has(personId))], ({ id }) => id);

  const options: Option[] = people.map((person, index) => ({
    value: person.id,
    label: person.id === user.id ? t('me', { name: person.name }) : person.name,
    description: joinWithDots(awayMark(person.id), emailIfNamesake(person, people)) || undefined,
    leading: <Avatar name={person.name} size={28} />,
    shortcut: digitFor(index),
  }));
  if (value !== null)
    options.push({ value: NOBODY, label: t('unassigned'), icon: 'person-remove-outline', shortcut: '0' });
  return (
    <Picker
      title={t('field.assignee')}
      options={options}
      value={value}
      onChange={(id) => onPick(people.find((person) => person.id === id) ?? null)}
      onClose={onClose}
    />
  );
}

export function MovePicker({ value, onPick, onClose }: PickerProps<string, Named>) {
  const { t } = useTranslation(ticketDetailStrings);
  const { data, error, isLoading } = useQueueNames();
  const queues = data?.items ?? [];
  return (
    <Picker
      title={t('menu.move')}
      options={queues.map(({ id, name }, index) => ({ value: id, label: name, shortcut: digitFor(index) }))}
      value={value}
      loading={isLoading}
      emptyText={error ? errorMessage(error) : undefined}
      onChange={(id) => queues.filter((queue) => queue.id === id).forEach(onPick)}
      onClose={onClose}
    />
  );
}
