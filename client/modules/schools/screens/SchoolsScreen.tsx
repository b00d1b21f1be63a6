import { QueryState, Screen, Stack } from '@/common/components';
import { useTranslation } from '@/i18n';
import { schoolStrings } from '@/i18n/en/schools';
import { AddByName } from '../components/AddByName';
import { EntryList } from '../components/EntryList';
import { useSchools } from '../hooks/useSchools';
import { useAllSchools, useCreateSchool, useUpdateSchool } from '../services/api';

export function SchoolsScreen() {
  const { t } = useTranslation(schoolStrings);
  const schools = useAllSchools();
  const { inUse } = useSchools();
  const create = useCreateSchool();
  const update = useUpdateSchool();
  return (
    <Screen readable title={t('schools.title')}>
      <QueryState query={schools}>
        {({ items }) => (
          <Stack>
            <AddByName
              label={t('schools.new')}
              hint={t(inUse ? 'schools.placeHint' : 'schools.fewHint')}
              onAdd={(name) => create.mutateAsync({ body: { name } })}
            />
            <EntryList entries={items} title={t('schools.edit')} update={update.mutateAsync} />
          </Stack>
        )}
      </QueryState>
    </Screen>
  );
}
