export interface AssetRenamed {
  assetId: string;
}

declare module '../../platform/change' {
  interface Events {
    /** After its tag or name has changed. */
    'asset.renamed': AssetRenamed;
    /** A loan of this ticket has begun or ended, by any route. */
    'asset.loanChanged': { ticketId: string };
  }
}
