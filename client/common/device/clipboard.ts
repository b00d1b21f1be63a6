import { setStringAsync } from 'expo-clipboard';
import { toast } from '@/common/components/toast';
import { t } from '@/i18n/en/common';

/** Copies the text, and says whether that worked. */
export async function copyText(text: string): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  if (copied) toast.success(t('copied'));
  else toast.error(t('error.copy'));
}
