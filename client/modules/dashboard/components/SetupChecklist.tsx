import type { SetupStep } from '@schooldesk/contract/dashboard/rules';
import { useState } from 'react';
import { Button, Card, confirm, Icon, Inline, ListItem, Sheet, Stack, Text } from '@/common/components';
import { copyText } from '@/common/device/clipboard';
import { useAppNavigation } from '@/common/navigation';
import { makeStyles } from '@/common/theme';
import { toastFailure } from '@/common/toastFailure';
import { useTranslation } from '@/i18n';
import { dashboardStrings } from '@/i18n/en/dashboard';
import { useDismissChecklist, useSetupSteps } from '../services/api';

const BACKUP_COMMAND = 'schooldesk backup /backups/desk.tar.gz';

/** Shows until every step is done, or an admin dismisses it. */
export function SetupChecklist() {
  const { t } = useTranslation(dashboardStrings);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const steps = useSetupSteps().data?.items ?? [];
  const dismissal = useDismissChecklist({ onError: toastFailure });
  const [explainsBackup, setExplainsBackup] = useState(false);
  const done = steps.filter((step) => step.done).length;
  if (done === steps.length) return null;

  const open: Record<SetupStep, () => void> = {
    schools: () => navigation.navigate('Schools'),
    people: () => navigation.navigate('Import', { subject: 'people' }),
    mail: () => navigation.navigate('MailSettings'),
    queues: () => navigation.navigate('Users'),
    routing: () => navigation.navigate('Routing'),
    backup: () => setExplainsBackup(true),
  };
  const dismiss = async () => {
    const question = { title: t('setup.dismissTitle'), message: t('setup.dismissMessage') };
    if (await confirm({ ...question, confirmLabel: t('setup.dismiss') })) dismissal.mutate({});
  };

  return (
    <Card flush testID="setup-checklist">
      <Inline spread style={styles.heading}>
        <Stack grow gap="xxs">
          <Text variant="subheading">{t('setup.title')}</Text>
          <Text variant="caption" color="secondary">
            {t('setup.progress', { done, total: steps.length })}
          </Text>
        </Stack>
        <Button compact variant="text" label={t('setup.dismiss')} busy={dismissal.isPending} onPress={dismiss} />
      </Inline>
      {steps.map(({ key, done: isDone }) => (
        <ListItem
          key={key}
          role="link"
          title={t(`setup.${key}.title`)}
          subtitle={isDone ? undefined : t(`setup.${key}.hint`)}
          value={isDone ? t('setup.done') : undefined}
          leading={
            isDone ? <Icon name="checkmark-circle" tone="green" /> : <Icon name="ellipse-outline" color="secondary" />
          }
          onPress={open[key]}
        />
      ))}
      {explainsBackup && <BackupSheet onClose={() => setExplainsBackup(false)} />}
    </Card>
  );
}

/** A backup is made on the server, so it has no screen. */
function BackupSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(dashboardStrings);
  return (
    <Sheet
      title={t('setup.backup.title')}
      onClose={onClose}
      footer={<Button icon="copy-outline" label={t('setup.backup.copy')} onPress={() => copyText(BACKUP_COMMAND)} />}
    >
      <Text>{t('setup.backup.how')}</Text>
      <Text selectable variant="code">
        {BACKUP_COMMAND}
      </Text>
      <Text variant="bodySmall" color="secondary">
        {t('setup.backup.nightly')}
      </Text>
    </Sheet>
  );
}

const useStyles = makeStyles(({ space }) => ({ heading: { paddingLeft: space.md, paddingVertical: space.sm } }));
