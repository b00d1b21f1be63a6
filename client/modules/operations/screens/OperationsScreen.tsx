import { MANAGES_OPERATIONS, READS_ALERTS, READS_SERVICES } from '@schooldesk/contract/operations/rules';
import { View } from 'react-native';
import { IconButton, Screen, Tabs } from '@/common/components';
import { useAppNavigation, useParams, useShow } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
import { makeStyles, useLayout } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { operationsStrings } from '@/i18n/en/operations';
import { AlertList } from '../components/AlertList';
import { ServiceBoard } from '../components/ServiceBoard';

const TABS = [
  { value: 'alerts', label: operationsStrings.t('alerts.title') },
  { value: 'services', label: operationsStrings.t('services.title') },
];

export function OperationsScreen() {
  const { t } = useTranslation(operationsStrings);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const show = useShow<'Operations'>();
  const tab = useParams<'Operations'>()?.tab === 'services' ? 'services' : 'alerts';
  const { wide } = useLayout();
  const readsAlerts = useAllows(READS_ALERTS);
  const readsServices = useAllows(READS_SERVICES);
  const manages = useAllows(MANAGES_OPERATIONS);
  const tabbed = readsAlerts && readsServices && !wide;
  return (
    <Screen
      scroll={false}
      title={t('title')}
      actions={
        manages && (
          <IconButton
            icon="key-outline"
            color="secondary"
            label={t('keys.title')}
            onPress={() => navigation.navigate('MonitoringKeys')}
          />
        )
      }
      toolbar={tabbed && <Tabs label={t('title')} tabs={TABS} value={tab} onChange={(next) => show({ tab: next })} />}
    >
      <View style={styles.columns}>
        {readsAlerts && (!tabbed || tab === 'alerts') && <AlertList titled={!tabbed} />}
        {readsServices && (!tabbed || tab === 'services') && <ServiceBoard titled={!tabbed} />}
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(() => ({ columns: { flex: 1, flexDirection: 'row' } }));
