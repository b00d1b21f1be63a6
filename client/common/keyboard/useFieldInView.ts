import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type View } from 'react-native';
import { isSheetOpen } from '@/common/components/layers';
import { space } from '@/common/theme';

/** Room for the field's error line. */
const MARGIN = space.xxl;

function revealFocusedField(scroller: ScrollView, content: View): void {
  const field = TextInput.State.currentlyFocusedInput();
  // Measuring never calls back for a field outside the scrolling content, such as one in a footer.
  field?.measureLayout(content, (_left, offset, _width, height) => {
    field.measureInWindow((_x, fieldTop) => {
      scroller.getNativeScrollRef()?.measureInWindow((_x, top, _width, room) => {
        const needed = Math.min(height + MARGIN, room);
        if (fieldTop + needed > top + room) scroller.scrollTo({ y: offset + needed - room });
      });
    });
  });
}

/**
 * Props for a `ScrollView` that the on-screen keyboard shortens, which keep the focused field in what is left. iOS
 * does that by itself only for a field of one line.
 */
export function useFieldInView(place: 'screen' | 'sheet') {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      // A screen stays still under a sheet.
      if (place === 'screen' && isSheetOpen()) return;
      if (scroller.current && content.current) revealFocusedField(scroller.current, content.current);
    });
    return () => subscription.remove();
  }, [place]);
  return { ref: scroller, innerViewRef: content as RefObject<View> };
}
