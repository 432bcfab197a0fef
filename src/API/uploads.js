import { getJson, sendJson } from './client';
import { postSubmission } from './submissions';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {import('./submissions').SendOptions} options
 * @returns {Promise<Schemas['Upload']>}
 */
export const createUpload = (
  { caseNumber, docType, requestId, savedAt, pageParts },
  options,
) => {
  const form = new FormData();
  form.append('caseNumber', caseNumber);
  form.append('docType', docType);
  form.append('savedAt', savedAt);
  if (requestId) {
    form.append('requestId', requestId);
  }
  pageParts.forEach(part => form.append('pages', part));
  return postSubmission('/uploads', form, 'multipart/form-data', options);
};

/** @returns {Promise<Schemas['UploadList']>} */
export const listUploads = options => getJson('/uploads', options);

/** @returns {Promise<Schemas['Upload']>} */
export const getUpload = id => getJson(`/uploads/${id}`);

/** @returns {Promise<Schemas['Upload']>} */
export const resendUpload = (id, caseNumber) =>
  sendJson('post', `/uploads/${id}/resend`, { caseNumber });

export const getUploadReceiptPath = id => `/uploads/${id}/receipt`;

export const getUploadPagePath = (id, pageNumber) =>
  `/uploads/${id}/pages/${pageNumber}`;
