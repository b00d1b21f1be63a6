import { Linking, type TextInputKeyPressEvent, type TextProps, type TextStyle } from 'react-native';
import { toast } from '@/common/components';
import { t } from '@/i18n/en/ticket';

// What the ticket screen does differently on a phone. `platform.web.ts` is the browser's twin.

/** A multiline field grows by itself here. */
export const growingStyle: TextStyle = {};

export type Chord = 'send' | 'sendAndResolve' | 'leave';

/** A field here is not told of modifier keys; hardware keys reach the pane through its handle. */
export const chordOf: (event: TextInputKeyPressEvent) => Chord | undefined = () => undefined;

export const linkProps = (url: string): TextProps => ({
  onPress: () => void Linking.openURL(url).catch(() => toast.error(t('link.failed'))),
});
