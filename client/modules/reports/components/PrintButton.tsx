import type { Report, ReportResult } from '@schooldesk/contract/reports/schemas';
import { Button } from '@/common/components';
import { usePrinter } from '@/common/device/printer';
import { useAccount } from '@/common/session/access';
import { toastFailure } from '@/common/toastFailure';
import { useTranslation } from '@/i18n';
import { reportStrings } from '@/i18n/en/reports';
import { paperOf } from '../services/paper';

export function PrintButton({ report, result }: { report: Report; result: ReportResult }) {
  const { t } = useTranslation(reportStrings);
  const { user, workspace } = useAccount();
  const print = usePrinter(paperOf(report, result, { desk: workspace.displayName, name: user.name }));
  return (
    <Button
      compact
      variant="tinted"
      icon="print-outline"
      label={t('print')}
      onPress={() => print().catch(toastFailure)}
    />
  );
}
