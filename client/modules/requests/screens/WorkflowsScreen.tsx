import { REQUEST_DEFINITIONS } from '@schooldesk/contract/requests/catalog';
import { Card, ListItem, QueryState, Screen } from '@/common/components';
import { useAppNavigation } from '@/common/navigation';
import { useAccount } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { requestStrings } from '@/i18n/en/requests';
import { useWorkflows } from '../hooks/useWorkflows';
import { iconOf } from '../looks';
import { workflowInWords } from '../services/stages';

export function WorkflowsScreen() {
  const { t } = useTranslation(requestStrings);
  const { currency } = useAccount().workspace;
  const navigation = useAppNavigation();
  return (
    <Screen readable title={t('workflows.title')}>
      <QueryState query={useWorkflows()}>
        {({ workflows, teams, queues }) => (
          <Card flush>
            {workflows.map(({ type, ...workflow }) => (
              <ListItem
                key={type}
                icon={iconOf(REQUEST_DEFINITIONS[type])}
                title={REQUEST_DEFINITIONS[type].label}
                subtitle={t('workflows.summary', workflowInWords(workflow, { teams, queues, currency }))}
                onPress={() => navigation.navigate('RequestWorkflow', { type })}
              />
            ))}
          </Card>
        )}
      </QueryState>
    </Screen>
  );
}
