import { WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import type { Feature } from '@/common/navigation';
import { TimerPrompt } from './components/TimerPrompt';
import { TimerStatus } from './components/TimerStatus';

export const feature: Feature = {
  statusItems: [{ key: 'timer', component: TimerStatus, access: WORKS_TICKETS }],
  background: [{ key: 'timer', component: TimerPrompt, access: WORKS_TICKETS }],
};
