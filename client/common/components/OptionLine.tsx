import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, type Tone } from '@/common/theme';
import { Icon, type IconName } from './Icon';
import { KeyHint } from './Pill';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export type OptionLook = {
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Shown at the end of the line, such as a count. */
  detail?: string;
  /** One key that picks it. */
  shortcut?: string;
  testID?: string;
};

type OptionLineProps = TouchableProps & {
  option: OptionLook;
  highlighted?: boolean;
  mark?: IconName;
  danger?: boolean;
};

export function OptionLine({ option, highlighted, mark, danger, ...rest }: OptionLineProps) {
  const styles = useStyles();
  const ink = danger ? 'danger' : 'text';
  return (
    <Touchable
      aria-label={option.description ? `${option.label}, ${option.description}` : option.label}
      testID={option.testID}
      style={[styles.line, highlighted && styles.highlighted]}
      {...rest}
    >
      {option.icon ? <Icon name={option.icon} tone={option.tone} color={ink} /> : option.leading}
      <View style={styles.words}>
        <Text color={ink}>{option.label}</Text>
        {option.description ? (
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {option.description}
          </Text>
        ) : null}
      </View>
      {mark && <Icon name={mark} color="action" />}
      {option.detail ? (
        <Text variant="label" color="secondary">
          {option.detail}
        </Text>
      ) : null}
      {option.shortcut ? <KeyHint label={option.shortcut} /> : null}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch + space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.well,
    outlineOffset: -2,
  },
  highlighted: { backgroundColor: colors.actionTint },
  words: { flex: 1 },
}));
