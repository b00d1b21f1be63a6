import type { ReactNode } from 'react';
import { Inline, Row, Stack, Text } from '@/common/components';

export type RowProps = { selected?: boolean; onPress: () => void };
type Content = { leading: ReactNode; title: string; subtitle: string; pill: ReactNode };

export function RecordRow({ leading, title, subtitle, pill, ...row }: RowProps & Content) {
  return (
    <Row {...row}>
      <Inline gap="md">
        {leading}
        <Stack gap="xxs" grow>
          <Text variant="rowTitle" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="secondary" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {pill}
      </Inline>
    </Row>
  );
}
