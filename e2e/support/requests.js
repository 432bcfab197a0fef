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
