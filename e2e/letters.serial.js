import { getCard, sendLetter } from './support/notices';
import { expect, test } from './support/test';

const setAvailability = (backend, availability) =>
  backend.callStandin('PUT', '/dev/agency/availability', { availability });

test.afterEach(({ backend }) => setAvailability(backend, 'up'));

test('shows cached letters and the banner while the agency is down', async ({
  app,
  backend,
}) => {
  const account = await backend.createHolderAccount();
  await sendLetter(backend, account, { title: 'Renewal packet' });
  await setAvailability(backend, 'down');
  await expect
    .poll(() => backend.callApi('GET', '/letters', undefined, account.token))
    .toMatchObject({ stale: true });

  await app.signIn(account);
  await app.openTile('letters');

  await app.expectText('states.agencyDownTitle');
  await expect(getCard(app, 'Renewal packet')).toBeVisible();
});
