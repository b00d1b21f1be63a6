import { createNavigatorFactory, StackRouter, useNavigationBuilder } from '@react-navigation/native';
import type { NativeStackNavigatorProps } from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';
import { makeStyles } from '@/common/theme';

/** In a browser the native stack only hides covered screens, yet brings headers that would swell the first download. */
function PlainStack(props: NativeStackNavigatorProps) {
  const styles = useStyles();
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(
    <View style={styles.stack}>
      {state.routes.map(({ key }, index) => (
        <View
          key={key}
          aria-hidden={index !== state.index}
          style={[styles.page, index !== state.index && styles.covered]}
        >
          {descriptors[key]?.render()}
        </View>
      ))}
    </View>,
  );
}

export const Stack: unknown = createNavigatorFactory(PlainStack)();

const useStyles = makeStyles(({ colors }) => ({
  stack: { flex: 1 },
  page: { ...StyleSheet.absoluteFill, backgroundColor: colors.page },
  covered: { display: 'none' },
}));
