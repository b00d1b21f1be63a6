import { GROUPINGS, MEASURES, PERIODS } from '@schooldesk/contract/reports/rules';
import type { ReportDefinition } from '@schooldesk/contract/reports/schemas';
import { reportStrings } from '@/i18n/en/reports';

export const summaryOf = ({ measure, groupBy, period }: ReportDefinition) =>
  reportStrings.t('summary', {
    measure: MEASURES[measure].label,
    grouping: GROUPINGS[groupBy].toLowerCase(),
    period: PERIODS[period].label,
  });
