import { needsAttention } from '@schooldesk/contract/operations/rules';
import type { ServiceHealth } from '@schooldesk/contract/operations/schemas';
import { USES_TICKETS } from '@schooldesk/contract/tickets/rules';
import type { ReactNode } from 'react';
import { Icon, Inline, Pill, Text, Touchable } from '@/common/components';
import { useAllows } from '@/common/session/access';
import { makeStyles } from '@/common/theme';
import { useMinute } from '@/common/useMinute';
import { useTranslation } from '@/i18n';
import { operationsStrings } from '@/i18n/en/operations';
import { WidgetCard } from '@/modules/dashboard';
import { useOutages } from '@/modules/tickets/services/duplicates';
import { useOpenOperations } from '../hooks/useOpenOperations';
import { SEVERITY_TONES, shownStateOf, STATE_LOOKS, worstFirst } from '../looks';
import { useServices } from '../services/api';

const SERVICES_SHOWN = 4;

function Note({ text }: { text: string }) {
  return (
    <Text variant="bodySmall" color="secondary">
      {text}
    </Text>
  );
}

export function LatestAlertsWidget() {
  const { t } = useTranslation(operationsStrings);
  const styles = useStyles();
  const open = useOpenOperations();
  return (
    <WidgetCard widgetKey="latest-alerts" title={t('alerts.latest')} onPress={() => open()}>
      {({ value, items = [] }) => (
        <>
          {items.length === 0 && <Note text={t('alerts.noneOpen')} />}
          {items.map(({ id, severity, title }) => (
            <Touchable key={id} role="link" style={styles.line} onPress={() => open({ alert: id })}>
              <Pill label={t(`severity.${severity}`)} tone={SEVERITY_TONES[severity]} />
              <Text variant="bodySmall" numberOfLines={2} style={styles.grows}>
                {title}
              </Text>
              <Icon name="chevron-forward" size={18} color="secondary" />
            </Touchable>
          ))}
          {Number(value) > items.length && <Note text={t('alerts.more', { count: Number(value) - items.length })} />}
        </>
      )}
    </WidgetCard>
  );
}

function Trouble({ name, children }: { name: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Inline style={styles.service}>
      <Text variant="bodySmall" numberOfLines={2} style={styles.grows}>
        {name}
      </Text>
      {children}
    </Inline>
  );
}

function HealthSummary({ services }: { services: ServiceHealth[] }) {
  const { t } = useTranslation(operationsStrings);
  const now = useMinute();
  const troubled = worstFirst(services, now).filter((service) => needsAttention(service, now));
  const known = useOutages(useAllows(USES_TICKETS)).data?.items ?? [];
  if (troubled.length + known.length === 0)
    return <Note text={t(services.length > 0 ? 'services.allWell' : 'services.none')} />;
  return (
    <>
      {known.slice(0, SERVICES_SHOWN).map(({ id, title }) => (
        <Trouble key={id} name={title}>
          <Pill label={t('services.knownProblem')} tone="violet" />
        </Trouble>
      ))}
      {troubled.length > 0 && <Note text={t('services.summary', { count: troubled.length, total: services.length })} />}
      {troubled.slice(0, SERVICES_SHOWN).map((service) => {
        const state = shownStateOf(service, now);
        return (
          <Trouble key={service.id} name={service.service}>
            <Pill label={t(`state.${state}`)} {...STATE_LOOKS[state]} />
          </Trouble>
        );
      })}
    </>
  );
}

export function ServiceHealthWidget() {
  const { t } = useTranslation(operationsStrings);
  const open = useOpenOperations();
  const { items: board } = useServices();
  const openCounted = () => {
    const troubled = board?.some((service) => needsAttention(service, Date.now())) ?? true;
    open({ tab: 'services', services: troubled ? 'attention' : undefined });
  };
  return (
    <WidgetCard widgetKey="service-health" title={t('services.title')} onPress={openCounted}>
      {({ services = [] }) => <HealthSummary services={services} />}
    </WidgetCard>
  );
}

const useStyles = makeStyles(({ space, radius, size }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    marginVertical: -space.xxs,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.well,
  },
  service: { paddingTop: space.xs },
  grows: { flex: 1 },
}));
