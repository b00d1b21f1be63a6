import type { CategoryKind } from '@schooldesk/contract/schools/rules';
import type { Category } from '@schooldesk/contract/schools/schemas';
import { View } from 'react-native';
import { Chip } from '@/common/components';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { schoolStrings } from '@/i18n/en/schools';
import { useCategories } from '../hooks/useCategories';

interface CategoryChipsProps {
  kind?: CategoryKind;
  value: string | null | undefined;
  /** Null when the chosen chip is pressed again. */
  onChange: (category: Category | null) => void;
}

/** Renders nothing when there is no category to offer. */
export function CategoryChips({ kind, value, onChange }: CategoryChipsProps) {
  const { t } = useTranslation(schoolStrings);
  const styles = useStyles();
  const offered = useCategories().active.filter((category) => !kind || category.kind === kind);
  if (offered.length === 0) return null;
  return (
    <View role="group" aria-label={t('category')} style={styles.chips}>
      {offered.map((category) => (
        <Chip
          key={category.id}
          label={category.name}
          selected={category.id === value}
          onPress={() => onChange(category.id === value ? null : category)}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
}));
