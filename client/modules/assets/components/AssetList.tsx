import { Button, EmptyState, PagedList, Stack } from '@/common/components';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { assetStrings } from '@/i18n/en/assets';
import { GroupLabel } from '@/modules/lookup/components/SearchResults';
import { useCreateActions } from '@/modules/lookup/hooks/useCreateActions';
import type { Match } from '@/modules/lookup/hooks/useScanToOpen';
import { type AssetFilter, useAssets } from '../services/api';
import { AssetRow } from './AssetRow';

function NoAssets() {
  const { t } = useTranslation(assetStrings);
  const styles = useStyles();
  return (
    <Stack gap="sm" style={styles.empty}>
      <EmptyState icon="hardware-chip-outline" title={t('empty.title')} message={t('empty.message')} />
      {useCreateActions().map(({ label, icon, onPress }, index) => (
        <Button key={label} variant={index === 0 ? 'solid' : 'tinted'} {...{ label, icon, onPress }} />
      ))}
    </Stack>
  );
}

type AssetListProps = { filter: AssetFilter; selectedId?: string; onOpen: (match: Match) => void };

/** What Lookup shows before a search. It is not saved, because it names whoever holds each asset. */
export function AssetList({ filter, selectedId, onOpen }: AssetListProps) {
  const { t } = useTranslation(assetStrings);
  const styles = useStyles();
  const assets = useAssets(filter);
  const filtered = Object.values(filter).some(Boolean);
  return (
    <PagedList
      query={assets}
      extraData={selectedId}
      ListHeaderComponent={assets.items?.length && !filtered ? <GroupLabel label={t('allAssets')} /> : null}
      ListHeaderComponentStyle={styles.header}
      renderItem={({ item }) => (
        <AssetRow asset={item} selected={item.id === selectedId} onPress={() => onOpen(item)} />
      )}
      empty={
        filtered ? (
          <EmptyState icon="funnel-outline" title={t('noneFiltered.title')} message={t('noneFiltered.message')} />
        ) : (
          <NoAssets />
        )
      }
    />
  );
}

const useStyles = makeStyles(({ space, size }) => ({
  header: { paddingTop: space.xs },
  empty: { alignSelf: 'center', width: '100%', maxWidth: size.listPane },
}));
