/** Data from the server. It is loading while `data` is undefined and `error` is null. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
  /** True while `data` is an offline copy, or the last snapshot of a disconnected listener. */
  isStale?: boolean;
}

export interface PagedLoadable<Item> extends Loadable<Item[]> {
  hasMore: boolean;
  loadMore: () => unknown;
  isRefetching: boolean;
}
