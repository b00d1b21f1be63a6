import type { Route, RoutingRule } from '@schooldesk/contract/routing/schemas';
import { joinWithDots } from '@/common/text';
import { routingStrings } from '@/i18n/en/routing';
import { priorityLabel } from '@/modules/tickets/looks';

export const conditionsOf = ({ schoolName, categoryName, kind }: RoutingRule) =>
  joinWithDots(schoolName, categoryName, kind && routingStrings.t(`kinds.${kind}`)) || routingStrings.t('anyTicket');

export const outcomeOf = ({
  queueName,
  assigneeName,
  priority,
}: Pick<Route, 'queueName' | 'assigneeName' | 'priority'>) =>
  joinWithDots(
    queueName,
    assigneeName,
    priority && routingStrings.t('priorityNamed', { priority: priorityLabel(priority) }),
  );
