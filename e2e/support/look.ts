import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const SIZES = { 360: 740, 390: 844, 1024: 768 };

/**
 * Checks the screen with axe. With SCREENSHOTS set, it also saves `screenshots/NAME-WIDTH.png` at
 * both phone widths, and for a staff screen at a tablet's.
 */
export async function look(page: Page, name: string, { staff = false } = {}) {
  if (process.env.SCREENSHOTS) {
    const before = page.viewportSize();
    for (const width of new Set([before.width, 360, 390, ...(staff ? [1024] : [])])) {
      await page.setViewportSize({ width, height: SIZES[width] ?? before.height });
      await page.waitForTimeout(250);
      await page.screenshot({ path: `screenshots/${name}-${width}.png` });
    }
    await page.setViewportSize(before);
  }
  const seriousFindings = async () => {
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
  };
  // Polled, because text that is still fading in has too little contrast.
  await expect
    .configure({ soft: true })
    .poll(seriousFindings, {
      message: `axe on ${name}`,
      timeout: 10_000,
      intervals: [500, 2000, 10_000],
    })
    .toEqual([]);
}
