import { EDITS_REPORTS } from '@schooldesk/contract/reports/rules';
import type { Report, ReportResult } from '@schooldesk/contract/reports/schemas';
import { useState } from 'react';
import {
  ActionMenu,
  Banner,
  Button,
  confirm,
  EmptyState,
  Inline,
  QueryState,
  Screen,
  Stack,
  Text,
} from '@/common/components';
import { formatDateTime } from '@/common/dates';
import { useAllows } from '@/common/session/access';
import { toastFailure } from '@/common/toastFailure';
import { useTranslation } from '@/i18n';
import { reportStrings } from '@/i18n/en/reports';
import { useDeleteReport, useDownloadReport, useReport, useReportResult } from '../services/api';
import { summaryOf } from '../services/summary';
import { BarChart } from './BarChart';
import { PrintButton } from './PrintButton';
import { ReportSheet } from './ReportSheet';
import { ResultTable } from './ResultTable';

export function ReportDetail({ id, onBack, onDeleted }: { id: string; onBack?: () => void; onDeleted: () => void }) {
  const { t } = useTranslation(reportStrings);
  const { data: report } = useReport(id);
  const result = useReportResult(id);
  const remove = useDeleteReport({
    onSuccess: onDeleted,
    onError: toastFailure,
  });
  const download = useDownloadReport();
  const [editing, setEditing] = useState(false);
  const mayEdit = useAllows(EDITS_REPORTS);

  const deleteReport = async ({ name }: Report) => {
    const question = {
      title: t('deleteTitle', { name }),
      message: t('deleteMessage'),
      confirmLabel: t('delete'),
      danger: true,
    };
    if (await confirm(question)) remove.mutate({ params: { id } });
  };
  const menu = report && mayEdit && (
    <ActionMenu
      actions={[
        { label: t('edit'), icon: 'create-outline', onPress: () => setEditing(true) },
        { label: t('delete'), icon: 'trash-outline', danger: true, onPress: () => deleteReport(report) },
      ]}
    />
  );
  return (
    <Screen title={report?.name ?? t('title')} onBack={onBack} actions={menu}>
      <QueryState query={result}>
        {(data) => (
          <>
            <Stack gap="xxs">
              {report && <Text>{summaryOf(report.definition)}</Text>}
              <Text variant="caption" color="secondary">
                {t('generated', { time: formatDateTime(data.generatedAt) })}
              </Text>
            </Stack>
            <Inline wrap>
              <Button
                compact
                variant="tinted"
                icon="refresh"
                label={t('runAgain')}
                busy={result.isFetching}
                onPress={() => result.refetch({ throwOnError: true }).catch(toastFailure)}
              />
              <Button
                compact
                variant="tinted"
                icon="download-outline"
                label={t('export')}
                onPress={() => download.mutate({ id, name: report?.name ?? t('title') })}
              />
              {report && <PrintButton report={report} result={data} />}
            </Inline>
            <Figures result={data} />
          </>
        )}
      </QueryState>
      {editing && <ReportSheet report={report} onClose={() => setEditing(false)} />}
    </Screen>
  );
}

function Figures({ result }: { result: ReportResult }) {
  const { t } = useTranslation(reportStrings);
  if (result.rows.length === 0)
    return <EmptyState icon="calendar-outline" title={t('noRows')} message={t('noRowsHint')} />;
  return (
    <>
      <BarChart result={result} />
      {result.truncated && <Banner tone="amber" message={t('truncated', { count: result.rows.length })} />}
      <ResultTable result={result} />
    </>
  );
}
