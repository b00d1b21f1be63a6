import { View, type DimensionValue } from 'react-native';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { Row } from './Card';

export function SkeletonBlock({ width = '100%', height = 12 }: { width?: DimensionValue; height?: number }) {
  const styles = useStyles();
  return <View style={[styles.bone, { width, height }]} />;
}

const TITLE_WIDTHS = ['72%', '55%', '84%'] as const;

/** Stands in for rows while they load. */
export function Loading({ rows = 6 }: { rows?: number }) {
  const { t } = useTranslation(commonStrings);
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} testID="loading" style={styles.list}>
      {Array.from({ length: rows }, (_, index) => (
        <Row key={index} style={[styles.row, { opacity: 1 - index / (rows + 1) }]}>
          <SkeletonBlock width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} height={16} />
          <SkeletonBlock width="36%" />
        </Row>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  bone: { borderRadius: radius.control, backgroundColor: colors.divider },
  list: { gap: space.sm },
  row: { gap: space.md },
}));
