import { MenuList, Screen } from '@/common/components';
import { useRegistry } from '@/common/navigation';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { entriesUnderMore } from './menu';

export function MoreScreen() {
  const { t } = useTranslation(commonStrings);
  const entries = entriesUnderMore(useRegistry().menu);
  return (
    <Screen readable title={t('frame.more')}>
      <MenuList entries={entries.filter(({ placement }) => placement !== 'footer')} />
      <MenuList entries={entries.filter(({ placement }) => placement === 'footer')} />
    </Screen>
  );
}
