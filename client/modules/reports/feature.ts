import { READS_REPORTS } from '@schooldesk/contract/reports/rules';
import type { Feature } from '@/common/navigation';
import { reportStrings } from '@/i18n/en/reports';
import { ReportScreen } from './screens/ReportScreen';
import { ReportsScreen } from './screens/ReportsScreen';

declare module '@/common/navigation/feature' {
  interface ScreenParams {
    Reports: { selected?: string } | undefined;
    Report: { id: string };
  }
}

const access = READS_REPORTS;

export const feature: Feature = {
  screens: [
    { name: 'Reports', path: 'reports', component: ReportsScreen, access, main: true, detailParam: 'selected' },
    { name: 'Report', path: 'reports/:id', component: ReportScreen, access, parent: 'Reports' },
  ],
  menu: [
    {
      screen: 'Reports',
      label: reportStrings.t('title'),
      icon: 'bar-chart-outline',
      placement: 'oversight',
      order: 80,
    },
  ],
};
