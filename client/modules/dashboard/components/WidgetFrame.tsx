import type { ReactNode } from 'react';
import { SkeletonBlock, Card, Icon, Inline, Text, Touchable } from '@/common/components';
import { makeStyles, space } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { dashboardStrings } from '@/i18n/en/dashboard';
import { Updated } from './Updated';

type WidgetFrameProps = {
  widgetKey: string;
  title: string;
  /** Left out while it loads. */
  updatedAt?: string | number;
  onPress: () => void;
  children?: ReactNode;
};

/** A card whose heading opens the list behind it. */
export function WidgetFrame({ widgetKey, title, updatedAt, onPress, children }: WidgetFrameProps) {
  const { t } = useTranslation(dashboardStrings);
  const styles = useStyles();
  return (
    <Card testID={`widget-${widgetKey}`} aria-busy={!updatedAt} style={styles.card}>
      <Touchable role="link" accessibilityHint={t('open', { title })} style={styles.heading} onPress={onPress}>
        <Inline wrap spread grow gap="xs">
          <Text variant="subheading">{title}</Text>
          {updatedAt ? <Updated at={updatedAt} /> : null}
        </Inline>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </Touchable>
      {updatedAt ? (
        children
      ) : (
        <>
          <SkeletonBlock width="80%" height={space.xl} />
          <SkeletonBlock width="60%" height={space.xl} />
        </>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ radius, size }) => ({
  card: { flexGrow: 1, gap: space.xs, paddingTop: space.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.touch,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.well,
  },
}));
