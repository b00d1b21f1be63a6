import { useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ViewProps } from 'react-native';

/** `covered` is the padding at the bottom that the keyboard may cover, such as that for the home bar. */
export type KeyboardClearanceProps = ViewProps & { covered: number };

/** Keeps its content above the on-screen keyboard. */
export function KeyboardClearance({ covered, ...view }: KeyboardClearanceProps) {
  const frame = useRef<View>(null);
  const [top, setTop] = useState(0);
  // KeyboardAvoidingView takes its parent for the top of the window, which is wrong in a pane or under a banner.
  const findTop = () => frame.current?.measure((_x, _y, _width, _height, _pageX, pageY) => setTop(pageY));
  return (
    <View ref={frame} onLayout={findTop} style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top - covered} {...view} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
