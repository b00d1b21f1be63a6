import { CommonActions, useNavigation } from '@react-navigation/native';
import { EmptyState, Screen } from '@/common/components';
import { useRegistry } from '@/common/navigation';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { HOME, screenNamed } from './routes';

export function NotFoundScreen() {
  const { t } = useTranslation(commonStrings);
  const navigation = useNavigation();
  const home = screenNamed(useRegistry().screens, HOME);
  return (
    <Screen title={t('frame.notFoundTitle')} testID="not-found-screen">
      <EmptyState
        icon="compass-outline"
        title={t('frame.nothingHere')}
        message={t('frame.notFound')}
        action={home && { label: t('frame.home'), onPress: () => navigation.dispatch(CommonActions.navigate(HOME)) }}
      />
    </Screen>
  );
}
