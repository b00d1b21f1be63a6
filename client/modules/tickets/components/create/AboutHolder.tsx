import { Checkbox } from '@/common/components';
import { useTranslation } from '@/i18n';
import { assetStrings } from '@/i18n/en/assets';
import { useAsset } from '@/modules/assets/hooks/useAsset';
import type { NewTicketState } from '../../hooks/useNewTicket';

/** A ticket on a device is about its holder, unless this is unticked. */
export function AboutHolder({ ticket: { draft, body } }: { ticket: NewTicketState }) {
  const { t } = useTranslation(assetStrings);
  const asset = useAsset(body.assetId).data;
  if (!asset?.assigned || body.personId || body.followUpOfId) return null;
  const name = asset.assignedPersonName;
  return (
    <Checkbox
      label={name ? t('aboutNamed', { name }) : t('aboutHolder')}
      value={body.personId !== null}
      onChange={(about) => draft.set({ aboutNobody: !about })}
    />
  );
}
