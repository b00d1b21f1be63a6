import type { Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles, size, styleBy, useTheme, type Tone } from '@/common/theme';
import { currentPageProps } from './platform';
import { Touchable } from './Touchable';

type CardProps = ViewProps & {
  /** The colour of the left edge, which tapers round the corners. */
  edge?: Tone;
  selected?: boolean;
  /** Drops the padding, for a card of `ListItem`s. */
  flush?: boolean;
  onPress?: () => unknown;
  onLongPress?: () => void;
  ref?: Ref<View>;
};

const edged = styleBy((borderLeftColor: string) => ({ borderLeftWidth: size.edge, borderLeftColor }));

export function Card({ edge, selected, flush, onPress, onLongPress, style, ...rest }: CardProps) {
  const { tones } = useTheme();
  const styles = useStyles();
  const look = [
    styles.card,
    flush && styles.flush,
    edge && edged(tones[edge].solid),
    selected && styles.selected,
    style,
  ];
  if (!onPress) return <View style={look} {...rest} />;
  return (
    <Touchable
      onPress={onPress}
      onLongPress={onLongPress}
      style={look}
      hoverStyle={selected ? styles.selected : styles.hovered}
      {...(selected && currentPageProps(true))}
      {...rest}
    />
  );
}

/** A card at list density. */
export function Row({ style, ...rest }: CardProps) {
  const styles = useStyles();
  return <Card style={[styles.row, style]} {...rest} />;
}

const useStyles = makeStyles(({ colors, space, radius, shadows }) => ({
  card: { ...shadows.card, gap: space.sm, padding: space.lg, borderRadius: radius.card, backgroundColor: colors.card },
  flush: { gap: 0, padding: space.xs },
  row: { gap: space.xs, minHeight: size.touch, padding: space.md, borderRadius: radius.row },
  hovered: { backgroundColor: colors.well },
  selected: { backgroundColor: colors.actionTint, boxShadow: `0 0 0 2px ${colors.action}` },
}));
