import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { getReport, listReports, resendReport } from '../API/reports';
import { getUpload, listUploads, resendUpload } from '../API/uploads';
import {
  cacheSentRecord,
  findListedRecord,
  getListQueryKey,
  getRecordQueryKey,
} from '../Controllers/Queue/submissionCache';
import { selectUnsentItems } from '../Redux/queueSlice';
import { getCaseSummary, mergeSubmissions } from '../Utils/submissions';
import { useCasesQuery } from './cases';
import { usePagedQuery } from './queries';

const REQUESTS = {
  upload: { list: listUploads, get: getUpload, resend: resendUpload },
  report: { list: listReports, get: getReport, resend: resendReport },
};

const useSubmissionsQuery = (kind, caseNumber) => {
  const query = usePagedQuery({
    queryKey: getListQueryKey(kind, caseNumber),
    request: REQUESTS[kind].list,
    params: { caseNumber },
  });
  const queueItems = useSelector(selectUnsentItems);
  const records = query.items;
  const items = useMemo(
    () => mergeSubmissions({ kind, caseNumber, queueItems, records }),
    [kind, caseNumber, queueItems, records],
  );
  return { ...query, items };
};

/** A usePagedQuery whose `items` are Submissions, queued ones first. */
export const useUploadsQuery = ({ caseNumber } = {}) =>
  useSubmissionsQuery('upload', caseNumber);

/** A usePagedQuery whose `items` are Submissions, queued ones first. */
export const useReportsQuery = ({ caseNumber } = {}) =>
  useSubmissionsQuery('report', caseNumber);

/** Reads one record. It starts from a cached list, so a receipt opens offline. */
export const useRecordQuery = (kind, id) => {
  const queryClient = useQueryClient();
  const findListed = () => findListedRecord(queryClient, kind, id);
  return useQuery({
    queryKey: getRecordQueryKey(kind, id),
    queryFn: () => REQUESTS[kind].get(id),
    initialData: () => findListed()?.record,
    initialDataUpdatedAt: () => findListed()?.updatedAt,
    refetchOnMount: 'always',
  });
};

/** Resends a record that the agency refused. Its variable is the corrected case number. */
export const useResendRecord = (kind, id) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: caseNumber => REQUESTS[kind].resend(id, caseNumber),
    onSuccess: record => cacheSentRecord(queryClient, kind, record),
  });
};

export const useCaseSummary = caseNumber =>
  getCaseSummary(caseNumber, useCasesQuery().data?.items);
