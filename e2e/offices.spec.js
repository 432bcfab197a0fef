import {
  getNearestOffice,
  getOfficeCards,
  openOffices,
} from './support/offices';
import { expect, test } from './support/test';

// The list recycles its rows, so their order in the DOM is not their order on screen.
const listDistances = app =>
  getOfficeCards(app).evaluateAll(cards =>
    cards
      .sort(
        (a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top,
      )
      .map(card => Number(card.innerText.match(/([\d.]+) mi\b/)[1])),
  );

test('acceptance check 9: with location denied, a ZIP lists offices by distance and filters partners', async ({
  app,
}) => {
  await openOffices(app, { 'permission.location': 'denied' });
  await app.tap('offices.useLocation');
  await app.expectText('offices.locationDenied');
  await expect(app.getField('offices.zip')).toBeFocused();

  await app.fill('offices.zip', '78702');

  await expect(getOfficeCards(app).nth(2)).toBeVisible();
  const distances = await listDistances(app);
  expect(distances[0]).toBe(1.2);
  expect(distances).toEqual([...distances].sort((a, b) => a - b));

  await app.choose('offices.filters.partner');

  await expect(getOfficeCards(app).first()).toContainText(
    'Sample Community Center',
  );
  await expect(
    getOfficeCards(app).filter({ hasText: app.t('offices.kinds.agency') }),
  ).toHaveCount(0);
});

test('searches the first five digits of a ZIP+4', async ({ app }) => {
  await openOffices(app);
  await app.fill('offices.zip', '78711-3247');
  await app.expectText('offices.nearestTo', { originName: 'Austin, TX 78711' });
});

test('rounds the position before sending it', async ({ app, page }) => {
  await openOffices(app);
  const [request] = await Promise.all([
    page.waitForRequest('**/api/offices*'),
    app.tap('offices.useLocation'),
  ]);
  expect(new URL(request.url()).search).toBe('?lat=30.27&lng=-97.74');
});

test('falls back to the ZIP field when the location times out', async ({
  app,
}) => {
  await openOffices(app, { location: 'location_timeout' });
  await app.tap('offices.useLocation');
  await app.expectText('offices.locationFailed');
  await expect(app.getField('offices.zip')).toBeFocused();
});

test('loads the next page at the end of the list', async ({
  app,
  backend,
  page,
}) => {
  const { nextCursor } = await backend.callApi('GET', '/offices?zip=78702');
  const { items } = await backend.callApi(
    'GET',
    `/offices?zip=78702&cursor=${encodeURIComponent(nextCursor)}`,
  );
  await openOffices(app);
  await app.fill('offices.zip', '78702');
  await getNearestOffice(app).hover();

  const scrollToLargestDistance = async () => {
    await page.mouse.wheel(0, 20_000);
    return Math.max(...(await listDistances(app)));
  };

  await expect
    .poll(scrollToLargestDistance)
    .toBeGreaterThan(Math.ceil(items[0].distanceMiles));
});

test('opens directions to the address', async ({ app, page }) => {
  await openOffices(app);
  await page.evaluate(() => {
    window.open = url => {
      window.openedUrl = url;
    };
  });
  await app.fill('offices.zip', '78702');

  await getNearestOffice(app).getByText(app.t('offices.directions')).click();

  expect(await page.evaluate(() => decodeURIComponent(window.openedUrl))).toBe(
    'geo:0,0?q=100 Example St, Austin 78702',
  );
});

test('offers only the list in a build without a map key', async ({ app }) => {
  await openOffices(app, { map: 'noKey' });
  await app.fill('offices.zip', '78702');
  await expect(getNearestOffice(app)).toBeVisible();
  await expect(app.getButton('offices.showMap')).toBeHidden();
});

test('keeps no search for an offline restart', async ({
  app,
  backend,
  page,
}) => {
  await app.signIn(await backend.createLimitedAccount());
  await app.openTile('offices');
  await app.fill('offices.zip', '78702');
  await expect(getNearestOffice(app)).toBeVisible();
  await page.route('**/api/offices*', route => route.abort());

  await page.reload();
  await app.openTile('offices');
  await app.fill('offices.zip', '78702');

  await app.expectText('states.unreachableTitle');
});

test('shows the hours in Spanish to a reader of Spanish', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap('welcome.otherLanguage');
  await app.getControl('button', 'Buscar una oficina').click();

  await page.getByRole('textbox').fill('78702');

  await expect(getNearestOffice(app)).toContainText('Lun a vie');
});
