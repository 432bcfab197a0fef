export const privacyScreen = {};
