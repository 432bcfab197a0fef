import { getJson } from './client';

/** @returns {Promise<import('./schema').components['schemas']['CaseHistory']>} */
export const getCaseHistory = (caseNumber, options) =>
  getJson(`/cases/${caseNumber}/history`, options);
