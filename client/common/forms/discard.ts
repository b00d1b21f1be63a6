import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { confirm } from '@/common/components';
import { useUnloadWarning } from '@/common/components/platform';
import { commonStrings } from '@/i18n/en/common';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: commonStrings.t('discard.title'),
    message: commonStrings.t('discard.message'),
    confirmLabel: commonStrings.t('discard.confirm'),
    cancelLabel: commonStrings.t('discard.keep'),
    danger: true,
  });
}

/** Asks before a screen with unsaved text is left. After saving, call the returned function and then navigate. */
export function useDiscardGuard(dirty: boolean, onDiscard?: () => unknown, ask = confirmDiscard): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  useEffect(() => {
    if (dirty) saved.current = false;
  }, [dirty]);
  useUnloadWarning(dirty);
  usePreventRemove(dirty, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    const discard = () => {
      leave();
      onDiscard?.();
    };
    if (saved.current) leave();
    else void ask().then((agreed) => agreed && discard());
  });
  return () => {
    saved.current = true;
  };
}
