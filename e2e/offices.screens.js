import {
  getNearestOffice,
  getNearestPin,
  openOffices,
} from './support/offices';
import { expect, test } from './support/test';

const OFFICES_URL = '**/api/offices*';

test('shows offices as a list and on the map', async ({ app, capture }) => {
  await openOffices(app, { 'permission.location': 'denied' });
  await app.expectText('offices.promptTitle');
  await capture('offices-start');
  await app.tap('offices.useLocation');
  await app.expectText('offices.locationDenied');
  await capture('offices-location-denied');
  await app.fill('offices.zip', '78702');
  await expect(getNearestOffice(app)).toBeVisible();
  await capture('offices-content');
  await app.tap('offices.showMap');
  await expect(getNearestPin(app)).toBeVisible();
  await capture('offices-map');
  await getNearestPin(app).click();
  await app.expectText('offices.milesAway', { miles: '1.2' });
  await capture('offices-map-sheet');
});

test('shows searches that fail or are approximate', async ({
  app,
  capture,
  page,
}) => {
  await openOffices(app);
  await app.fill('offices.zip', '787');
  await app.getField('offices.zip').press('Enter');
  await app.expectText('fieldErrors.invalid_zip');
  await capture('offices-invalid-zip');
  await app.fill('offices.zip', '00000');
  await app.expectText('offices.unknownZipTitle', { zip: '00000' });
  await app.expectText('helpOptions.callHint');
  await capture('offices-unknown-zip');
  await app.fill('offices.zip', '75059');
  await app.expectText('offices.approximateTitle');
  await capture('offices-approximate');
  await app.setOffline(true);
  await app.fill('offices.zip', '78702');
  await app.expectText('states.unreachableTitle');
  await app.expectText('helpOptions.callHint');
  await capture('offices-offline');
  await app.setOffline(false);
  await expect(getNearestOffice(app)).toBeVisible();

  const pendingRoute = new Promise(resolve => page.route(OFFICES_URL, resolve));
  await app.choose('offices.filters.partner');
  const route = await pendingRoute;
  await capture('offices-loading');
  await route.fulfill({ json: { items: [], nextCursor: null, origin: {} } });
  await app.expectText('offices.emptyTitle');
  await app.expectText('helpOptions.callHint');
  await capture('offices-empty');
});

test('returns to the list when the map does not load', async ({
  app,
  capture,
  page,
}) => {
  await page.clock.install();
  await openOffices(app, { map: 'timeout' });
  await app.fill('offices.zip', '78702');
  await app.tap('offices.showMap');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await page.clock.fastForward(15_000);
  await app.expectText('offices.mapFailedTitle');
  await expect(getNearestOffice(app)).toBeVisible();
  await capture('offices-map-failed');
});
