import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Inline, Text } from '@/common/components';

/** A titled part of a request's work, such as its steps. */
export function WorkPart({ title, progress, children }: { title: string; progress?: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={title}>
      <Inline spread>
        <Text variant="overline" color="secondary">
          {title}
        </Text>
        <Text variant="caption" color="secondary">
          {progress}
        </Text>
      </Inline>
      {children}
    </View>
  );
}
