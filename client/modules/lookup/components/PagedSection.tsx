import type { ComponentProps, ReactNode } from 'react';
import { OfflineError } from '@/common/api/errors';
import { Button, Card, Loading, QueryState, Section, Text } from '@/common/components';
import { useTranslation } from '@/i18n';
import { lookupStrings } from '@/i18n/en/lookup';

export const Note = ({ children }: { children: string }) => (
  <Text variant="bodySmall" color="secondary">
    {children}
  </Text>
);

type Pages<Item> = ComponentProps<typeof QueryState>['query'] & {
  items?: Item[];
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
};

type PagedSectionProps<Item> = { title: string; none: string; query: Pages<Item>; row: (item: Item) => ReactNode };

/** A list inside a record, which grows by Show more. */
export function PagedSection<Item>({ title, none, query, row }: PagedSectionProps<Item>) {
  const { t } = useTranslation(lookupStrings);
  const list = () =>
    query.items?.length ? (
      <Card flush>
        {query.items.map(row)}
        {query.hasNextPage && (
          <Button variant="text" label={t('showMore')} busy={query.isFetchingNextPage} onPress={query.fetchNextPage} />
        )}
      </Card>
    ) : (
      <Note>{none}</Note>
    );
  return (
    <Section title={title}>
      {query.error instanceof OfflineError ? (
        <Note>{t('notSaved')}</Note>
      ) : (
        <QueryState query={query} loading={<Loading rows={1} />}>
          {list}
        </QueryState>
      )}
    </Section>
  );
}
