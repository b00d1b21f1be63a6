import type { Route, RoutingRule } from '@schooldesk/contract/routing/schemas';
import { compact } from 'es-toolkit';
import { routingStrings } from '@/i18n/en/routing';
import { priorityLabel } from '@/modules/tickets/looks';

export const conditionsOf = ({ schoolName, categoryName, kind }: RoutingRule) =>
  compact([schoolName, categoryName, kind && routingStrings.t(`kinds.${kind}`)]).join(' · ') ||
  routingStrings.t('anyTicket');

export const outcomeOf = ({
  queueName,
  assigneeName,
  priority,
}: Pick<Route, 'queueName' | 'assigneeName' | 'priority'>) =>
  compact([
    queueName,
    assigneeName,
    priority && routingStrings.t('priorityNamed', { priority: priorityLabel(priority) }),
  ]).join(' · ');
