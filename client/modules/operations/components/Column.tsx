import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip, IconButton, Inline, Stack, Text, useGutter } from '@/common/components';
import { makeStyles } from '@/common/theme';

interface ColumnProps {
  /** Left out where a tab names the list. */
  title?: string;
  /** The labels of the list's usual view and of its other one. */
  views: [string, string];
  other: boolean;
  onView: (other: boolean) => void;
  add?: { label: string; onPress: () => void };
  children: ReactNode;
}

/** The heading and filter over one of the two lists of Operations. */
export function Column({ title, views, other, onView, add, children }: ColumnProps) {
  const styles = useStyles();
  const gutter = useGutter();
  return (
    <View style={styles.column}>
      <Stack gap="xs" style={gutter}>
        {title && (
          <Text variant="subheading" role="heading">
            {title}
          </Text>
        )}
        <Inline>
          <Inline grow wrap>
            <Chip label={views[0]} selected={!other} onPress={() => onView(false)} />
            <Chip label={views[1]} selected={other} onPress={() => onView(true)} />
          </Inline>
          {add && <IconButton icon="add" color="action" style={styles.add} {...add} />}
        </Inline>
      </Stack>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  column: { flex: 1, minWidth: 0, gap: space.xs, paddingTop: space.xs },
  add: { backgroundColor: colors.actionTint },
}));
