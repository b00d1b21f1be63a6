import { View } from 'react-native';
import type { KeyboardClearanceProps } from './KeyboardClearance';

/** In a browser the whole page makes room for the keyboard. */
export function KeyboardClearance({ testID, style, children }: KeyboardClearanceProps) {
  return (
    <View testID={testID} style={style}>
      {children}
    </View>
  );
}
