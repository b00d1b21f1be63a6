import { Linking, type TextProps } from 'react-native';
import { toast } from '@/common/components';
import { commonStrings } from '@/i18n/en/common';

export const openLink = (url: string) =>
  void Linking.openURL(url).catch(() => toast.error(commonStrings.t('linkFailed')));

/** Makes a piece of text open an outside address. */
export const linkProps = (url: string): TextProps => ({ onPress: () => openLink(url) });
