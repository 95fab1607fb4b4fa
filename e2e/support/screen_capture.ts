import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { PHONE_VIEWPORT } from './fixtures';

const OUTPUT_DIRECTORY = 'screenshots';
const SETTLE_DELAY_MS = 600;
const OVERVIEW_GAP = 16;

/** `overviewSchemes` are the captures that go into the screen's overview picture, and that axe checks. */
const VARIANTS = [
  { viewport: PHONE_VIEWPORT, overviewSchemes: ['light', 'dark'] },
  { viewport: { width: 320, height: 640 }, overviewSchemes: ['light'] },
  { viewport: { width: 820, height: 844 }, overviewSchemes: ['dark'] },
  { viewport: { width: 1280, height: 844 }, overviewSchemes: ['light'] },
];

/** Waits `delayMs` for transitions, and then for the rendering that a busy machine has not yet finished. */
async function waitUntilSettled(page, delayMs) {
  await page.waitForTimeout(delayMs);
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 3_000 })));
}

async function expectNoAxeViolations(page, captureName) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  const summaries = violations.map(
    ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`,
  );
  expect.soft(summaries, captureName).toEqual([]);
}

async function writeOverview(screenName, captures) {
  let width = 0;
  const layers = captures.map(({ input, viewport }) => {
    const left = width;
    width += viewport.width + OVERVIEW_GAP;
    return { input, left, top: 0 };
  });
  await sharp({ create: { width, height: PHONE_VIEWPORT.height, channels: 3, background: '#888888' } })
    .composite(layers)
    .toFile(`${OUTPUT_DIRECTORY}/${screenName}.png`);
}

/** Saves the page's current state at each width in both themes, with one overview picture, and checks it with axe. */
export async function captureScreen(page, screenName) {
  const overviewCaptures = [];
  await page.mouse.move(0, 0);
  for (const { viewport, overviewSchemes } of VARIANTS) {
    await page.setViewportSize(viewport);
    await waitUntilSettled(page, SETTLE_DELAY_MS);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await waitUntilSettled(page, SETTLE_DELAY_MS / 3);
      const captureName = `${screenName}/${viewport.width}_${colorScheme}`;
      const input = await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${captureName}.png` });
      if (!overviewSchemes.includes(colorScheme)) continue;
      overviewCaptures.push({ input, viewport });
      await expectNoAxeViolations(page, captureName);
    }
  }
  await writeOverview(screenName, overviewCaptures);
  await page.setViewportSize(PHONE_VIEWPORT);
  await page.waitForTimeout(SETTLE_DELAY_MS);
}
