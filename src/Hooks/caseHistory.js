import { getCaseHistory } from '../API/caseHistory';
import { usePagedQuery } from './queries';

/** Not persisted: it repeats the letters and submissions, which are. */
export const useCaseHistoryQuery = caseNumber =>
  usePagedQuery({
    queryKey: ['caseHistory', { caseNumber }],
    request: options => getCaseHistory(caseNumber, options),
    meta: { isPersisted: false },
  });
