export { type CustodyRow, isOnLoan, lastCustodyOf, makeLoanPermanent, selectCustody } from './custody';
export {
  assetsWithOpenTickets,
  assignAsset,
  holderOf,
  isActivePerson,
  returnAsset,
  statusOnceAssigned,
} from './holders';
export { type AssetRow, listHeldAssets, matchesAssetFilter, selectAssets, toAsset } from './queries';
export { updateAsset } from './service';
export { assetRow, findAsset, loadAsset, saveAssets, type StoredAsset } from './store';
