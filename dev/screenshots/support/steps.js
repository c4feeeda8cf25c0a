/** Steps that several captures share. */

const { getButton } = require('../../../e2e/support/player');

// The app retries server errors with a delay, and shows a client error at once.
const FAILURE_RESPONSE = {
  status: 400,
  headers: { 'Access-Control-Allow-Origin': '*' },
  json: { code: 'bad_request', message: 'Simulated failure' },
};

/** Presses the topmost button whose name is, or matches, `name`. */
const pressButton = (page, name) => getButton(page, name).last().click();

const pressFirstButton = (page, name) => getButton(page, name).first().click();

const selectTab = (page, name) =>
  page.getByRole('tab', { name }).last().click();

const selectRadio = (page, name) =>
  page.getByRole('radio', { name, exact: true }).last().click();

const waitForText = (page, text) =>
  page.getByText(text).filter({ visible: true }).last().waitFor();

async function closeSheet(page) {
  const sheet = page.getByRole('dialog');
  await getButton(sheet, 'Close').click();
  await sheet.waitFor({ state: 'detached' });
}

async function scrollList(page, offsetY) {
  await page.mouse.move(8, 320);
  await page.mouse.wheel(0, offsetY);
}

/** Leaves API requests whose path matches `pathPattern` unanswered until `failRequests` or `restoreRequests`. */
async function holdRequests(page, pathPattern) {
  let failRequests;
  const failure = new Promise(resolve => (failRequests = resolve));
  const matchUrl = url => pathPattern.test(url.pathname);
  await page.route(matchUrl, async route => {
    await failure;
    await route.fulfill(FAILURE_RESPONSE);
  });
  return {
    failRequests,
    restoreRequests: () => page.unroute(matchUrl),
  };
}

/** Captures the loading and error states of the screen that `openScreen` shows, then lets it load. */
async function captureQueryStates(
  { page, capture },
  name,
  pathPattern,
  openScreen,
) {
  const { failRequests, restoreRequests } = await holdRequests(
    page,
    pathPattern,
  );
  await openScreen();
  await page.getByRole('progressbar', { name: 'Loading' }).last().waitFor();
  await capture(`${name}-loading`);
  failRequests();
  await getButton(page, 'Try again').last().waitFor();
  await capture(`${name}-error`);
  await restoreRequests();
  await pressButton(page, 'Try again');
}

module.exports = {
  captureQueryStates,
  closeSheet,
  holdRequests,
  pressButton,
  pressFirstButton,
  scrollList,
  selectRadio,
  selectTab,
  waitForText,
};
