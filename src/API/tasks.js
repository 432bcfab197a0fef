import { getJson } from './client';

/** @returns {Promise<import('./schema').components['schemas']['TaskList']>} */
export const listTasks = options => getJson('/tasks', options);
