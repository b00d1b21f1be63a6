import { LOOKUP_LIMITS } from '@schooldesk/contract/lookup/rules';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Banner, EmptyState, QueryState, Stack, Text, useGutter } from '@/common/components';
import { makeStyles } from '@/common/theme';
import { t } from '@/i18n/en/lookup';
import type { Lookup } from '../hooks/useLookup';
import type { Match } from '../hooks/useScanToOpen';
import { AssetRow, PersonRow } from './rows';

export function GroupLabel({ label }: { label: string }) {
  const level = { 'aria-level': 2 };
  return (
    <Text variant="overline" color="secondary" role="heading" {...level}>
      {label}
    </Text>
  );
}

function Group({ label, rows }: { label: string; rows: ReactNode[] }) {
  if (rows.length === 0) return null;
  return (
    <Stack gap="sm">
      <GroupLabel label={label} />
      {rows}
      {rows.length >= LOOKUP_LIMITS.results && (
        <Text variant="caption" color="secondary" center>
          {t('more', { count: rows.length })}
        </Text>
      )}
    </Stack>
  );
}

type SearchResultsProps = {
  lookup: Lookup;
  text: string;
  selectedId?: string;
  onOpen: (match: Match) => void;
  onScan: () => void;
};

export function SearchResults({ lookup, text, selectedId, onOpen, onScan }: SearchResultsProps) {
  const styles = useStyles();
  const gutter = useGutter();
  const behaviourOf = (match: Match) => ({ selected: match.id === selectedId, onPress: () => onOpen(match) });
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[gutter, styles.content]}>
      {lookup.offline && <Banner tone="blue" message={t(lookup.partial ? 'savedInPart' : 'savedOnly')} />}
      <QueryState query={lookup}>
        {({ assets, people }) =>
          assets.length + people.length === 0 ? (
            <EmptyState
              icon="search-outline"
              title={t('noMatch.title', { query: text.trim() })}
              message={t('noMatch.message')}
              action={{ label: t('scan.action'), icon: 'barcode-outline', onPress: onScan }}
            />
          ) : (
            <Stack gap="lg" role="region" aria-label={t('found', { count: assets.length + people.length })}>
              <Group
                label={t('assets')}
                rows={assets.map((asset) => (
                  <AssetRow key={asset.id} asset={asset} {...behaviourOf(asset)} />
                ))}
              />
              <Group
                label={t('people')}
                rows={people.map((person) => (
                  <PersonRow key={person.id} person={person} {...behaviourOf(person)} />
                ))}
              />
            </Stack>
          )
        }
      </QueryState>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ space }) => ({
  content: { flexGrow: 1, gap: space.md, paddingTop: space.sm, paddingBottom: space.xl },
}));
