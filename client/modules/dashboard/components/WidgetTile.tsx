import type { ReactNode } from 'react';
import { SkeletonBlock, Card, IconBadge, Inline, Text, type IconName } from '@/common/components';
import { makeStyles, space, useLayout, type Tone } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { Updated } from './Updated';
import { WidgetData, type WidgetSource } from './WidgetData';

type WidgetTileProps = WidgetSource & { icon: IconName; tone: Tone; onPress: () => void };

/** A figure that opens the list behind it. */
export function WidgetTile({ icon, tone, onPress, ...source }: WidgetTileProps) {
  const { t: common } = useTranslation(commonStrings);
  const styles = useStyles();
  const { wide } = useLayout();
  const { title, widgetKey } = source;
  const look = { edge: tone, style: [styles.tile, !wide && styles.low], testID: `widget-${widgetKey}` };
  const caption = (
    <Text variant="overline" color="secondary" style={wide && styles.title}>
      {title}
    </Text>
  );
  // On a phone the figure stands beside the badge, which leaves room for the list below the tiles.
  const headed = (figure: ReactNode) => (
    <>
      <Inline wrap>
        <IconBadge solid name={icon} tone={tone} />
        {wide ? caption : figure}
      </Inline>
      {wide ? figure : caption}
    </>
  );
  const loading = (
    <Card
      {...look}
      aria-busy
      aria-label={common('labelled', { label: title, value: common('loading') })}
      onPress={onPress}
    >
      {headed(<SkeletonBlock width={space.xxxl} height={space.xxl} />)}
      <SkeletonBlock width="70%" height={space.lg} />
    </Card>
  );
  return (
    <WidgetData {...source} loading={loading}>
      {({ value, generatedAt }) => (
        <Card {...look} onPress={onPress}>
          {headed(
            <Text variant="display" testID="widget-value">
              {value.toLocaleString()}
            </Text>,
          )}
          <Updated at={generatedAt} />
        </Card>
      )}
    </WidgetData>
  );
}

const useStyles = makeStyles(() => ({
  tile: { flexGrow: 1, justifyContent: 'space-between', gap: space.xs, paddingRight: space.sm },
  low: { paddingVertical: space.md },
  // In a narrow tile the title drops under its badge, so that no word breaks.
  title: { flexGrow: 1, flexBasis: 88 },
}));
