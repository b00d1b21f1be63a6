import { GROUPINGS, MEASURES, PERIODS } from '@schooldesk/contract/reports/rules';
import type { ReportDefinition } from '@schooldesk/contract/reports/schemas';
import { formatFullDate } from '@/common/dates';
import { reportStrings } from '@/i18n/en/reports';

export const summaryOf = ({ measure, groupBy, period, from, to }: ReportDefinition) =>
  reportStrings.t('summary', {
    measure: MEASURES[measure].label,
    grouping: GROUPINGS[groupBy].toLowerCase(),
    period:
      period === 'range'
        ? reportStrings.t('range', { from: formatFullDate(from), to: formatFullDate(to) })
        : PERIODS[period].label,
  });
