import { ActionMenu } from '@/common/components';
import { useLayout } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { ticketStrings } from '@/i18n/en/tickets';

type ListMenuProps = { onSelect: (() => void) | false; onRefresh: () => void; onShowKeys: () => void };

export function ListMenu({ onSelect, onRefresh, onShowKeys }: ListMenuProps) {
  const { t } = useTranslation(ticketStrings);
  const { t: common } = useTranslation(commonStrings);
  const { roomy } = useLayout();
  return (
    <ActionMenu
      label={t('menu')}
      actions={[
        onSelect && { label: t('bulk.start'), icon: 'checkbox-outline', onPress: onSelect },
        { label: common('refresh'), icon: 'refresh', onPress: onRefresh },
        roomy && { label: t('keys.title'), icon: 'keypad-outline', onPress: onShowKeys },
      ]}
    />
  );
}
