import { AxeBuilder } from '@axe-core/playwright';

import { expect } from '@/test/e2e/support/fixtures';

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
};
const LAYOUT_SETTLE_MS = 400;

/** Writes screenshots/<viewport>/<name>.png for each viewport, and audits the screen with axe. */
export async function captureScreen(page, name) {
  for (const [viewportName, size] of Object.entries(VIEWPORTS)) {
    await page.setViewportSize(size);
    await page.waitForTimeout(LAYOUT_SETTLE_MS);
    await page.screenshot({ path: `screenshots/${viewportName}/${name}.png` });
  }

  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
}
