import type { ReactNode } from 'react';
import { Inline, Stack } from '@/common/components';
import { useLayout } from '@/common/theme';

/** A record's buttons: in a row where there is room, and across the screen on a phone. */
export function RecordActions({ children }: { children: ReactNode }) {
  return useLayout().roomy ? <Inline wrap>{children}</Inline> : <Stack gap="sm">{children}</Stack>;
}
