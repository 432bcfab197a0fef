import { expect, test } from './support/test';
import {
  expectSentOnce,
  listAgencySubmissions,
  sendOnePage,
} from './support/uploads';

const setAvailability = (backend, availability) =>
  backend.callStandin('PUT', '/dev/agency/availability', { availability });

test.afterEach(({ backend }) => setAvailability(backend, 'up'));

test('an upload sent while the agency is down arrives once when it returns', async ({
  app,
  backend,
  capture,
}) => {
  const account = await backend.createHolderAccount();
  await setAvailability(backend, 'down');
  await expect
    .poll(
      async () =>
        (await backend.callApi('GET', '/cases', undefined, account.token))
          .stale,
    )
    .toBe(true);
  await app.signIn(account);
  await sendOnePage(app);
  await app.expectText('receipt.agencyDown');
  await capture('receipt-agency-down');
  expect(await listAgencySubmissions(backend, account.caseNumber)).toEqual([]);

  await setAvailability(backend, 'up');

  await expectSentOnce(app, backend, account);
});
