import { IMPORT_LIMITS, type ImportSubject } from '@schooldesk/contract/imports/rules';
import { PERSON_KINDS } from '@schooldesk/contract/people/rules';
import { ApiError, OfflineError } from '@/common/api/client';
import { Banner, Button, Card, IconBadge, Inline, Select, Stack, Text } from '@/common/components';
import { errorMessage } from '@/common/errors';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { importStrings } from '@/i18n/en/imports';
import type { Import } from '../hooks/useImport';

function Failure({ subject, job: { error, retry } }: { subject: ImportSubject; job: Import }) {
  const { t } = useTranslation(importStrings);
  const { t: common } = useTranslation(commonStrings);
  if (error instanceof ApiError && error.code === 'kind_needed') return <Banner message={t('kindNeeded')} />;
  if (error instanceof OfflineError)
    return (
      <Banner
        tone="red"
        message={t(subject === 'tickets' ? 'lostTickets' : 'lost')}
        action={{ label: common('tryAgain'), onPress: retry }}
      />
    );
  return error ? <Banner tone="red" message={errorMessage(error)} /> : null;
}

function KindChoice({ job }: { job: Import }) {
  const { t } = useTranslation(importStrings);
  const { kind, roles } = job.input ?? {};
  return (
    <Stack gap="xs">
      <Select
        label={t('kind')}
        hint={t('kindHint')}
        options={PERSON_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
        value={kind}
        onChange={job.chooseKind}
        onClear={() => job.chooseKind()}
      />
      <Inline wrap>
        <Button
          compact
          variant="tinted"
          icon="document-outline"
          label={roles ? t('rolesChosen', { name: roles.name }) : t('roles')}
          onPress={job.chooseRoles}
        />
      </Inline>
    </Stack>
  );
}

export function FileCard({ subject, job }: { subject: ImportSubject; job: Import }) {
  const { t } = useTranslation(importStrings);
  const { input, report, error } = job;
  const running = job.running && !report;
  const settled = Boolean(report?.applied) || (report?.counts.wrong === 0 && !error && !input?.kind && !input?.roles);
  const asksKind =
    subject === 'people' && input && !running && !settled && !(error instanceof ApiError && error.errors?.file);
  return (
    <Card>
      <Stack>
        <Inline gap="md">
          <IconBadge name={input ? 'document-text-outline' : 'cloud-upload-outline'} />
          <Stack gap="xxs" grow>
            <Text variant="rowTitle">{input?.file.name ?? t('file')}</Text>
            {!input && (
              <Text variant="bodySmall" color="secondary">
                {t('limits', { rows: IMPORT_LIMITS.rows.toLocaleString() })}
              </Text>
            )}
          </Stack>
        </Inline>
        {!input && <Text variant="bodySmall">{t(`source.${subject}`)}</Text>}
        <Failure subject={subject} job={job} />
        {asksKind && <KindChoice job={job} />}
        {subject === 'tickets' && input && !running && (
          <Button
            variant="tinted"
            icon="chatbubble-outline"
            label={input.messages ? t('messages.chosen', { name: input.messages.name }) : t('messages.add')}
            onPress={job.chooseMessages}
          />
        )}
        {!running && (
          <Button
            variant={input ? 'tinted' : 'solid'}
            label={t(input ? 'chooseAnother' : 'choose')}
            onPress={job.chooseFile}
          />
        )}
      </Stack>
    </Card>
  );
}
