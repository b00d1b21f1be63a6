import { MenuList, Screen } from '@/common/components';
import { useMenu } from '@/common/navigation';
import { t } from '@/i18n/en/administration';

export function AdministrationScreen() {
  return (
    <Screen readable title={t('title')}>
      <MenuList entries={useMenu('administration')} />
    </Screen>
  );
}
