export const imageProcessor = {};
