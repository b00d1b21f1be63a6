import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Platform,
  type Role,
  type TextInputProps,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { resumeKeys, useKeyDown } from '@/common/keyboard/keys';
import { createLayers } from './layers';

// What the parts do differently on a phone. `platform.web.ts` is the browser's twin.

export const nativeDriver: boolean = true;

/** A phone waits for a tap before it opens the on-screen keyboard. */
export const focusesSearchOnOpen: boolean = false;

export const keyboardPress: (role: Role, press: () => void) => ViewProps = () => ({});

export const currentPageProps = (current: boolean): ViewProps => ({ 'aria-selected': current });

export const tooltipRef: (text: string) => ((view: unknown) => void) | undefined = () => undefined;

/** Android reads live regions by itself; VoiceOver has to be told. */
export function announce(message: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

/** A phone's screen reader says nothing when an element with the role `alert` appears. */
export function useSpokenAlert(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}

/** A sheet's field may have taken the hardware keyboard's focus with it. */
export function useReturnFocus(): void {
  useEffect(() => resumeKeys, []);
}

/**
 * A value that is held outside a sheet reaches its field one render late. Until then the field shows what was typed,
 * or React Native would put the old text back and move the caret.
 */
export function useTypedText({ value, onChangeText }: TextInputProps): TextInputProps {
  const [typed, setTyped] = useState<string>();
  // eslint-disable-next-line react-hooks/set-state-in-effect -- it joins the render that brings the value
  useLayoutEffect(() => setTyped(undefined), [typed]);
  if (value === undefined) return {};
  return {
    value: typed ?? value,
    onChangeText(text) {
      setTyped(text);
      onChangeText?.(text);
    },
  };
}

const escapeLayers = createLayers();

/** Lets a tablet's Escape key close the modal in front. */
export function useEscape(onClose: () => void): void {
  const topmost = escapeLayers.useIsTopmost();
  useKeyDown((key) => {
    if (key !== 'Escape' || !topmost) return false;
    onClose();
    return true;
  });
}

export const useDocumentTitle: (title: string | undefined) => void = () => undefined;

export const useUnloadWarning: (active: boolean) => void = () => undefined;

export const listboxProps: ViewProps = { role: 'list' };

export const gridCellProps: Pick<ViewProps, 'role'> = { role: 'cell' };

export const scrollbarRoom = {};

/** A multiline field grows by itself here. */
export const useGrowing: (text: string | undefined) => object = () => ({});

export const coveredStyle: ViewStyle = {};

/** Lets Android's Back button undo a mode of the screen in front. Return true when it did. */
export function useBackPress(handler: () => boolean): void {
  const onBack = useEffectEvent(handler);
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => onBack());
    return () => subscription.remove();
  }, [focused]);
}

export { useKeyDown };

export const closeAtOnce = (close: () => void) => close();
