import type { Sent } from '@schooldesk/contract/endpoints';
import type { Ticket } from '@schooldesk/contract/tickets/schemas';
import { create } from 'zustand';
import { newId } from '@/common/storage/ids';
import { loanerStrings } from '@/i18n/en/loaners';
import type { AssetSummary } from '@/modules/lookup/services/savedRecords';
import { outboxTargetOf } from '@/modules/tickets/services/changes';
import type { NewItem } from '@/sync';

export const REPAIRED = 'POST /tickets/:id/repaired';
export type Repaired = Sent<typeof REPAIRED, 'body'>['to'];

export interface RepairQuestion {
  ticket: Pick<Ticket, 'id'>;
  asset: AssetSummary;
  /** Called once the user has chosen and the choice is stored. */
  onAnswered: () => void;
}

export const repairedItem = ({ ticket, asset }: RepairQuestion, to: Repaired): NewItem => ({
  ...outboxTargetOf(ticket.id),
  key: newId(),
  endpoint: REPAIRED,
  body: { assetId: asset.id, to },
  label: loanerStrings.t('repair.done', { tag: asset.tag }),
});

export const useRepairQuestion = create<{ question: RepairQuestion | null }>(() => ({ question: null }));
export const askAboutRepair = (question: RepairQuestion | null) => useRepairQuestion.setState({ question });
