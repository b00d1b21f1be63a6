import { CATEGORY_KINDS, SUGGESTED_CATEGORIES } from '@schooldesk/contract/schools/rules';
import { EmptyState, QueryState, Screen, Section, Stack } from '@/common/components';
import { toastFailure } from '@/common/toastFailure';
import { useTranslation } from '@/i18n';
import { schoolStrings } from '@/i18n/en/schools';
import { AddByName } from '../components/AddByName';
import { EntryList } from '../components/EntryList';
import { useAddSuggestedCategories, useAllCategories, useCreateCategory, useUpdateCategory } from '../services/api';

/** A workspace from before categories gets none unless an admin asks. */
function Suggestion() {
  const { t } = useTranslation(schoolStrings);
  const suggest = useAddSuggestedCategories({ onError: toastFailure });
  return (
    <EmptyState
      icon="pricetags-outline"
      title={t('categories.none')}
      message={t('categories.noneHint', { names: Object.values(SUGGESTED_CATEGORIES).flat().join(', ') })}
      action={{ label: t('categories.suggest'), onPress: () => suggest.mutate({}) }}
    />
  );
}

export function CategoriesScreen() {
  const { t } = useTranslation(schoolStrings);
  const categories = useAllCategories();
  const create = useCreateCategory();
  const update = useUpdateCategory();
  return (
    <Screen readable title={t('categories.title')}>
      <QueryState query={categories}>
        {({ items }) => (
          <Stack>
            {items.length === 0 && <Suggestion />}
            {CATEGORY_KINDS.map((kind) => (
              <Section key={kind} title={t(`kinds.${kind}`)}>
                <EntryList
                  entries={items.filter((category) => category.kind === kind)}
                  title={t('categories.edit')}
                  update={update.mutateAsync}
                />
                <AddByName
                  label={t(`categories.new.${kind}`)}
                  onAdd={(name) => create.mutateAsync({ body: { name, kind } })}
                />
              </Section>
            ))}
          </Stack>
        )}
      </QueryState>
    </Screen>
  );
}
