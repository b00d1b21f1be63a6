import { FiberProvider, useContextBridge } from 'its-fine';
import { Component, type ReactNode, useEffect, useEffectEvent, useId, useLayoutEffect, useRef, useState } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  type GestureResponderEvent,
  type HostInstance,
  Keyboard,
  StyleSheet,
  View,
} from 'react-native';
import { create } from 'zustand';

// A phone's sheets are plain views over the app. iOS drops a `Modal`, a picker or a share sheet that opens while
// another `Modal` is open beside it, or still closing. `SheetHost.web.tsx` is the browser's twin.

export type HostedProps = { title: string; onClose: () => void; children: ReactNode };

/** In the order that they opened. */
const useSheets = create<Map<string, ReactNode>>(() => new Map());

function changeSheets(change: (sheets: Map<string, ReactNode>) => unknown): void {
  const sheets = new Map(useSheets.getState());
  change(sheets);
  useSheets.setState(sheets, true);
}

/** The control last pressed in the app, then in each open sheet. So a menu's button is the opener of its item's sheet. */
const openers: (HostInstance | undefined)[] = [];

export function notePress(event?: GestureResponderEvent): void {
  openers[useSheets.getState().size] = event?.currentTarget;
}

/** Mounted once, around the app. A screen reader finds only what is in front, and comes back to where it was. */
export function SheetHost({ children }: { children: ReactNode }) {
  const sheets = [...useSheets()];
  useEffect(() => {
    openers.length = sheets.length + 1;
    const opener = openers.at(-1);
    if (opener?.isConnected) AccessibilityInfo.sendAccessibilityEvent(opener, 'focus');
  }, [sheets.length]);
  return (
    <FiberProvider>
      <View collapsable={false} aria-hidden={sheets.length > 0} style={styles.fill}>
        {children}
      </View>
      {sheets.map(([id, sheet], position) => (
        <Layer key={id} inFront={position === sheets.length - 1}>
          {sheet}
        </Layer>
      ))}
    </FiberProvider>
  );
}

function Layer({ inFront, children }: { inFront: boolean; children: ReactNode }) {
  const view = useRef<View>(null);
  useEffect(() => {
    if (inFront && view.current) AccessibilityInfo.sendAccessibilityEvent(view.current, 'focus');
  }, [inFront]);
  return (
    <View ref={view} collapsable={false} aria-hidden={!inFront} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

/** Draws its children in the host, with the contexts and the error boundary of the place where it stands. */
export function Hosted({ onClose, children }: HostedProps): null {
  const id = useId();
  const Contexts = useContextBridge();
  const [failure, setFailure] = useState<Error>();
  const fail = (error: Error) => setFailure(error);
  const goBack = useEffectEvent(onClose);

  // After every render, since a context may be all that changed.
  useLayoutEffect(() => {
    const sheet = (
      <ErrorRelay onError={fail}>
        <Contexts>{children}</Contexts>
      </ErrorRelay>
    );
    changeSheets((sheets) => sheets.set(id, sheet));
  });

  useLayoutEffect(() => {
    // Otherwise typing would go on in a field that is now covered.
    Keyboard.dismiss();
    // The latest listener is asked first.
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => {
      back.remove();
      changeSheets((sheets) => sheets.delete(id));
    };
  }, [id]);

  if (failure) throw failure;
  return null;
}

class ErrorRelay extends Component<{ onError: (error: Error) => void; children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override componentDidCatch(error: Error) {
    this.props.onError(error);
  }

  override render() {
    return !this.state.failed && this.props.children;
  }
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
