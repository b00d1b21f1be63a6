export interface AssetRenamed {
  assetId: string;
}

declare module '../../platform/change' {
  interface Events {
    /** After its tag or name has changed. */
    'asset.renamed': AssetRenamed;
  }
}
