import { subscribeToQueryData } from './queryData';

const listVerifiedCaseNumbers = ({ items }) =>
  items.filter(item => item.verified).map(item => item.caseNumber);

/** Returns a list response without the items of caseNumber. Its ETag no longer describes it. */
const removeItems = (list, caseNumber) => {
  const items = list.items.filter(item => item.caseNumber !== caseNumber);
  return items.length === list.items.length
    ? list
    : { ...list, items, etag: undefined };
};

const removeCaseFromQuery = (queryClient, query, caseNumber) => {
  const { data, dataUpdatedAt: updatedAt } = query.state;
  const setData = nextData =>
    queryClient.setQueryData(query.queryKey, nextData, { updatedAt });
  if (
    query.queryHash.includes(`"${caseNumber}"`) ||
    data?.caseNumber === caseNumber
  ) {
    queryClient.resetQueries({ queryKey: query.queryKey, exact: true });
  } else if (data?.pages) {
    setData({
      ...data,
      pages: data.pages.map(page => removeItems(page, caseNumber)),
    });
  } else if (data?.items) {
    setData(removeItems(data, caseNumber));
  }
};

/**
 * Removes a case from every other cached query when its link is deleted or stops being verified.
 * This includes the queries of closed screens, which would otherwise keep it on the phone.
 *
 * @returns {() => void} Stops observing the query casesQueryKey.
 */
export const observeRevokedCases = (queryClient, casesQueryKey) =>
  subscribeToQueryData(queryClient, casesQueryKey, (cases, previousCases) => {
    const verifiedCaseNumbers = listVerifiedCaseNumbers(cases);
    const revokedCaseNumbers = listVerifiedCaseNumbers(previousCases).filter(
      caseNumber => !verifiedCaseNumbers.includes(caseNumber),
    );
    if (revokedCaseNumbers.length === 0) {
      return;
    }
    const otherQueries = {
      predicate: query => query.state.data !== cases,
    };
    for (const caseNumber of revokedCaseNumbers) {
      for (const query of queryClient.getQueryCache().findAll(otherQueries)) {
        removeCaseFromQuery(queryClient, query, caseNumber);
      }
    }
    // The refetch corrects counts and restores what the user may still see: their own submissions.
    queryClient.invalidateQueries(otherQueries);
  });
