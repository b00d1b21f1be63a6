import { REQUEST_DEFINITIONS } from '@schooldesk/contract/requests/catalog';
import type { Team } from '@schooldesk/contract/users/schemas';
import { Card, ListItem, QueryState, Screen } from '@/common/components';
import { useAppNavigation } from '@/common/navigation';
import { useTranslation } from '@/i18n';
import { requestStrings } from '@/i18n/en/requests';
import { hasNobodyAble } from '@/modules/users/services/members';
import { useWorkflows } from '../hooks/useWorkflows';
import { iconOf } from '../looks';

function approversOf(team: Team | undefined): string {
  if (!team) return requestStrings.t('workflows.admins');
  return hasNobodyAble(team.members) ? requestStrings.t('workflows.adminsInstead', { team: team.name }) : team.name;
}

export function WorkflowsScreen() {
  const { t } = useTranslation(requestStrings);
  const navigation = useAppNavigation();
  return (
    <Screen readable title={t('workflows.title')}>
      <QueryState query={useWorkflows()}>
        {({ workflows, teams, queues }) => (
          <Card flush>
            {workflows.map(({ type, teamId, queueId }) => (
              <ListItem
                key={type}
                icon={iconOf(REQUEST_DEFINITIONS[type])}
                title={REQUEST_DEFINITIONS[type].label}
                subtitle={t('workflows.summary', {
                  team: approversOf(teams.find(({ id }) => id === teamId)),
                  queue: queues.find(({ id }) => id === queueId)?.name,
                })}
                onPress={() => navigation.navigate('RequestWorkflow', { type })}
              />
            ))}
          </Card>
        )}
      </QueryState>
    </Screen>
  );
}
