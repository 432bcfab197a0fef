const ITEMS_KEY = 'keystore';

const createError = code =>
  Object.assign(new Error(`keystore operation failed with code ${code}`), {
    code,
  });

/**
 * A keystore on top of store, which has the interface of localStorage. Its settings:
 * `fake.keystore` = `failing`, `fake.screenLock` = `none`, and `fake.unlock` = `canceled` or `failed`.
 */
export const createFakeSecureStorage = store => {
  const readItems = () => {
    if (store.getItem('fake.keystore') === 'failing') {
      throw createError('secure_storage_failed');
    }
    return JSON.parse(store.getItem(ITEMS_KEY)) ?? {};
  };
  const getItem = async key => readItems()[key] ?? null;
  const setItem = async (key, value) => {
    store.setItem(ITEMS_KEY, JSON.stringify({ ...readItems(), [key]: value }));
  };
  const removeItem = key => setItem(key, undefined);

  const hasScreenLock = async () => store.getItem('fake.screenLock') !== 'none';
  const authenticateUser = () => {
    const outcome = store.getItem('fake.unlock');
    if (['canceled', 'failed'].includes(outcome)) {
      throw createError(`unlock_${outcome}`);
    }
  };

  return {
    getItem,
    setItem,
    removeItem,
    clear: async () => store.removeItem(ITEMS_KEY),
    hasScreenLock,
    getGatedItem: async key => {
      authenticateUser();
      return getItem(`gated.${key}`);
    },
    setGatedItem: async (key, value) => {
      if (!(await hasScreenLock())) {
        throw createError('screen_lock_required');
      }
      authenticateUser();
      await setItem(`gated.${key}`, value);
    },
    removeGatedItem: key => removeItem(`gated.${key}`),
  };
};
