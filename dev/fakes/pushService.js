export const createFakePushService = () => ({});
