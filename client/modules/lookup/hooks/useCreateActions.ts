import { IMPORTS } from '@schooldesk/contract/imports/rules';
import { EDITS_ASSETS, EDITS_PEOPLE } from '@schooldesk/contract/lookup/rules';
import { compact } from 'es-toolkit';
import type { Action } from '@/common/components';
import { useAppNavigation } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
import { t } from '@/i18n/en/lookup';

export function useCreateActions(): Action[] {
  const navigation = useAppNavigation();
  return compact<Action | false>([
    useAllows(EDITS_ASSETS) && {
      label: t('asset.add'),
      icon: 'hardware-chip-outline',
      onPress: () => navigation.navigate('NewAsset'),
    },
    useAllows(EDITS_PEOPLE) && {
      label: t('person.add'),
      icon: 'person-add-outline',
      onPress: () => navigation.navigate('NewPerson'),
    },
    useAllows(IMPORTS) && {
      label: t('empty.import'),
      icon: 'cloud-upload-outline',
      onPress: () => navigation.navigate('Import'),
    },
  ]);
}
