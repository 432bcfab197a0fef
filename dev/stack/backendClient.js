const { setTimeout: sleep } = require('node:timers/promises');

const MESSAGE_TIMEOUT_MS = 20_000;
const MESSAGE_POLL_INTERVAL_MS = 50;

const sendJson = async (method, url, body, token) => {
  const response = await fetch(url, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
  }
  return response.headers.get('content-type')?.includes('json')
    ? JSON.parse(text)
    : undefined;
};

/** Drives the API and the stand-in's control API, for the seed and for end-to-end tests. */
const createBackendClient = ({ API_URL, STANDIN_URL }) => {
  const callApi = (method, path, body, token) =>
    sendJson(method, API_URL + path, body, token);
  const callStandin = (method, path, body) =>
    sendJson(method, STANDIN_URL + path, body);
  const listMessages = async recipient =>
    (
      await callStandin(
        'GET',
        `/dev/messages?to=${encodeURIComponent(recipient)}`,
      )
    ).items;

  /** Runs requestCode and returns the code that it sends to recipient. */
  const receiveCode = async (recipient, requestCode) => {
    const listCodes = async () =>
      (await listMessages(recipient)).flatMap(
        message => message.body.match(/\b\d{6}\b/) ?? [],
      );
    const previousCount = (await listCodes()).length;
    await requestCode();
    const deadline = Date.now() + MESSAGE_TIMEOUT_MS;
    while (Date.now() < deadline) {
      const codes = await listCodes();
      if (codes.length > previousCount) {
        return codes[0];
      }
      await sleep(MESSAGE_POLL_INTERVAL_MS);
    }
    throw new Error(
      `no code reached ${recipient} within ${MESSAGE_TIMEOUT_MS} ms`,
    );
  };

  /** Registers account, {username, password, email, phone, language}, and returns its token. */
  const registerAccount = async account => {
    const code = await receiveCode(account.phone, () =>
      callApi('POST', '/auth/register/code', { phone: account.phone }),
    );
    return (
      await callApi('POST', '/auth/register', {
        ...account,
        code,
        smsOptIn: true,
      })
    ).token;
  };

  const upgradeAccount = async (
    token,
    { dateOfBirth, ssnLast4, answers },
    caseNumber,
  ) => {
    const { challengeId } = await callApi(
      'POST',
      '/upgrade/questions',
      { caseNumber, dateOfBirth, ssnLast4 },
      token,
    );
    await callApi('POST', '/upgrade', { challengeId, answers }, token);
  };

  const linkCase = (token, household, caseNumber, role = 'self') =>
    callApi(
      'POST',
      '/cases/link',
      { caseNumber, dateOfBirth: household.holder.dateOfBirth, role },
      token,
    );

  const unlinkCase = (token, caseNumber) =>
    callApi('DELETE', `/cases/${caseNumber}`, undefined, token);

  /** Upgrades the account as the holder of household, and links all of its cases. */
  const upgradeAsHolder = async (token, household) => {
    const [firstCaseNumber, ...otherCaseNumbers] = household.caseNumbers;
    await upgradeAccount(token, household.holder, firstCaseNumber);
    for (const caseNumber of otherCaseNumbers) {
      await linkCase(token, household, caseNumber);
    }
  };

  const createHousehold = household =>
    callStandin('POST', '/dev/households', household);

  return {
    callApi,
    callStandin,
    createHousehold,
    linkCase,
    listMessages,
    receiveCode,
    registerAccount,
    unlinkCase,
    upgradeAccount,
    upgradeAsHolder,
  };
};

module.exports = { createBackendClient };
