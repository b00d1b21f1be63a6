import { EDITS_ASSETS } from '@schooldesk/contract/assets/rules';
import type { Feature } from '@/common/navigation';
import { LoanSheet } from './components/LoanSheet';
import { RepairSheet } from './components/RepairSheet';

export const feature: Feature = {
  background: [
    { key: 'loan', component: LoanSheet, access: EDITS_ASSETS },
    { key: 'repair', component: RepairSheet, access: EDITS_ASSETS },
  ],
};
