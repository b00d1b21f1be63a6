import { ScrollView, View } from 'react-native';
import { makeStyles } from '@/common/theme';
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
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <View role="tablist" aria-label={label} style={styles.list}>
        {tabs.map((tab) => {
          const active = tab.value === value;
          return (
            <Touchable
              key={tab.value}
              role="tab"
              aria-selected={active}
              testID={tab.testID}
              onPress={() => onChange(tab.value)}
              style={[styles.tab, active && styles.active]}
              hoverStyle={!active && styles.hovered}
            >
              <Text variant="label" weight={active ? 'semibold' : 'medium'} color={active ? 'action' : 'secondary'}>
                {tab.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, space, size }) => ({
  scroller: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colors.divider },
  list: { flexDirection: 'row', gap: space.lg },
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
