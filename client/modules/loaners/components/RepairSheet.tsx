import { useEffect } from 'react';
import { type Action, ActionSheet } from '@/common/components';
import { toastFailure } from '@/common/toastFailure';
import { useTranslation } from '@/i18n';
import { loanerStrings } from '@/i18n/en/loaners';
import { announceOutcome } from '@/modules/offline/services/wording';
import { useOutbox } from '@/sync';
import {
  askAboutRepair,
  type Repaired,
  repairedItem,
  type RepairQuestion,
  useRepairQuestion,
} from '../services/repairs';

const close = () => askAboutRepair(null);

function Choices(question: RepairQuestion) {
  const { t } = useTranslation(loanerStrings);
  const outbox = useOutbox();
  const { asset, onAnswered } = question;

  async function end(to: Repaired) {
    const { outcomes } = await outbox.enqueue(repairedItem(question, to));
    onAnswered();
    announceOutcome((await outcomes)[0], t('repair.done', { tag: asset.tag }));
  }
  const endAs = (to: Repaired, icon: Action['icon']): Action => ({
    icon,
    label: t(`repair.${to}.action`),
    description: t(`repair.${to}.hint`),
    onPress: () => end(to).catch(toastFailure),
  });

  return (
    <ActionSheet
      title={t('repair.title', { tag: asset.tag })}
      actions={[
        endAs('in_use', 'checkmark-circle-outline'),
        !asset.assigned && endAs('spare', 'file-tray-outline'),
        { icon: 'time-outline', label: t('repair.leave'), description: t('repair.leaveHint'), onPress: onAnswered },
      ]}
      onClose={close}
    />
  );
}

/** Asks whether a ticket's asset is repaired, as `LoanSheet` does about its loaner. */
export function RepairSheet() {
  const question = useRepairQuestion((state) => state.question);
  useEffect(() => close, []);
  return question && <Choices {...question} />;
}
