const NETWORK_ERROR_CODE = 'network_unreachable';

/** A failed request. It holds no request data, so it is safe to persist and to log. */
export class ApiError extends Error {
  /**
   * @param {number | undefined} status The HTTP status; undefined when no response arrived.
   * @param {Partial<import('./schema').components['schemas']['Error']>} body
   */
  constructor(status, body = {}) {
    const code =
      body.code ?? (status === undefined ? NETWORK_ERROR_CODE : 'unexpected');
    super(`request failed with status ${status} and code ${code}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = body.fields ?? {};
    this.lockedUntil = body.lockedUntil;
    this.retryAt = body.retryAt;
    /** True when the API itself did not answer: no signal, a timeout, a captive portal or a proxy's error page. */
    this.isUnreachable = body.code === undefined;
    /** True when the same request may succeed later. */
    this.isTransient =
      this.isUnreachable || status === 408 || status === 429 || status >= 500;
  }
}
