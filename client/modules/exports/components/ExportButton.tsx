import { useState } from 'react';
import { IconButton } from '@/common/components';
import { useTranslation } from '@/i18n';
import { exportStrings } from '@/i18n/en/exports';
import { type ListName, type ListQuery, saveList } from '../services/downloads';

/** For a list's header. It takes the query that the list was read with. */
export function ExportButton<List extends ListName>({ list, query }: { list: List; query: ListQuery<List> }) {
  const { t } = useTranslation(exportStrings);
  const [busy, setBusy] = useState(false);
  const save = async () => {
    if (busy) return;
    setBusy(true);
    await saveList(list, query);
    setBusy(false);
  };
  return (
    <IconButton
      icon={busy ? 'hourglass-outline' : 'download-outline'}
      label={t('csv')}
      aria-busy={busy}
      onPress={save}
    />
  );
}
