import { Dimensions } from 'react-native';

/** How many times larger than designed the user has made text. */
export const textScale = (): number => Dimensions.get('window').fontScale;

/** The system reports a new text size as a change of the window, which is followed anyway. */
export const onTextScaleChange: (listener: () => void) => void = () => undefined;
