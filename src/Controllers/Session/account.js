import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { createQueryClient } from '../queryClient';
import { openAccountStorage, removeAccountItem } from './accountStorage';

export const USER_QUERY_KEY = ['user'];

const CACHE_ITEM_NAME = 'cache';

/**
 * @typedef {object} Account
 * @property {string} userId
 * @property {import('./accountStorage').AccountStorage} storage
 * @property {import('@tanstack/react-query').QueryClient} queryClient Holds this account's server data only.
 * @property {() => import('../../API/user').User | undefined} getUser
 * @property {(options: {deletesCache: boolean}) => Promise<void>} close
 */

const keepUnchanged = value => value;

// Encryption runs in JavaScript, so only the first page of a list is persisted.
const keepFirstPage = data =>
  data.pages
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;

export const deleteAccountCache = userId =>
  removeAccountItem(userId, CACHE_ITEM_NAME);

/**
 * Opens an account's encrypted storage and restores its cached queries.
 *
 * @param {import('../../API/user').User} [currentUser] Replaces the cached user.
 * @returns {Promise<Account>}
 */
export const openAccount = async (secureStorage, userId, currentUser) => {
  const storage = await openAccountStorage(secureStorage, userId);
  const queryClient = createQueryClient();
  queryClient.setQueryDefaults(USER_QUERY_KEY, { meta: { isPersisted: true } });
  const persistence = {
    queryClient,
    persister: createAsyncStoragePersister({
      storage,
      key: CACHE_ITEM_NAME,
      serialize: keepUnchanged,
      deserialize: keepUnchanged,
    }),
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        Boolean(query.meta?.isPersisted) && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
      serializeData: keepFirstPage,
    },
  };
  // An unreadable cache is deleted by the library and refetched; it must not block sign-in.
  await persistQueryClientRestore(persistence).catch(() => queryClient.clear());
  await queryClient.invalidateQueries({ refetchType: 'none' });
  if (currentUser) {
    // Writes after the first are throttled, and a session cannot be restored without its user.
    queryClient.setQueryData(USER_QUERY_KEY, currentUser);
    persistQueryClientSave(persistence);
  }
  const stopPersisting = persistQueryClientSubscribe(persistence);

  return {
    userId,
    storage,
    queryClient,
    getUser: () => queryClient.getQueryData(USER_QUERY_KEY),
    close: async ({ deletesCache }) => {
      stopPersisting();
      if (deletesCache) {
        await persistence.persister.removeClient();
      }
    },
  };
};
