import type { ReactNode } from 'react';
import { Inline, Text } from '@/common/components';
import { makeStyles } from '@/common/theme';

export function RecordHeading({ name, children }: { name: string; children: ReactNode }) {
  const styles = useStyles();
  const level = { 'aria-level': 2 };
  return (
    <Inline spread>
      <Text variant="title" role="heading" selectable style={styles.name} {...level}>
        {name}
      </Text>
      {children}
    </Inline>
  );
}

const useStyles = makeStyles(() => ({ name: { flex: 1 } }));
