import { PLANS_RECURRING } from '@schooldesk/contract/recurring/rules';
import { ActionMenu } from '@/common/components';
import { useAppNavigation } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
import { useLayout } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { exportStrings } from '@/i18n/en/exports';
import { recurringStrings } from '@/i18n/en/recurring';
import { ticketStrings } from '@/i18n/en/tickets';
import { saveList } from '@/modules/exports/services/downloads';
import { type ListView, queryOf } from '../../services/list/listView';

type ListMenuProps = {
  exportable: ListView | false;
  onSelect: (() => void) | false;
  onRefresh: () => void;
  onShowKeys: () => void;
};

export function ListMenu({ exportable, onSelect, onRefresh, onShowKeys }: ListMenuProps) {
  const { t } = useTranslation(ticketStrings);
  const { t: common } = useTranslation(commonStrings);
  const { t: recurring } = useTranslation(recurringStrings);
  const { t: exports } = useTranslation(exportStrings);
  const navigation = useAppNavigation();
  const plans = useAllows(PLANS_RECURRING);
  const { roomy } = useLayout();
  return (
    <ActionMenu
      label={t('menu')}
      actions={[
        onSelect && { label: t('bulk.start'), icon: 'checkbox-outline', onPress: onSelect },
        { label: common('refresh'), icon: 'refresh', onPress: onRefresh },
        exportable && {
          label: exports('csv'),
          description: exports('ticketsHint'),
          icon: 'download-outline',
          onPress: () => saveList('tickets', queryOf(exportable)),
        },
        plans && { label: recurring('title'), icon: 'repeat-outline', onPress: () => navigation.navigate('Recurring') },
        roomy && { label: t('keys.title'), icon: 'keypad-outline', onPress: onShowKeys },
      ]}
    />
  );
}
