import { IMPORT_SUBJECTS, IMPORTS_TICKETS, type ImportSubject } from '@schooldesk/contract/imports/rules';
import { useMutation } from '@tanstack/react-query';
import { Button, Card, ListItem, Screen, Stack, Tabs } from '@/common/components';
import { useAppNavigation, useParams, useShow } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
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

function ExportCard({ subject }: { subject: Exclude<ImportSubject, 'tickets'> }) {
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
  const importsTickets = useAllows(IMPORTS_TICKETS);
  const subjects = IMPORT_SUBJECTS.filter((each) => each !== 'tickets' || importsTickets);
  const wanted = useParams<'Import'>()?.subject;
  const subject = subjects.find((each) => each === wanted) ?? 'assets';
  // Each tab keeps its own file and report.
  const job = { assets: useImport('assets'), people: useImport('people'), tickets: useImport('tickets') }[subject];
  const { report } = job;
  const footer = report?.applied ? (
    <Button
      variant="tinted"
      label={t(subject === 'tickets' ? 'openTickets' : 'openLookup')}
      onPress={() => navigation.navigate(subject === 'tickets' ? 'Tickets' : 'Lookup')}
    />
  ) : (
    report && !job.error && wouldSave(report) && <ImportButton report={report} job={job} />
  );
  const tabs = subjects.map((value) => ({ value, label: t(`subject.${value}`) }));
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
        {subject !== 'tickets' && (!job.running || report) && <ExportCard subject={subject} />}
      </Stack>
    </Screen>
  );
}
