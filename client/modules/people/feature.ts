import { EDITS_PEOPLE, READS_PEOPLE } from '@schooldesk/contract/people/rules';
import type { Feature } from '@/common/navigation';
import { EditPersonScreen, PersonForm } from './screens/PersonFormScreens';
import { PersonScreen } from './screens/PersonScreen';

declare module '@/common/navigation/feature' {
  interface ScreenParams {
    Person: { id: string };
    NewPerson: undefined;
    EditPerson: { id: string };
  }
}

const parent = 'Lookup';

export const feature: Feature = {
  screens: [
    { name: 'NewPerson', path: 'people/new', component: PersonForm, access: EDITS_PEOPLE, parent },
    { name: 'Person', path: 'people/:id', component: PersonScreen, access: READS_PEOPLE, parent },
    { name: 'EditPerson', path: 'people/:id/edit', component: EditPersonScreen, access: EDITS_PEOPLE, parent },
  ],
};
