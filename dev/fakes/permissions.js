/** Grants a permission unless store has `fake.permission.<name>` set to `denied`. */
export const createFakePermissions = store => ({
  request: async name => store.getItem(`fake.permission.${name}`) !== 'denied',
  openSettings: async () => store.setItem('fake.settingsOpened', 'true'),
});
