/** Returns an error whose code getErrorMessage translates. */
export const createDeviceError = (code, cause) =>
  Object.assign(new Error(`device operation failed with code ${code}`), {
    code,
    cause,
  });
