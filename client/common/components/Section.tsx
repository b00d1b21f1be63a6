import { mapValues } from 'es-toolkit/object/mapValues';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { makeStyles, space } from '@/common/theme';
import { Text } from './Text';

type SectionProps = ViewProps & { title: string; description?: string; action?: ReactNode };

export function Section({ title, description, action, children, style, ...rest }: SectionProps) {
  const styles = useStyles();
  const level = { 'aria-level': 2 };
  return (
    <View style={[styles.section, style]} {...rest}>
      <View style={styles.head}>
        <Text variant="subheading" role="heading" style={styles.title} {...level}>
          {title}
        </Text>
        {action}
      </View>
      {description ? (
        <Text variant="bodySmall" color="secondary">
          {description}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

type StackProps = ViewProps & { gap?: keyof typeof space; grow?: boolean };

// In a browser an inline gap would beat the `rowGap` of a style sheet that is passed in.
const gaps = StyleSheet.create(mapValues(space, (gap) => ({ rowGap: gap, columnGap: gap })));

/** A column with even gaps. */
export function Stack({ gap = 'md', grow, style, ...rest }: StackProps) {
  const styles = useStyles();
  return <View style={[gaps[gap], grow && styles.grow, style]} {...rest} />;
}

/** A row with even gaps, centred vertically. `spread` pushes its children to the two ends. */
export function Inline({
  gap = 'sm',
  wrap,
  spread,
  style,
  ...rest
}: StackProps & { wrap?: boolean; spread?: boolean }) {
  const styles = useStyles();
  return <Stack gap={gap} style={[styles.inline, wrap && styles.wrap, spread && styles.spread, style]} {...rest} />;
}

const useStyles = makeStyles(() => ({
  section: { gap: space.sm },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  grow: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
}));
