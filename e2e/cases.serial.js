import { expect, test } from './support/test';

test.afterEach(({ backend }) =>
  backend.callStandin('PUT', '/dev/agency/availability', {
    availability: 'up',
  }),
);

test('with the agency down, Home shows the cached case and the banner', async ({
  app,
  backend,
}) => {
  const account = await backend.createHolderAccount();
  await backend.callStandin('PUT', '/dev/agency/availability', {
    availability: 'down',
  });
  await expect
    .poll(
      async () =>
        (await backend.callApi('GET', '/cases', undefined, account.token))
          .stale,
    )
    .toBe(true);

  await app.signIn(account);

  await expect(app.getText('$612')).toBeVisible();
  await app.expectText('states.agencyDownTitle');
});
