import { useEffect } from 'react';
import { type Action, ActionSheet } from '@/common/components';
import { toastFailure } from '@/common/toastFailure';
import { useTranslation } from '@/i18n';
import { loanerStrings } from '@/i18n/en/loaners';
import { announceOutcome } from '@/modules/offline/services/wording';
import { useOutbox } from '@/sync';
import { useLoanerName } from '../hooks/useLoan';
import { askAboutLoan, type Ending, endingItem, type LoanQuestion, useLoanQuestion } from '../services/endings';

const close = () => askAboutLoan(null);

function Choices({ onOpenRecord, onAnswered, ...loan }: LoanQuestion) {
  const { t } = useTranslation(loanerStrings);
  const outbox = useOutbox();
  const loaner = useLoanerName(loan.loanerId);

  async function end(ending: Ending) {
    const { outcomes } = await outbox.enqueue(endingItem(loan, ending));
    onAnswered?.();
    announceOutcome((await outcomes)[0], t(`${ending}.done`, { loaner }));
  }
  const endBy = (ending: Ending, icon: Action['icon']): Action => ({
    icon,
    label: t(`${ending}.action`),
    description: t(`${ending}.hint`),
    onPress: () => end(ending).catch(toastFailure),
  });

  return (
    <ActionSheet
      title={onAnswered ? t('stillOut', { loaner }) : loaner}
      actions={[
        endBy('back', 'swap-horizontal'),
        endBy('kept', 'checkmark-circle-outline'),
        onAnswered && {
          icon: 'time-outline',
          label: t('leaveOut'),
          description: t('leaveOutHint'),
          onPress: onAnswered,
        },
        onOpenRecord && { icon: 'hardware-chip-outline', label: t('open'), onPress: onOpenRecord },
      ]}
      onClose={close}
    />
  );
}

/** Asks what becomes of a loaner. It stands outside the ticket's screen, where several controls can resolve. */
export function LoanSheet() {
  const question = useLoanQuestion((state) => state.question);
  // The next user must not find this one's question.
  useEffect(() => close, []);
  return question && <Choices {...question} />;
}
