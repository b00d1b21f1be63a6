import { EDITS_ASSETS, READS_ASSETS } from '@schooldesk/contract/assets/rules';
import type { Feature } from '@/common/navigation';
import { AssetIndexKeeper } from './components/AssetIndexKeeper';
import { AssetForm, EditAssetScreen } from './screens/AssetFormScreens';
import { AssetScreen } from './screens/AssetScreen';

declare module '@/common/navigation/feature' {
  interface ScreenParams {
    Asset: { id: string };
    NewAsset: undefined;
    EditAsset: { id: string };
  }
}

const parent = 'Lookup';

export const feature: Feature = {
  screens: [
    { name: 'NewAsset', path: 'assets/new', component: AssetForm, access: EDITS_ASSETS, parent },
    { name: 'Asset', path: 'assets/:id', component: AssetScreen, access: READS_ASSETS, parent },
    { name: 'EditAsset', path: 'assets/:id/edit', component: EditAssetScreen, access: EDITS_ASSETS, parent },
  ],
  background: [{ key: 'asset-index', component: AssetIndexKeeper, access: READS_ASSETS }],
};
