import { SCHOOL_LIMITS } from '@schooldesk/contract/schools/rules';
import { useState } from 'react';
import { ApiError } from '@/common/api/client';
import { IconButton, TextField } from '@/common/components';
import { errorMessage } from '@/common/errors';
import { useTranslation } from '@/i18n';
import { schoolStrings } from '@/i18n/en/schools';

type AddByNameProps = { label: string; hint?: string; onAdd: (name: string) => Promise<unknown> };

/** Empties at once and keeps the focus, so that a list can be typed in one go. A refused name comes back. */
export function AddByName({ label, hint, onAdd }: AddByNameProps) {
  const { t } = useTranslation(schoolStrings);
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  async function add() {
    const name = typed.trim();
    if (!name) return;
    setTyped('');
    setError(undefined);
    await onAdd(name).catch((failure: unknown) => {
      const reason = (failure instanceof ApiError && failure.errors?.name) || errorMessage(failure);
      setError(t('notAdded', { name, reason }));
      setTyped((next) => next || name);
    });
  }

  return (
    <TextField
      label={label}
      hint={hint}
      error={error}
      value={typed}
      maxLength={SCHOOL_LIMITS.name}
      autoComplete="off"
      blurOnSubmit={false}
      onChangeText={setTyped}
      onSubmitEditing={() => void add()}
      trailing={<IconButton icon="add" label={t('add', { label })} onPress={() => void add()} />}
    />
  );
}
