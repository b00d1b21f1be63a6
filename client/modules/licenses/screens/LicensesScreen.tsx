import { EDITS_LICENSES } from '@schooldesk/contract/licenses/rules';
import type { License } from '@schooldesk/contract/licenses/schemas';
import { useState } from 'react';
import { EmptyState, PagedList, Screen } from '@/common/components';
import { useAllows } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { licenseStrings } from '@/i18n/en/licenses';
import { LicenseRow } from '../components/LicenseRow';
import { LicenseSheet } from '../components/LicenseSheet';
import { useLicenses } from '../services/api';

export function LicensesScreen() {
  const { t } = useTranslation(licenseStrings);
  const licenses = useLicenses();
  const [editing, setEditing] = useState<{ license?: License }>();
  const add = useAllows(EDITS_LICENSES) ? { label: t('add'), onPress: () => setEditing({}) } : undefined;
  return (
    <Screen scroll={false} title={t('title')} add={add}>
      <PagedList
        query={licenses}
        renderItem={({ item }) => <LicenseRow license={item} onPress={add && (() => setEditing({ license: item }))} />}
        empty={<EmptyState icon="key-outline" title={t('empty')} message={t('emptyHint')} action={add} />}
      />
      {editing && <LicenseSheet license={editing.license} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
