import { createFakeCaptureServices } from './capture';
import { FakeDatePicker } from './DatePicker';
import { createFakeDocumentServices } from './documents';
import { createFakeMapServices } from './maps';
import { createFakeNetwork } from './network';
import { createFakePermissions } from './permissions';
import { createFakePrivacyScreen } from './privacyScreen';
import { createFakePushService } from './pushService';
import { createFakeSecureStorage } from './secureStorage';

export const createMemoryStore = () => {
  const values = new Map();
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: key => values.delete(key),
  };
};

/**
 * Returns stand-ins for every service in src/Device. store, which has the interface of localStorage,
 * holds what survives a restart and the `fake.*` settings that control the stand-ins.
 */
export const createFakeDevice = (store = createMemoryStore()) => {
  const capture = createFakeCaptureServices(store);
  const documents = createFakeDocumentServices(store);
  return {
    ...capture,
    ...documents,
    ...createFakeMapServices(store),
    files: { ...capture.files, ...documents.files },
    display: {
      getLocale: () => 'en-US',
      useFontScale: () => Number(store.getItem('fake.fontScale') ?? 1),
    },
    DatePicker: FakeDatePicker,
    network: createFakeNetwork(),
    permissions: createFakePermissions(store),
    privacyScreen: createFakePrivacyScreen(),
    pushService: createFakePushService(),
    secureStorage: createFakeSecureStorage(store),
  };
};
