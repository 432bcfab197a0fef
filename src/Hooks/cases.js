import { useMutation, useQueryClient } from '@tanstack/react-query';
import { linkCase, listCases, unlinkCase } from '../API/cases';
import { useCachedQuery } from './queries';

export const CASES_QUERY_KEY = ['cases'];

export const useCasesQuery = () =>
  useCachedQuery({ queryKey: CASES_QUERY_KEY, request: listCases });

/**
 * Reads one case from the list, so that every case opens offline.
 *
 * @returns {{query: object, linkedCase: import('../Utils/cases').Case | undefined}}
 */
export const useCase = caseNumber => {
  const query = useCasesQuery();
  return {
    query,
    linkedCase: query.data?.items.find(item => item.caseNumber === caseNumber),
  };
};

// A link decides which letters, tasks and alerts the user has, so a change invalidates every query.

/** Settles after the refetch, so that the next screen finds the case in the list. */
export const useLinkCase = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: linkCase,
    onSuccess: () => queryClient.invalidateQueries(),
  });
};

/** Settles before the refetch, which unmounts the case's screen content. */
export const useUnlinkCase = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: unlinkCase,
    onSuccess: () => {
      queryClient.invalidateQueries();
    },
  });
};
