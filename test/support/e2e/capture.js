import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../../scripts/paths';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const TABLET_WIDTH = 768;
const LAYOUT_DELAY_MS = 300;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const SIZES = (process.env.SCREENSHOT_SIZES ?? '360x640,390x844,820x1180,1180x820')
  .split(',')
  .map((size) => size.split('x').map(Number))
  .map(([width, height]) => ({ width, height }));

export const isTabletSize = ({ width }) => width >= TABLET_WIDTH;

async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .options({ resultTypes: ['violations'], runOnly: WCAG_TAGS, iframes: false })
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`),
  );
}

/**
 * Saves the current state as screenshots/<name>-<size>.png and checks its accessibility. Phones
 * and tablets navigate differently, so a page is captured at the sizes of its own kind, and each
 * spec runs once as a phone and once as a tablet.
 */
export async function captureScreen(page, name) {
  const originalSize = page.viewportSize();
  const violations = await findAccessibilityViolations(page);
  expect.soft(violations, `accessibility violations in ${name}`).toEqual([]);

  for (const size of SIZES.filter((size) => isTabletSize(size) === isTabletSize(originalSize))) {
    await page.setViewportSize(size);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}-${size.width}x${size.height}.png`),
    });
  }
  await page.setViewportSize(originalSize);
}
