import type { Feature } from '@/common/navigation';
import { WorkspaceEntryScreen } from '@/modules/workspaces/screens/WorkspaceEntryScreen';
import { SignInScreen } from './screens/SignInScreen';

declare module '@/common/navigation/feature' {
  interface ScreenParams {
    WorkspaceEntry: undefined;
    SignIn: undefined;
  }
}

/** The screens in the web app's first download. What they import counts against the start-up budget. */
export const startup: Feature = {
  screens: [
    { name: 'WorkspaceEntry', path: 'workspace', component: WorkspaceEntryScreen, session: 'signedOut' },
    { name: 'SignIn', path: 'sign-in', component: SignInScreen, session: 'signedOut' },
  ],
};
