/** Records in `isEnabled` that the app asked for the app-switcher cover. */
export const createFakePrivacyScreen = () => {
  const privacyScreen = {
    isEnabled: false,
    enable: async () => {
      privacyScreen.isEnabled = true;
    },
  };
  return privacyScreen;
};
