import { Button, EmptyState, PagedList, Stack } from '@/common/components';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { assetStrings } from '@/i18n/en/assets';
import { GroupLabel } from '@/modules/lookup/components/SearchResults';
import { useCreateActions } from '@/modules/lookup/hooks/useCreateActions';
import type { Match } from '@/modules/lookup/hooks/useScanToOpen';
import { useAssets } from '../services/api';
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

/** What Lookup shows before a search. It is not saved, because it names whoever holds each asset. */
export function AssetList({ selectedId, onOpen }: { selectedId?: string; onOpen: (match: Match) => void }) {
  const { t } = useTranslation(assetStrings);
  const styles = useStyles();
  const assets = useAssets();
  return (
    <PagedList
      query={assets}
      extraData={selectedId}
      ListHeaderComponent={assets.items?.length ? <GroupLabel label={t('allAssets')} /> : null}
      ListHeaderComponentStyle={styles.header}
      renderItem={({ item }) => (
        <AssetRow asset={item} selected={item.id === selectedId} onPress={() => onOpen(item)} />
      )}
      empty={<NoAssets />}
    />
  );
}

const useStyles = makeStyles(({ space, size }) => ({
  header: { paddingTop: space.xs },
  empty: { alignSelf: 'center', width: '100%', maxWidth: size.listPane },
}));
