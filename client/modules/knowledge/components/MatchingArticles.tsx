import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/common/components';
import { useAppNavigation } from '@/common/navigation';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { knowledgeStrings } from '@/i18n/en/knowledge';
import { useMatchingArticles } from '../hooks/useMatchingArticles';

const MOST_SHOWN = 2;

/** Links for under a field in which someone describes a problem. It takes no room while nothing matches. */
export function MatchingArticles({ sentence }: { sentence: string }) {
  const { t } = useTranslation(knowledgeStrings);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const articles = useMatchingArticles(sentence).slice(0, MOST_SHOWN);
  if (articles.length === 0) return null;
  return (
    <View role="group" aria-label={t('mayHelp')} style={styles.links}>
      {articles.map(({ id, title }) => (
        <Touchable key={id} role="link" style={styles.link} onPress={() => navigation.navigate('Article', { id })}>
          <Icon name="book-outline" size={18} color="action" />
          <Text variant="label" color="action" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <Icon name="chevron-forward" size={18} color="action" />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  links: {
    marginBottom: space.md,
    borderRadius: radius.well,
    backgroundColor: colors.actionTint,
  },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    borderRadius: radius.well,
  },
  title: { flex: 1 },
}));
