/** A keystore on top of store, which has the interface of localStorage. */
export const createFakeSecureStorage = store => ({
  getItem: async key => store.getItem(`keystore.${key}`),
  setItem: async (key, value) => store.setItem(`keystore.${key}`, value),
  removeItem: async key => store.removeItem(`keystore.${key}`),
});
