export const temporaryFiles = {};
