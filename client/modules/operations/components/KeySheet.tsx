import { monitoringKeyInput } from '@schooldesk/contract/operations/schemas';
import { useState } from 'react';
import { serverUrl } from '@/common/api/client';
import { Banner, Button, Stack, Text, Sheet } from '@/common/components';
import { copyText } from '@/common/device/clipboard';
import { FormSheet, submitWith, TextControl, useSchemaForm } from '@/common/forms';
import { newId } from '@/common/storage/ids';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { operationsStrings } from '@/i18n/en/operations';
import { useCreateMonitoringKey } from '../services/api';

const PATHS = ['/api/monitoring/checks', '/api/monitoring/alerts'];

function NewSecret({ secret, onClose }: { secret: string; onClose: () => void }) {
  const { t } = useTranslation(operationsStrings);
  const { t: common } = useTranslation(commonStrings);
  const styles = useStyles();
  return (
    <Sheet title={t('keys.made')} onClose={onClose} footer={<Button label={common('done')} onPress={onClose} />}>
      <Stack>
        <Banner message={t('keys.shownOnce')} />
        <Text selectable variant="code" testID="monitoring-secret" style={styles.well}>
          {secret}
        </Text>
        <Button variant="tinted" icon="copy-outline" label={t('keys.copy')} onPress={() => copyText(secret)} />
        <Text variant="bodySmall" color="secondary">
          {t('keys.howTo')}
        </Text>
        <Text selectable variant="code" style={styles.well}>
          {PATHS.map((path) => serverUrl() + path).join('\n')}
        </Text>
      </Stack>
    </Sheet>
  );
}

export function KeySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(operationsStrings);
  const make = useCreateMonitoringKey();
  const [id] = useState(newId);
  const form = useSchemaForm(monitoringKeyInput, { name: '' });
  const { control } = form;
  const submit = submitWith(form, (values) => make.mutateAsync({ body: { ...values, id } }));
  if (make.data) return <NewSecret secret={make.data.secret} onClose={onClose} />;
  return (
    <FormSheet title={t('keys.add')} form={form} onSubmit={submit} submitLabel={t('keys.add')} onClose={onClose}>
      <TextControl
        control={control}
        name="name"
        label={t('keys.name')}
        hint={t('keys.nameHint')}
        autoFocus
        autoComplete="off"
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  well: { padding: space.md, borderRadius: radius.well, backgroundColor: colors.well },
}));
