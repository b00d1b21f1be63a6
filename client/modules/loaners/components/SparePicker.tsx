import { errorMessage } from '@/common/errors';
import { useTranslation } from '@/i18n';
import { loanerStrings } from '@/i18n/en/loaners';
import { AssetPickerSheet, type PickedAsset } from '@/modules/assets/components/AssetPicker';
import type { TicketFacts } from '@/modules/tickets/hooks/detail/useTicket';
import { useSpares } from '../services/api';

type SparePickerProps = { ticket: TicketFacts; onPick: (spare: PickedAsset) => void; onClose: () => void };

export function SparePicker({ ticket, ...sheet }: SparePickerProps) {
  const { t } = useTranslation(loanerStrings);
  const { data, error } = useSpares(ticket.id);
  const name = ticket.personId ? ticket.person?.name : ticket.requesterName;
  return (
    <AssetPickerSheet
      {...sheet}
      title={name ? t('lendTo', { name }) : t('lend')}
      offer={{ assets: data?.items, loading: !data && !error, emptyText: error ? errorMessage(error) : t('noSpares') }}
    />
  );
}
