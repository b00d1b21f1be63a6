import type { Team } from '@schooldesk/contract/users/schemas';
import { useState } from 'react';
import { Card, EmptyState, ListItem, QueryState, Screen } from '@/common/components';
import { useTranslation } from '@/i18n';
import { userStrings } from '@/i18n/en/users';
import { TeamSheet } from '../components/TeamSheet';
import { useTeams } from '../services/api';
import { groupOf, summaryOf, warningOf } from '../services/members';

export function TeamsScreen() {
  const { t } = useTranslation(userStrings);
  const teams = useTeams();
  const [editing, setEditing] = useState<{ team?: Team }>();
  const add = { label: t('teams.add'), onPress: () => setEditing({}) };
  return (
    <Screen readable title={t('teams.title')} add={add}>
      <QueryState query={teams}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon="people-outline" title={t('teams.empty')} message={t('teams.emptyHint')} />
          ) : (
            <Card flush>
              {items.map((team) => (
                <ListItem
                  key={team.id}
                  icon={warningOf(groupOf(team), team.members) ? 'warning-outline' : 'people-outline'}
                  title={team.name}
                  subtitle={summaryOf(groupOf(team), team.members)}
                  onPress={() => setEditing({ team })}
                />
              ))}
            </Card>
          )
        }
      </QueryState>
      {editing && <TeamSheet team={editing.team} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
