import { expect } from '@playwright/test';

/** Leaves each request to the API path unanswered until the returned function fails them. */
export const holdRequests = async (page, path) => {
  let failRequests;
  const failure = new Promise(resolve => (failRequests = resolve));
  await page.route(`**/api${path}`, async route => {
    await failure;
    await route.fulfill({ status: 500, json: { code: 'unexpected' } });
  });
  return failRequests;
};

/** Makes every request to the API path fail as if the phone had no data. */
export const blockRequests = (page, path) =>
  page.route(`**/api${path}`, route => route.abort());

/** Changes the JSON of each real response of the API path. */
export const editResponses = (page, path, editJson) =>
  page.route(`**/api${path}`, async route => {
    const { authorization } = route.request().headers();
    const response = await fetch(process.env.API_URL + path, {
      headers: { authorization },
    });
    await route.fulfill({ json: editJson(await response.json()) });
  });

/** Captures a screen whose requests are held, before and after failRequests. */
export const captureLoadingAndError = async (
  { app, capture },
  name,
  failRequests,
) => {
  await expect(app.page.getByRole('progressbar')).toBeVisible();
  await capture(`${name}-loading`);
  failRequests();
  await app.expectText('states.errorTitle');
  await capture(`${name}-error`);
};

/** Removes every route and reconnects, which refetches each query on screen. */
export const restoreRequests = async app => {
  await app.setOffline(true);
  await app.page.unrouteAll({ behavior: 'ignoreErrors' });
  await app.setOffline(false);
};
