import { IMPORTS } from '@schooldesk/contract/imports/rules';
import { EDITS_ASSETS } from '@schooldesk/contract/assets/rules';
import { EDITS_PEOPLE } from '@schooldesk/contract/people/rules';
import { compact } from 'es-toolkit';
import type { Action } from '@/common/components';
import { useAppNavigation } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { assetStrings } from '@/i18n/en/assets';
import { peopleStrings } from '@/i18n/en/people';

export function useCreateActions(): Action[] {
  const { t: assets } = useTranslation(assetStrings);
  const { t: people } = useTranslation(peopleStrings);
  const navigation = useAppNavigation();
  return compact<Action | false>([
    useAllows(EDITS_ASSETS) && {
      label: assets('add'),
      icon: 'hardware-chip-outline',
      onPress: () => navigation.navigate('NewAsset'),
    },
    useAllows(EDITS_PEOPLE) && {
      label: people('add'),
      icon: 'person-add-outline',
      onPress: () => navigation.navigate('NewPerson'),
    },
    useAllows(IMPORTS) && {
      label: assets('empty.import'),
      icon: 'cloud-upload-outline',
      onPress: () => navigation.navigate('Import'),
    },
  ]);
}
