import { getJson, sendJson } from './client';
import { postSubmission } from './submissions';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {import('./submissions').SendOptions} options
 * @returns {Promise<Schemas['ChangeReport']>}
 */
export const createReport = (
  { caseNumber, category, payload, savedAt },
  options,
) =>
  postSubmission(
    '/reports',
    { caseNumber, category, payload, savedAt },
    'application/json',
    options,
  );

/** @returns {Promise<Schemas['ChangeReportList']>} */
export const listReports = options => getJson('/reports', options);

/** @returns {Promise<Schemas['ChangeReport']>} */
export const getReport = id => getJson(`/reports/${id}`);

/** @returns {Promise<Schemas['ChangeReport']>} */
export const resendReport = (id, caseNumber) =>
  sendJson('post', `/reports/${id}/resend`, { caseNumber });

export const getReportReceiptPath = id => `/reports/${id}/receipt`;
