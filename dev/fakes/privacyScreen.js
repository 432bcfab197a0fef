export const createFakePrivacyScreen = () => ({});
