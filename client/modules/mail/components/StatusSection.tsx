import type { MailStatus } from '@schooldesk/contract/mail/schemas';
import { Banner, Button, Card, confirm, Facts, Inline, Pill, Section, Stack, Text, toast } from '@/common/components';
import { formatDateTime } from '@/common/dates';
import { makeStyles } from '@/common/theme';
import { toastFailure } from '@/common/toastFailure';
import { useTranslation } from '@/i18n';
import { mailStrings } from '@/i18n/en/mail';
import { useResumeMail, useRetryMail } from '../services/api';

function PausedBanner() {
  const { t } = useTranslation(mailStrings);
  const resuming = useResumeMail({ onError: toastFailure });
  const resume = async () => {
    const question = { title: t('status.resumeTitle'), message: t('status.resumeMessage') };
    if (await confirm({ ...question, confirmLabel: t('status.resume') })) resuming.mutate({});
  };
  return <Banner message={t('status.paused')} action={{ label: t('status.resume'), onPress: resume }} />;
}

function TroubledMail({ to, state, error, createdAt }: MailStatus['troubled'][number]) {
  const { t } = useTranslation(mailStrings);
  return (
    <Stack gap="xxs">
      <Inline wrap spread>
        <Text variant="label">{to}</Text>
        <Pill label={t(`state.${state}`)} tone={state === 'waiting' ? 'amber' : 'red'} />
      </Inline>
      <Text selectable variant="bodySmall" color="secondary">
        {`${formatDateTime(createdAt)} · ${error}`}
      </Text>
    </Stack>
  );
}

export function StatusSection({ status, fetches }: { status: MailStatus; fetches: boolean }) {
  const { t } = useTranslation(mailStrings);
  const styles = useStyles();
  const retry = useRetryMail({ onError: toastFailure, onSuccess: () => toast.success(t('status.retried')) });
  const ways = fetches ? (['sending', 'fetching'] as const) : (['sending'] as const);
  const lastSuccesses = ways.map((way) => {
    const { succeededAt } = status[way];
    return { label: t(`status.${way}`), value: succeededAt ? formatDateTime(succeededAt) : t('status.never') };
  });
  const counts = (['waiting', 'failed'] as const).map((name) => ({ label: t(`status.${name}`), value: status[name] }));
  const isTroubled = status.troubled.length > 0;
  const action = isTroubled && !status.paused && (
    <Button
      compact
      variant="tinted"
      icon="refresh"
      label={t('status.retry')}
      busy={retry.isPending}
      onPress={() => retry.mutate({})}
    />
  );
  return (
    <Section title={t('status.title')} action={action} testID="mail-status">
      {status.paused && <PausedBanner />}
      {ways.map((way) => {
        const { failingSince, failure: cause } = status[way];
        const message = failingSince && t(`status.failing.${way}`, { when: formatDateTime(failingSince), cause });
        return message && <Banner key={way} tone="red" message={message} />;
      })}
      <Card>
        <Stack gap="lg">
          <Inline style={styles.columns}>
            <Stack grow>
              <Facts facts={lastSuccesses} />
            </Stack>
            <Stack grow>
              <Facts facts={counts} />
            </Stack>
          </Inline>
          {status.troubled.map((mail) => (
            <TroubledMail key={mail.id} {...mail} />
          ))}
        </Stack>
      </Card>
    </Section>
  );
}

const useStyles = makeStyles(() => ({ columns: { alignItems: 'flex-start' } }));
