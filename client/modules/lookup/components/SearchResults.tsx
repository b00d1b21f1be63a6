import { assetFields, personFields, rankFor } from '@schooldesk/contract/lookup/matching';
import { LOOKUP_LIMITS } from '@schooldesk/contract/lookup/rules';
import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Banner, EmptyState, QueryState, Stack, Text, useGutter } from '@/common/components';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { assetStrings } from '@/i18n/en/assets';
import { lookupStrings } from '@/i18n/en/lookup';
import { AssetRow } from '@/modules/assets/components/AssetRow';
import { PersonRow } from '@/modules/people/components/PersonRow';
import type { Lookup, Matches } from '../hooks/useLookup';
import type { Match } from '../hooks/useScanToOpen';

export function GroupLabel({ label }: { label: string }) {
  const level = { 'aria-level': 2 };
  return (
    <Text variant="overline" color="secondary" role="heading" {...level}>
      {label}
    </Text>
  );
}

function Group({ label, rows }: { label: string; rows: ReactNode[] }) {
  const { t } = useTranslation(lookupStrings);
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

type Choosing = { text: string; selectedId?: string; onOpen: (match: Match) => void };

/** The group with the best match leads, so that Ada is not listed under twenty adapters. */
function Groups({ assets, people, text, selectedId, onOpen }: Matches & Choosing) {
  const { t } = useTranslation(lookupStrings);
  const behaviourOf = (match: Match) => ({ selected: match.id === selectedId, onPress: () => onOpen(match) });
  const rankOf = rankFor(text);
  const groups = [
    {
      label: t('assets'),
      rank: Math.min(...assets.map((asset) => rankOf(assetFields(asset)))),
      rows: assets.map((asset) => <AssetRow key={asset.id} asset={asset} {...behaviourOf(asset)} />),
    },
    {
      label: t('people'),
      rank: Math.min(...people.map((person) => rankOf(personFields(person)))),
      rows: people.map((person) => <PersonRow key={person.id} person={person} {...behaviourOf(person)} />),
    },
  ];
  return (
    <Stack gap="lg" role="region" aria-label={t('found', { count: assets.length + people.length })}>
      {sortBy(groups, ['rank']).map(({ label, rows }) => (
        <Group key={label} label={label} rows={rows} />
      ))}
    </Stack>
  );
}

type SearchResultsProps = Choosing & { lookup: Lookup; onScan: () => void };

export function SearchResults({ lookup, text, selectedId, onOpen, onScan }: SearchResultsProps) {
  const { t } = useTranslation(lookupStrings);
  const { t: assetText } = useTranslation(assetStrings);
  const styles = useStyles();
  const gutter = useGutter();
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
              action={{ label: assetText('scan.action'), icon: 'barcode-outline', onPress: onScan }}
            />
          ) : (
            <Groups {...{ assets, people, text, selectedId, onOpen }} />
          )
        }
      </QueryState>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ space }) => ({
  content: { flexGrow: 1, gap: space.md, paddingTop: space.sm, paddingBottom: space.xl },
}));
