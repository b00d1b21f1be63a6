import { HANDLES_HELD_MAIL } from '@schooldesk/contract/mail/heldRules';
import type { Feature } from '@/common/navigation';
import { HeldMailScreen } from './screens/HeldMailScreen';

declare module '@/common/navigation/feature' {
  interface ScreenParams {
    HeldMail: undefined;
  }
}

export const feature: Feature = {
  screens: [
    { name: 'HeldMail', path: 'held-mail', component: HeldMailScreen, access: HANDLES_HELD_MAIL, parent: 'Tickets' },
  ],
};
