export { type CustodyRow, isOnLoan, lastCustodyOf, makeLoanPermanent, selectCustody } from './custody';
export { assignAsset, holderOf, isActivePerson, returnAsset } from './holders';
export { type AssetRow, listHeldAssets, selectAssets, toAsset } from './queries';
export { updateAsset } from './service';
export { assetRow, findAsset, loadAsset, saveAssets } from './store';
