import type { ImportReport } from '@schooldesk/contract/imports/schemas';
import { Button } from '@/common/components';
import { useTranslation } from '@/i18n';
import { importStrings } from '@/i18n/en/imports';
import type { Import } from '../hooks/useImport';
import { changesIn } from '../services/changes';

/** Says what it will save. It waits for the preview of the latest choice. */
export function ImportButton({ report, job }: { report: ImportReport; job: Import }) {
  const { t } = useTranslation(importStrings);
  const { rows, left } = changesIn(report);
  const skipWrong = report.counts.wrong > 0;
  function label() {
    if (job.running) return t('updating');
    if (skipWrong) return t('applyGood', { count: rows });
    if (left > 0) return t(rows > 0 ? 'applyAndMark' : 'mark', { count: left });
    return rows > 0 ? t('apply', { count: rows }) : t('applySchools');
  }
  return (
    <Button
      variant={skipWrong ? 'tinted' : 'solid'}
      disabled={job.running}
      label={label()}
      onPress={() => job.apply(skipWrong)}
    />
  );
}
