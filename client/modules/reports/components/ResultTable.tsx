import type { ReportResult } from '@schooldesk/contract/reports/schemas';
import { View } from 'react-native';
import { Card, Text } from '@/common/components';
import { makeStyles } from '@/common/theme';

export function ResultTable({ result: { columns, rows } }: { result: ReportResult }) {
  const styles = useStyles();
  const [group, figure] = columns;
  return (
    <Card>
      <View role="table" aria-label={figure}>
        <View role="row" style={styles.row}>
          <Text role="columnheader" variant="label" style={styles.group}>
            {group}
          </Text>
          <Text role="columnheader" variant="label" style={styles.figure}>
            {figure}
          </Text>
        </View>
        {rows.map(([label, value], position) => (
          <View key={position} role="row" style={[styles.row, styles.ruled]}>
            <Text role="cell" variant="bodySmall" style={styles.group}>
              {label}
            </Text>
            <Text role="cell" variant="bodySmall">
              {value.toLocaleString()}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  row: { flexDirection: 'row', gap: space.lg, paddingVertical: space.sm },
  ruled: { borderTopWidth: 1, borderTopColor: colors.divider },
  group: { flex: 1 },
  figure: { maxWidth: '60%', textAlign: 'right' },
}));
