import { useEffect } from 'react';
import { searchOffices } from '../API/offices';
import { usePagedQuery } from './queries';

/**
 * Lists offices nearest first. A search reveals where the user is, so it is never persisted, and it
 * leaves memory when no screen shows it.
 *
 * @param {{zip: string} | {lat: number, lng: number} | null} origin Nothing is requested while it is null.
 * @param {'agency' | 'partner'} [kind]
 */
export const useOfficesQuery = (origin, kind) => {
  const params = { ...origin, kind };
  const query = usePagedQuery({
    queryKey: ['offices', params],
    request: searchOffices,
    params,
    enabled: origin !== null,
    meta: { isPersisted: false },
    gcTime: 0,
  });

  // An import of offices invalidates the cursors; a refetch starts from the first page.
  const { refetch } = query;
  const hasInvalidCursor = Boolean(query.error?.fields?.cursor);
  useEffect(() => {
    if (hasInvalidCursor) {
      refetch();
    }
  }, [hasInvalidCursor, refetch]);

  return query;
};
