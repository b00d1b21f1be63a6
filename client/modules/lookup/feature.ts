import { EDITS_ASSETS, EDITS_PEOPLE, READS_ASSETS, READS_PEOPLE, USES_LOOKUP } from '@schooldesk/contract/lookup/rules';
import type { Feature } from '@/common/navigation/feature';
import { t } from '@/i18n/en/lookup';
import { AssetIndexKeeper } from './components/AssetIndexKeeper';
import { AssetForm, EditAssetScreen } from './screens/AssetFormScreens';
import { LookupScreen } from './screens/LookupScreen';
import { EditPersonScreen, PersonForm } from './screens/PersonFormScreens';
import { AssetScreen, PersonScreen } from './screens/RecordScreens';

declare module '@/common/navigation/feature' {
  interface ScreenParams {
    /** The record in the second pane of a wide screen. */
    Lookup: { assetId?: string; personId?: string } | undefined;
    Asset: { id: string };
    NewAsset: undefined;
    EditAsset: { id: string };
    Person: { id: string };
    NewPerson: undefined;
    EditPerson: { id: string };
  }
}

const parent = 'Lookup';

export const feature: Feature = {
  screens: [
    { name: 'Lookup', path: 'lookup', component: LookupScreen, access: USES_LOOKUP, main: true },
    { name: 'NewAsset', path: 'assets/new', component: AssetForm, access: EDITS_ASSETS, parent },
    { name: 'Asset', path: 'assets/:id', component: AssetScreen, access: READS_ASSETS, parent },
    { name: 'EditAsset', path: 'assets/:id/edit', component: EditAssetScreen, access: EDITS_ASSETS, parent },
    { name: 'NewPerson', path: 'people/new', component: PersonForm, access: EDITS_PEOPLE, parent },
    { name: 'Person', path: 'people/:id', component: PersonScreen, access: READS_PEOPLE, parent },
    { name: 'EditPerson', path: 'people/:id/edit', component: EditPersonScreen, access: EDITS_PEOPLE, parent },
  ],
  menu: [{ screen: 'Lookup', label: t('title'), icon: 'search-outline', placement: 'work', tab: true, order: 40 }],
  background: [{ key: 'asset-index', component: AssetIndexKeeper, access: READS_ASSETS }],
};
