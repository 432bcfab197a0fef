export const privateFiles = {};
