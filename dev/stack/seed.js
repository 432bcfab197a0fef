const { ACCOUNTS, HOUSEHOLDS, PASSWORD } = require('../fixtures/households');
const { createBackendClient } = require('./backendClient');

const seedAccount = async (
  backend,
  households,
  { holderOf, links = [], ...account },
) => {
  const credentials = { username: account.username, password: PASSWORD };
  if (
    await backend.callApi('POST', '/auth/login', credentials).catch(() => null)
  ) {
    return;
  }
  const token = await backend.registerAccount({ ...account, ...credentials });
  if (holderOf) {
    await backend.upgradeAsHolder(token, households[holderOf]);
  }
  for (const { household, role } of links) {
    await backend.linkCase(
      token,
      households[household],
      households[household].caseNumbers[0],
      role,
    );
  }
};

/** Loads the fixed households into the stand-in, and creates each test login that does not exist. */
const seedFixtures = async environment => {
  const backend = createBackendClient(environment);
  const households = {};
  for (const [name, household] of Object.entries(HOUSEHOLDS)) {
    households[name] = await backend.createHousehold({
      ...household,
      isFixed: true,
    });
  }
  await Promise.all(
    ACCOUNTS.map(account =>
      // A login whose password was changed in the app can neither sign in nor be registered again.
      seedAccount(backend, households, account).catch(error =>
        console.warn(
          `Test login ${account.username} was not seeded: ${error.message}`,
        ),
      ),
    ),
  );
};

module.exports = { seedFixtures };
