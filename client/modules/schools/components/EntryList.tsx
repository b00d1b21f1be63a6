import type { School } from '@schooldesk/contract/schools/schemas';
import { sortBy } from 'es-toolkit';
import { useState } from 'react';
import { Card, ListItem } from '@/common/components';
import { useTranslation } from '@/i18n';
import { schoolStrings } from '@/i18n/en/schools';
import { EntrySheet, type EntrySheetProps } from './EntrySheet';

type EntryListProps = Pick<EntrySheetProps, 'title' | 'update'> & { entries: School[] };

/** Schools or categories, the retired ones last. Each opens in a sheet. */
export function EntryList({ entries, ...sheet }: EntryListProps) {
  const { t } = useTranslation(schoolStrings);
  const [editedId, setEditedId] = useState<string>();
  const edited = entries.find(({ id }) => id === editedId);
  if (entries.length === 0) return null;
  return (
    <Card flush>
      {sortBy(entries, [({ retired }) => Number(retired)]).map(({ id, name, retired }) => (
        <ListItem key={id} title={name} value={retired ? t('retired') : undefined} onPress={() => setEditedId(id)} />
      ))}
      {edited && <EntrySheet {...sheet} entry={edited} onClose={() => setEditedId(undefined)} />}
    </Card>
  );
}
