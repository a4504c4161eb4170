import { QueryClient, type InvalidateOptions, type InvalidateQueryFilters } from '@tanstack/react-query';

/**
 * React Query lets a read that is under way stand in for an invalidation, though it may have been answered before
 * the change. This client repeats such a first load, and drops a covered screen's read so that its return starts anew.
 */
export class RereadingClient extends QueryClient {
  override async invalidateQueries(filters?: InvalidateQueryFilters, options?: InvalidateOptions) {
    void this.cancelQueries({ ...filters, type: 'inactive', fetchStatus: 'fetching' });
    const firstLoads = this.getQueryCache()
      .findAll({ ...filters, fetchStatus: 'fetching' })
      .filter(({ meta = {}, state }) => 'refreshOn' in meta && state.data === undefined);
    await super.invalidateQueries(filters, options);

    const loaded = firstLoads.filter(({ state }) => state.data !== undefined);
    if (loaded.length > 0)
      await super.invalidateQueries({ predicate: (query) => loaded.includes(query) }, options);
  }
}
