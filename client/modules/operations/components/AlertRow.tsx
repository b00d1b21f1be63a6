import { ACKNOWLEDGES_ALERTS } from '@schooldesk/contract/operations/rules';
import type { Alert } from '@schooldesk/contract/operations/schemas';
import { Button, Icon, Inline, Pill, Row, Stack, Text, toast } from '@/common/components';
import { formatAgo, formatDateTime } from '@/common/dates';
import { useAccount, useAllows } from '@/common/session/access';
import { joinWithDots } from '@/common/text';
import { makeStyles } from '@/common/theme';
import { toastFailure } from '@/common/toastFailure';
import { useMinute } from '@/common/useMinute';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { operationsStrings } from '@/i18n/en/operations';
import { SEVERITY_TONES } from '../looks';
import { useAcknowledgeAlert, useReopenAlert } from '../services/api';

function AcknowledgeButton({ alert: { id, title } }: { alert: Alert }) {
  const { t } = useTranslation(operationsStrings);
  const { t: common } = useTranslation(commonStrings);
  const { user } = useAccount();
  const reopen = useReopenAlert({ onError: toastFailure });
  const acknowledge = useAcknowledgeAlert({
    onSuccess({ acknowledgedBy, acknowledgedByName }) {
      if (acknowledgedBy !== user.id) return toast.info(t('alerts.doneAlready', { name: acknowledgedByName }));
      toast.success(t('alerts.done'), { label: common('undo'), onPress: () => reopen.mutate({ params: { id } }) });
    },
    onError: toastFailure,
  });
  return (
    <Button
      compact
      variant="tinted"
      label={t('alerts.acknowledge')}
      aria-label={t('alerts.acknowledgeNamed', { title })}
      busy={acknowledge.isPending}
      onPress={() => acknowledge.mutate({ params: { id } })}
    />
  );
}

export function AlertRow({ alert, selected }: { alert: Alert; selected: boolean }) {
  const { t } = useTranslation(operationsStrings);
  const styles = useStyles();
  const now = useMinute();
  const acknowledges = useAllows(ACKNOWLEDGES_ALERTS);
  const { severity, occurrences, acknowledgedAt, acknowledgedByName } = alert;
  const tone = SEVERITY_TONES[severity];
  return (
    <Row testID="alert" edge={acknowledgedAt ? 'grey' : tone} selected={selected} style={styles.row}>
      <Inline>
        <Text variant="rowTitle" style={styles.grows}>
          {alert.title}
        </Text>
        <Pill label={t(`severity.${severity}`)} tone={tone} />
      </Inline>
      <Inline wrap spread>
        <Stack gap="xxs" style={styles.shrinks}>
          <Text variant="caption" color="secondary">
            {joinWithDots(alert.serviceName, formatAgo(alert.createdAt, now))}
          </Text>
          {occurrences > 1 && (
            <Text variant="caption" color="secondary">
              {t('alerts.repeats', { count: occurrences, ago: formatAgo(alert.lastRaisedAt, now) })}
            </Text>
          )}
        </Stack>
        {!acknowledgedAt && acknowledges && <AcknowledgeButton alert={alert} />}
      </Inline>
      {acknowledgedAt && (
        <Inline gap="xs">
          <Icon name="checkmark-circle" size={16} tone="green" />
          <Text variant="caption" color="secondary" style={styles.grows}>
            {t('alerts.acknowledgedBy', { name: acknowledgedByName ?? '', when: formatDateTime(acknowledgedAt, now) })}
          </Text>
        </Inline>
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { gap: space.sm },
  grows: { flex: 1 },
  shrinks: { flexShrink: 1 },
}));
