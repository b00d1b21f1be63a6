import { View } from 'react-native';
import type { KeyboardClearanceProps } from './KeyboardClearance';

/** A browser makes room for the keyboard by itself. */
export function KeyboardClearance({ testID, style, children }: KeyboardClearanceProps) {
  return (
    <View testID={testID} style={style}>
      {children}
    </View>
  );
}
