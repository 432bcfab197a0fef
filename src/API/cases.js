import { getJson, sendJson } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['CaseList']>} */
export const listCases = options => getJson('/cases', options);

/** @returns {Promise<Schemas['Case']>} */
export const linkCase = link => sendJson('post', '/cases/link', link);

export const unlinkCase = caseNumber =>
  sendJson('delete', `/cases/${caseNumber}`);
