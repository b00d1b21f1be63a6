import { create } from 'zustand';
import { useKeyDown } from '@/common/keyboard/keys';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { Button } from './Button';
import { createLayers } from './layers';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';

type Question = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** Enter confirms, for a question that a shortcut can lead to. */
  byEnter?: boolean;
};
type Asked = Question & { resolve: (confirmed: boolean) => void };

const useAsked = create<{ asked: Asked | null }>(() => ({ asked: null }));
const layers = createLayers();

function answer(confirmed: boolean): void {
  useAsked.getState().asked?.resolve(confirmed);
  useAsked.setState({ asked: null });
}

/** Resolves to true only when the user presses the confirming button. */
export function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => useAsked.setState({ asked: { ...question, resolve } }));
}

function ConfirmByEnter() {
  useKeyDown((key) => {
    if (key === 'Enter') answer(true);
    return key === 'Enter';
  });
  return null;
}

export function ConfirmHost() {
  const { t } = useTranslation(commonStrings);
  const topmost = layers.useIsTopmost();
  const asked = useAsked((state) => state.asked);
  if (!topmost || !asked) return null;
  return (
    <SheetFrame
      testID="confirm"
      title={asked.title}
      onClose={() => answer(false)}
      footer={
        <>
          <Button label={asked.confirmLabel} variant={asked.danger ? 'danger' : 'solid'} onPress={() => answer(true)} />
          <Button label={asked.cancelLabel ?? t('cancel')} variant="tinted" onPress={() => answer(false)} />
        </>
      }
    >
      {asked.byEnter && <ConfirmByEnter />}
      {asked.message ? <Text color="secondary">{asked.message}</Text> : null}
    </SheetFrame>
  );
}
