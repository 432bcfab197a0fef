import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const SCREENSHOT_DIRECTORY = path.resolve(
  __dirname,
  '../../artifacts/screenshots',
);
const BLOCKING_IMPACTS = ['serious', 'critical'];

const listAccessibilityViolations = async page => {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // These two concern the preview's DOM alone: a phone scrolls by touch, and its Modal has no name.
    .disableRules(['scrollable-region-focusable', 'aria-dialog-name'])
    .analyze();
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
    );
};

/** Runs in the page. Returns the names of the visible controls that are under 48 dp wide or high. */
const listSmallTargets = () =>
  [
    ...document.querySelectorAll(
      'button, input, [role=radio], [role=switch], [role=checkbox]',
    ),
  ]
    .filter(
      control =>
        control.checkVisibility() && !control.closest('[aria-hidden=true]'),
    )
    .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < 48)
    .map(control => control.ariaLabel ?? control.textContent);

/** Runs in the page. Returns the height that the visible screen's scroll view hides. */
const measureHiddenHeight = () =>
  Math.max(
    0,
    ...[...document.querySelectorAll('div')]
      .filter(
        element =>
          ['auto', 'scroll'].includes(getComputedStyle(element).overflowY) &&
          !element.closest('[aria-hidden=true]'),
      )
      .map(element => element.scrollHeight - element.clientHeight),
  );

// A toast from an earlier step would cover the state that the picture is for.
const HIDDEN_TOAST_STYLE =
  '[data-testid=toastAnimatedContainer] { visibility: hidden; }';
const MAX_SCREENSHOT_HEIGHT = 4800;

// The viewport grows to the content, so that the picture shows what the user would scroll to.
const saveScreenshot = async (page, filePath, showsToast) => {
  const viewport = page.viewportSize();
  // An open sheet keeps the position that it measured, so the viewport must not change under it.
  const hasSheet = (await page.getByRole('dialog').count()) > 0;
  const height = Math.min(
    MAX_SCREENSHOT_HEIGHT,
    viewport.height + (hasSheet ? 0 : await page.evaluate(measureHiddenHeight)),
  );
  await page.setViewportSize({ ...viewport, height });
  // Two identical consecutive frames show that the layout has settled.
  let previousImage = null;
  await expect
    .poll(
      async () => {
        const image = await page.screenshot({
          path: filePath,
          animations: 'disabled',
          style: showsToast ? undefined : HIDDEN_TOAST_STYLE,
        });
        const isStable = previousImage?.equals(image);
        previousImage = image;
        return isStable;
      },
      { intervals: [50] },
    )
    .toBe(true);
  await page.setViewportSize(viewport);
};

/** Checks the current state with axe and for small touch targets and, in a screenshot project, saves it as <project>/<name>.png. */
export const captureState = async (
  page,
  testInfo,
  name,
  { showsToast } = {},
) => {
  await page.evaluate(() => document.fonts.ready);
  if (testInfo.project.metadata.savesScreenshots) {
    await saveScreenshot(
      page,
      path.join(SCREENSHOT_DIRECTORY, testInfo.project.name, `${name}.png`),
      showsToast,
    );
  }
  expect
    .soft(await listAccessibilityViolations(page), `axe findings on ${name}`)
    .toEqual([]);
  expect
    .soft(
      await page.evaluate(listSmallTargets),
      `small touch targets on ${name}`,
    )
    .toEqual([]);
};
