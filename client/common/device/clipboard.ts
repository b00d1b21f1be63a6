import { setStringAsync } from 'expo-clipboard';
import { toast } from '@/common/components/toast';
import { commonStrings } from '@/i18n/en/common';

/** Copies the text, and says whether that worked. */
export async function copyText(text: string): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  if (copied) toast.success(commonStrings.t('copied'));
  else toast.error(commonStrings.t('error.copy'));
}
