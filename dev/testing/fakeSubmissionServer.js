import { AxiosError, CanceledError } from 'axios';

const ERROR_RESPONSES = {
  unauthorized: [401, { code: 'no_session' }],
  invalid: [422, { code: 'invalid_fields', fields: { pages: 'corrupt_jpeg' } }],
  busy: [503, { code: 'server_busy' }],
};

const readFields = ({ data }) =>
  typeof data === 'string'
    ? JSON.parse(data)
    : { ...Object.fromEntries(data), pages: data.getAll('pages') };

const respond = (config, status, data, contentType = 'application/json') => {
  const headers = { 'content-type': contentType };
  const response = { config, status, data, headers };
  if (status >= 400) {
    throw new AxiosError('refused', undefined, config, undefined, response);
  }
  return response;
};

const rejectAsUnreachable = config =>
  Promise.reject(new AxiosError('unreachable', 'ERR_NETWORK', config));

/**
 * POST /uploads and /reports as an axios adapter, with the server's idempotency rules. A token is `<userId>:<number>`.
 *
 * `mode` selects the next outcomes: ok, unreachable, lostResponse, captivePortal, stalled,
 * stalledAfterStore, a key of ERROR_RESPONSES, or [status, body]. It may be a function of the request's fields.
 */
export const createFakeSubmissionServer = () => {
  const server = { mode: 'ok', records: [], requests: [] };

  const storeRecord = ({ config, userId, key, fields }) => {
    const digest = JSON.stringify({ ...fields, savedAt: undefined });
    let record = server.records.find(
      other => other.userId === userId && other.key === key,
    );
    if (!record) {
      const id = `record-${server.records.length}`;
      record = { ...fields, id, confirmationNo: id, userId, key, digest };
      server.records.push(record);
    }
    return () =>
      record.digest === digest
        ? respond(config, 201, record)
        : respond(config, 409, { code: 'idempotency_conflict' });
  };

  // The request stays open until the client aborts it or the test calls its `complete`.
  const stall = request =>
    new Promise((resolve, reject) => {
      request.complete = () => resolve(storeRecord(request)());
      request.config.signal.addEventListener('abort', () =>
        reject(new CanceledError(undefined, request.config)),
      );
    });

  server.adapter = async config => {
    const request = {
      config,
      userId: config.headers.get('Authorization').match(/Bearer (.+):/)[1],
      key: config.headers.get('Idempotency-Key'),
      fields: readFields(config),
    };
    server.requests.push(request);
    const mode =
      typeof server.mode === 'function'
        ? server.mode(request.fields)
        : server.mode;
    switch (mode) {
      case 'ok':
        return storeRecord(request)();
      case 'unreachable':
        return rejectAsUnreachable(config);
      case 'lostResponse':
        storeRecord(request);
        return rejectAsUnreachable(config);
      case 'captivePortal':
        return respond(config, 200, '<p>Add data</p>', 'text/html');
      case 'stalled':
        return stall(request);
      case 'stalledAfterStore':
        storeRecord(request);
        return stall(request);
      default:
        return respond(config, ...(ERROR_RESPONSES[mode] ?? mode));
    }
  };
  return server;
};
