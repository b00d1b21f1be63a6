import { useState } from 'react';
import { Button, Sheet, TextField } from '@/common/components';
import { confirmDiscard } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { offlineStrings } from '@/i18n/en/offline';
import type { OutboxItem } from '@/sync';
import { editableOf } from '@/sync/outbox/renewal';
import { useUnsentActions } from '../hooks/useUnsentActions';

export function EditSheet({ item, onClose }: { item: OutboxItem; onClose: () => void }) {
  const { t } = useTranslation(offlineStrings);
  const actions = useUnsentActions();
  const original = editableOf(item)?.words ?? '';
  const [text, setText] = useState(original);
  const [error, setError] = useState<string>();

  const close = async () => {
    if (text === original || (await confirmDiscard())) onClose();
  };
  const send = async () => {
    if (!text.trim()) setError(t('edit.required'));
    else if (await actions.retry(item, text)) onClose();
  };

  return (
    <Sheet
      large
      title={t('edit.title')}
      onClose={() => void close()}
      footer={<Button label={t('edit.send')} onPress={send} />}
    >
      <TextField
        autoFocus
        multiline
        lines={6}
        label={t('edit.label')}
        hint={item.refusal?.detail}
        error={error}
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          setError(undefined);
        }}
      />
    </Sheet>
  );
}
