import { deleteItem, getItem, setItem } from 'react-native-sensitive-info';

// The library's default access control prompts for biometrics on every read.
const UNGATED_OPTIONS = {
  service: 'org.bluebonnetbenefits.app',
  accessControl: 'none',
};

export const secureStorage = {
  getItem: async key => (await getItem(key, UNGATED_OPTIONS))?.value ?? null,
  setItem: (key, value) => setItem(key, value, UNGATED_OPTIONS),
  removeItem: key => deleteItem(key, UNGATED_OPTIONS),
};
