import { ActionMenu } from '@/common/components';
import { useLayout } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { ticketStrings } from '@/i18n/en/tickets';
import { useRefresh } from '@/sync';

export function ListMenu({ onSelect, onShowKeys }: { onSelect: (() => void) | false; onShowKeys: () => void }) {
  const { t } = useTranslation(ticketStrings);
  const { t: common } = useTranslation(commonStrings);
  const refresh = useRefresh();
  const { roomy } = useLayout();
  return (
    <ActionMenu
      label={t('menu')}
      actions={[
        onSelect && { label: t('bulk.start'), icon: 'checkbox-outline', onPress: onSelect },
        { label: common('refresh'), icon: 'refresh', onPress: () => refresh() },
        roomy && { label: t('keys.title'), icon: 'keypad-outline', onPress: onShowKeys },
      ]}
    />
  );
}
