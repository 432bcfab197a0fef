import { sendJson } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['IdentityChallenge']>} */
export const startUpgrade = claim =>
  sendJson('post', '/upgrade/questions', claim);

/** @returns {Promise<Schemas['User']>} */
export const completeUpgrade = ({ challengeId, answers }) =>
  sendJson('post', '/upgrade', { challengeId, answers });
