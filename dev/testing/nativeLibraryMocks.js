// Replaces every library that src/Device imports, with the results of a first launch.
jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, exists: async () => false },
}));
jest.mock('react-native-capture-protection', () => ({
  CaptureProtection: { prevent: async () => {} },
}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-pdf', () => ({}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-sensitive-info', () => ({
  clearService: async () => {},
  getItem: async () => null,
}));
jest.mock('react-native-share', () => ({}));
