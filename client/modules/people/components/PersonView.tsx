import { useFocusEffect } from '@react-navigation/native';
import { EDITS_PEOPLE } from '@schooldesk/contract/people/rules';
import { READS_ASSETS } from '@schooldesk/contract/assets/rules';
import type { Person } from '@schooldesk/contract/people/schemas';
import { ADMINS } from '@schooldesk/contract/users/rules';
import { useCallback } from 'react';
import { Card, Facts, IconButton, Pill, QueryState, Screen, Section, Stack } from '@/common/components';
import { useAppNavigation } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { peopleStrings } from '@/i18n/en/people';
import { AssetRow } from '@/modules/assets/components/AssetRow';
import { CustodyList } from '@/modules/assets/components/CustodyList';
import { PersonRecordsMenu } from '@/modules/exports/components/PersonRecordsMenu';
import { Note } from '@/modules/lookup/components/PagedSection';
import { RecordActions } from '@/modules/lookup/components/RecordActions';
import { RecordHeading } from '@/modules/lookup/components/RecordHeading';
import { NewTicketButton, RecordTickets } from '@/modules/lookup/components/RecordTickets';
import { useSchoolFact } from '@/modules/schools/hooks/useSchoolFact';
import { usePerson } from '../services/api';
import { PersonAccount } from './PersonAccount';

function PersonFacts({ person }: { person: Person }) {
  const { t } = useTranslation(peopleStrings);
  const school = useSchoolFact(person);
  return (
    <Card edge={person.active ? 'indigo' : 'grey'}>
      <Facts
        facts={[
          {
            icon: person.kind === 'student' ? 'school-outline' : 'briefcase-outline',
            label: t('role'),
            value: person.role ?? t(`kinds.${person.kind}`),
          },
          { icon: 'people-outline', label: t('department'), value: person.department },
          school,
          { icon: 'location-outline', label: t('location'), value: person.location },
          { icon: 'id-card-outline', label: t('id'), value: person.externalId },
          { icon: 'mail-outline', label: t('email'), value: person.email },
        ]}
      />
    </Card>
  );
}

type PersonViewProps = { id: string; onOpenAsset: (id: string) => void; onBack?: () => void };

/** A person's record, as a screen or in a pane. */
export function PersonView({ id, onOpenAsset, onBack }: PersonViewProps) {
  const { t } = useTranslation(peopleStrings);
  const navigation = useAppNavigation();
  const query = usePerson(id);
  const { refetch } = query;
  // Coming back from an edit or from one of their assets, the record may have changed.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  const seesAssets = useAllows(READS_ASSETS);
  const isAdmin = useAllows(ADMINS);
  const edit = useAllows(EDITS_PEOPLE) && query.data && (
    <IconButton icon="create-outline" label={t('edit')} onPress={() => navigation.navigate('EditPerson', { id })} />
  );
  const actions = (
    <>
      {edit}
      {query.data && <PersonRecordsMenu person={query.data} />}
    </>
  );
  return (
    <Screen readable title={t('one')} actions={actions} onBack={onBack} onRefresh={refetch}>
      <QueryState query={query}>
        {(person) => (
          <Stack gap="xl">
            <Stack>
              <RecordHeading name={person.name}>
                {person.active ? (
                  <Pill label={t(`kinds.${person.kind}`)} tone="indigo" />
                ) : (
                  <Pill label={t('inactive')} />
                )}
              </RecordHeading>
              <PersonFacts person={person} />
              <RecordActions>
                <NewTicketButton about={{ personId: id }} />
              </RecordActions>
            </Stack>
            {isAdmin && person.kind === 'staff' && <PersonAccount person={person} onChanged={() => void refetch()} />}
            {seesAssets && (
              <Section title={t('assets')}>
                {person.assets.length === 0 && <Note>{t('noAssets')}</Note>}
                {person.assets.map((asset) => (
                  <AssetRow
                    key={asset.id}
                    asset={{ ...asset, assignedPersonName: null }}
                    onPress={() => onOpenAsset(asset.id)}
                  />
                ))}
              </Section>
            )}
            <RecordTickets about={{ personId: id }} />
            {seesAssets && <CustodyList of="people" id={id} />}
          </Stack>
        )}
      </QueryState>
    </Screen>
  );
}
