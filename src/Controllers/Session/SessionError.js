/** A sign-in or unlock that the phone itself refused. `errors` in the locale files translates code. */
export class SessionError extends Error {
  constructor(code, { lockedUntil } = {}) {
    super(`session operation failed with code ${code}`);
    this.name = 'SessionError';
    this.code = code;
    this.lockedUntil = lockedUntil;
  }
}
