import { Banner } from '@/common/components';
import { makeStyles } from '@/common/theme';
import { useMinute } from '@/common/useMinute';
import { useTranslation } from '@/i18n';
import { operationsStrings } from '@/i18n/en/operations';
import { View } from 'react-native';
import { useOpenOperations } from '../hooks/useOpenOperations';
import { shownStateOf } from '../looks';
import { useServices } from '../services/api';

/** Tells someone who is about to report a problem what is known to be down. Further outages are a tap away. */
export function OutageNotice() {
  const { t } = useTranslation(operationsStrings);
  const styles = useStyles();
  const open = useOpenOperations();
  const now = useMinute();
  const [first, ...others] = useServices().items?.filter((service) => shownStateOf(service, now) === 'outage') ?? [];
  if (!first) return null;
  const showAll = {
    label: t('outage.others', { count: others.length }),
    onPress: () => open({ tab: 'services', services: 'attention' }),
  };
  return (
    <View style={styles.notice}>
      <Banner
        testID="outage"
        icon="pulse-outline"
        message={t('outage.notice', { service: first.service, message: first.message ?? '' }).trim()}
        action={others.length > 0 ? showAll : undefined}
      />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({ notice: { marginBottom: space.md } }));
