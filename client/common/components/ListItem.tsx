import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useLayout, type Tone } from '@/common/theme';
import { Icon, IconBadge, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ListItemProps = TouchableProps & {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
};

/** A line of a settings list. Put several in a `<Card flush>`. */
export function ListItem({ title, subtitle, value, icon, tone, leading, trailing, style, ...rest }: ListItemProps) {
  const styles = useStyles();
  const { largeText } = useLayout();
  const shownValue = value ? (
    <Text variant="bodySmall" color="secondary" style={!largeText && styles.value}>
      {value}
    </Text>
  ) : null;
  const content = (
    <>
      {icon ? !largeText && <IconBadge name={icon} tone={tone} /> : leading}
      <View style={styles.words}>
        <Text weight="medium" color={tone === 'red' ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="bodySmall" color="secondary">
            {subtitle}
          </Text>
        ) : null}
        {largeText && shownValue}
      </View>
      {!largeText && shownValue}
      {trailing ?? (rest.onPress && <Icon name="chevron-forward" size={18} color="secondary" />)}
    </>
  );
  return rest.onPress ? (
    <Touchable style={[styles.item, style]} {...rest}>
      {content}
    </Touchable>
  ) : (
    <View testID={rest.testID} style={[styles.item, style]}>
      {content}
    </View>
  );
}

const useStyles = makeStyles(({ space, radius, size }) => ({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.input,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card - space.xs,
  },
  words: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
}));
