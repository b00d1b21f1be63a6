import { useState } from 'react';
import { type IconName, toast } from '@/common/components';
import { saveFile } from '@/common/device/saveFile';
import { errorMessage } from '@/common/errors';
import { useTranslation } from '@/i18n';
import { attachmentStrings } from '@/i18n/en/attachments';
import type { StoredFile } from '@/sync';
import { fetchContent } from '../services/content';
import { SAVE_ACTION } from '../services/platform';

const ICONS = { share: 'share-outline', download: 'download-outline' } satisfies Record<string, IconName>;

/** Downloads a server's file in a browser, and opens the share sheet for it on a phone. */
export function useSaveFile({ id, name, mimeType }: StoredFile) {
  const { t } = useTranslation(attachmentStrings);
  const [saving, setSaving] = useState(false);
  async function save() {
    if (saving) return;
    setSaving(true);
    try {
      await saveFile({ name, mimeType, content: await fetchContent(id, 'content') });
    } catch (error) {
      toast.error(errorMessage(error));
    }
    setSaving(false);
  }
  return { save, saving, label: t(SAVE_ACTION, { name }), icon: ICONS[SAVE_ACTION] };
}
