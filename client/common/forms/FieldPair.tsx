import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useLayout } from '@/common/theme';

/** Two fields that belong together: side by side where there is room. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }) {
  const styles = useStyles();
  const { roomy } = useLayout();
  return (
    <View style={roomy ? styles.row : styles.column}>
      <View style={roomy && styles.half}>{children[0]}</View>
      <View style={roomy && styles.half}>{children[1]}</View>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', gap: space.md },
  column: { gap: space.sm },
  half: { flex: 1 },
}));
