import { getJson, sendJson } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

const getLetterPath = id => `/letters/${encodeURIComponent(id)}`;

/** @returns {Promise<Schemas['LetterList']>} */
export const listLetters = options => getJson('/letters', options);

/** @returns {Promise<Schemas['Letter']>} */
export const getLetter = id => getJson(getLetterPath(id));

export const getLetterPdfPath = id => `${getLetterPath(id)}/pdf`;

export const markLetterRead = id =>
  sendJson('post', `${getLetterPath(id)}/read`);
