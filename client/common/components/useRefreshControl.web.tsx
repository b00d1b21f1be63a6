/** A browser can't pull to refresh, so `Screen` shows a button. */
export const useRefreshControl = () => undefined;

export const canPullToRefresh = false;
