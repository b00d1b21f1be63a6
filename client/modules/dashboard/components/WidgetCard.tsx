import type { WidgetSnapshot } from '@schooldesk/contract/dashboard/schemas';
import type { ReactNode } from 'react';
import { Bone, Card, Icon, Text, Touchable } from '@/common/components';
import { makeStyles, space } from '@/common/theme';
import { t } from '@/i18n/en/dashboard';
import { WidgetData, type WidgetSource } from './WidgetData';

type WidgetCardProps = WidgetSource & {
  /** Opens the list behind the widget, from its heading. */
  onPress: () => void;
  children: (snapshot: WidgetSnapshot) => ReactNode;
};

/** A widget with lines of its own under a heading. */
export function WidgetCard({ onPress, children, ...source }: WidgetCardProps) {
  const styles = useStyles();
  const { title, widgetKey } = source;
  const card = (content: ReactNode, updated?: string) => (
    <Card testID={`widget-${widgetKey}`} style={styles.card}>
      <Touchable role="link" accessibilityHint={t('open', { title })} style={styles.heading} onPress={onPress}>
        <Text variant="subheading" style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color="secondary">
          {updated}
        </Text>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </Touchable>
      {content}
    </Card>
  );
  const bones = (
    <>
      <Bone width="80%" height={space.xl} />
      <Bone width="60%" height={space.xl} />
    </>
  );
  return (
    <WidgetData {...source} loading={card(bones)}>
      {(snapshot, updated) => card(children(snapshot), updated)}
    </WidgetData>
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
  title: { flex: 1 },
}));
