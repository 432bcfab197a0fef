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
const useLinkMutation = mutationFn => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries(),
  });
};

export const useLinkCase = () => useLinkMutation(linkCase);

export const useUnlinkCase = () => useLinkMutation(unlinkCase);
