import { MenuList, Screen } from '@/common/components';
import { useMenu } from '@/common/navigation';
import { useTranslation } from '@/i18n';
import { administrationStrings } from '@/i18n/en/administration';

export function AdministrationScreen() {
  const { t } = useTranslation(administrationStrings);
  return (
    <Screen readable title={t('title')}>
      <MenuList entries={useMenu('administration')} />
    </Screen>
  );
}
