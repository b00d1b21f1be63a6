import { maxBy } from 'es-toolkit/array/maxBy';
import { View } from 'react-native';
import { makeStyles, useLayout } from '@/common/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

type TabsProps<Value> = {
  tabs: readonly { value: Value; label: string; testID?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  label?: string;
};

export function Tabs<Value extends string>({ tabs, value, onChange, label }: TabsProps<Value>) {
  const styles = useStyles();
  const { largeText } = useLayout();
  // A mouse cannot swipe to a tab that is cut off. Short of room, the longest phrase takes two lines, or the tabs wrap.
  const phrases = tabs.filter((tab) => tab.label.includes(' '));
  const yielding = maxBy(phrases, (tab) => tab.label.length);
  return (
    <View role="tablist" aria-label={label} style={[styles.list, (largeText || !yielding) && styles.wraps]}>
      {tabs.map((tab) => {
        const active = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={active}
            testID={tab.testID}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, tab === yielding && styles.shrinks, active && styles.active]}
            hoverStyle={!active && styles.hovered}
          >
            <Text variant="label" weight={active ? 'semibold' : 'medium'} color={active ? 'action' : 'secondary'}>
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, size }) => ({
  list: {
    flexDirection: 'row',
    columnGap: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  wraps: { flexWrap: 'wrap' },
  shrinks: { flexShrink: 1 },
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: size.touch,
    minWidth: size.touch,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
    outlineOffset: -2,
  },
  active: { borderBottomColor: colors.action },
  hovered: { borderBottomColor: colors.border },
}));
