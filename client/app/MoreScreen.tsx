import { MenuList, Screen } from '@/common/components';
import { useRegistry } from '@/common/navigation';
import { t } from '@/i18n/en/common';
import { entriesUnderMore } from './menu';

export function MoreScreen() {
  const entries = entriesUnderMore(useRegistry().menu);
  return (
    <Screen readable title={t('frame.more')}>
      <MenuList entries={entries.filter(({ placement }) => placement !== 'footer')} />
      <MenuList entries={entries.filter(({ placement }) => placement === 'footer')} />
    </Screen>
  );
}
