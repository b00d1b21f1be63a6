import { READS_ASSETS } from '@schooldesk/contract/assets/rules';
import { EXPORTS_DIRECTORY } from '@schooldesk/contract/exports/rules';
import { useState } from 'react';
import { ActionMenu, EmptyState, Screen, SplitView } from '@/common/components';
import { useAppNavigation, useParams, useShow } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
import { useLayout } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { lookupStrings } from '@/i18n/en/lookup';
import { AssetFilters } from '@/modules/assets/components/AssetFilters';
import { AssetList } from '@/modules/assets/components/AssetList';
import { AssetView } from '@/modules/assets/components/AssetView';
import { ScanSheet } from '@/modules/assets/components/ScanSheet';
import { ExportButton } from '@/modules/exports/components/ExportButton';
import { PersonView } from '@/modules/people/components/PersonView';
import { LookupField } from '../components/LookupField';
import { SearchResults } from '../components/SearchResults';
import { useCreateActions } from '../hooks/useCreateActions';
import { isAsset, useScanToOpen, type Match } from '../hooks/useScanToOpen';

export function LookupScreen() {
  const { t } = useTranslation(lookupStrings);
  const navigation = useAppNavigation<'Lookup'>();
  const show = useShow<'Lookup'>();
  const { wide } = useLayout();
  const { assetId, personId, status, schoolId, onLoan, heldBy } = useParams<'Lookup'>() ?? {};
  const filter = { status, schoolId, onLoan, heldBy };
  const [scanning, setScanning] = useState(false);
  const seesAssets = useAllows(READS_ASSETS);
  const exports = useAllows(EXPORTS_DIRECTORY);
  const createActions = useCreateActions();

  const openAsset = (id: string) =>
    wide ? show({ assetId: id, personId: undefined }) : navigation.navigate('Asset', { id });
  const openPerson = (id: string) =>
    wide ? show({ assetId: undefined, personId: id }) : navigation.navigate('Person', { id });
  const open = (match: Match) => (isAsset(match) ? openAsset : openPerson)(match.id);
  const { lookup, text, type, submit } = useScanToOpen(open);
  const scan = () => setScanning(true);

  const selectedId = assetId ?? personId;
  const invitation = <EmptyState icon="search-outline" title={t('start.title')} message={t('start.message')} />;
  const lists = seesAssets && !lookup.offline && !text.trim();
  const browse = lists ? <AssetList filter={filter} selectedId={selectedId} onOpen={open} /> : invitation;
  const list = (
    <Screen
      title={t('title')}
      scroll={false}
      actions={
        <>
          {lists && exports && <ExportButton list="assets" query={filter} />}
          <ActionMenu icon="add" label={t('add')} actions={createActions} />
        </>
      }
      toolbar={
        <>
          <LookupField value={text} onType={type} onSubmit={submit} onScan={scan} />
          {lists && <AssetFilters filter={filter} onChange={show} />}
        </>
      }
    >
      {text.trim() ? (
        <SearchResults lookup={lookup} text={text} selectedId={selectedId} onOpen={open} onScan={scan} />
      ) : (
        browse
      )}
      {scanning && <ScanSheet onScan={submit} onClose={() => setScanning(false)} />}
    </Screen>
  );
  // A window that has narrowed keeps the record that was in the second pane.
  const onBack = wide ? undefined : () => navigation.setParams({ assetId: undefined, personId: undefined });
  const detail = assetId ? (
    <AssetView key={assetId} id={assetId} onOpenPerson={openPerson} onBack={onBack} />
  ) : (
    personId && <PersonView key={personId} id={personId} onOpenAsset={openAsset} onBack={onBack} />
  );
  return <SplitView list={list} detail={detail} placeholder={invitation} />;
}
