import { IMPORT_SUBJECTS, type ImportSubject } from '@schooldesk/contract/imports/rules';
import { useMutation } from '@tanstack/react-query';
import { Button, Card, ListItem, Screen, Stack, Tabs } from '@/common/components';
import { useAppNavigation, useParams, useShow } from '@/common/navigation';
import { toastFailure } from '@/common/toastFailure';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { importStrings } from '@/i18n/en/imports';
import { FileCard } from '../components/FileCard';
import { ImportButton } from '../components/ImportButton';
import { ProgressCard } from '../components/ProgressCard';
import { Report } from '../components/Report';
import { useImport } from '../hooks/useImport';
import { wouldSave } from '../services/changes';
import { saveExport } from '../services/transfer';

function ExportCard({ subject }: { subject: ImportSubject }) {
  const { t } = useTranslation(importStrings);
  const { t: common } = useTranslation(commonStrings);
  const { mutate, isPending } = useMutation({
    mutationFn: saveExport,
    onError: toastFailure,
  });
  return (
    <Card flush>
      <ListItem
        icon="download-outline"
        title={t(`export.${subject}`)}
        subtitle={isPending ? common('loading') : t('export.hint')}
        aria-busy={isPending}
        onPress={() => isPending || mutate(subject)}
      />
    </Card>
  );
}

export function ImportScreen() {
  const { t } = useTranslation(importStrings);
  const navigation = useAppNavigation();
  const show = useShow<'Import'>();
  const subject = useParams<'Import'>()?.subject === 'people' ? 'people' : 'assets';
  // Each tab keeps its own file and report.
  const job = { assets: useImport('assets'), people: useImport('people') }[subject];
  const { report } = job;
  const footer = report?.applied ? (
    <Button variant="tinted" label={t('openLookup')} onPress={() => navigation.navigate('Lookup')} />
  ) : (
    report && !job.error && wouldSave(report) && <ImportButton report={report} job={job} />
  );
  const tabs = IMPORT_SUBJECTS.map((value) => ({ value, label: t(`subject.${value}`) }));
  return (
    <Screen
      readable
      title={t('title')}
      toolbar={<Tabs tabs={tabs} value={subject} onChange={(next) => show({ subject: next })} />}
      footer={footer}
    >
      <Stack key={subject} gap="xl">
        <FileCard subject={subject} job={job} />
        {job.running && !report && <ProgressCard progress={job.progress} />}
        {report && <Report report={report} job={job} />}
        {(!job.running || report) && <ExportCard subject={subject} />}
      </Stack>
    </Screen>
  );
}
