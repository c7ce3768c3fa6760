import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const SIZES = { 360: 740, 390: 844, 1024: 768 };
const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

async function seriousFindings(page: Page) {
  // AxeBuilder would load axe twice for every run, which takes longer than the run.
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(AXE);
  const axeSource = page.frames().length > 1 ? AXE : 'undefined';
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ reporter: 'no-passes' })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
}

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
  // Polled, because text that is still fading in has too little contrast.
  await expect
    .configure({ soft: true })
    .poll(() => seriousFindings(page), {
      message: `axe on ${name}`,
      timeout: 10_000,
      intervals: [500, 2000, 10_000],
    })
    .toEqual([]);
}
