export { type AssetRow, listHeldAssets, selectAssets, toAsset } from './queries';
export { assetRow, assignAsset, returnAsset, saveAssets } from './service';
