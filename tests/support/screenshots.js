import { randomInt } from 'node:crypto';
import { expect } from '@playwright/test';
import { findLayoutDifferences } from './phoneLayout/findLayoutDifferences.js';

const OUTPUT_DIRECTORY = 'build/screenshots';
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
// Long enough for a sheet to settle and for a list to lay out again after a resize.
const SETTLE_DELAY_MS = 550;

/** Adds three digits, because nicknames are unique and the emulators can be reused. */
export function createNickname(name) {
  return `${name}${randomInt(100, 1000)}`;
}

/**
 * Saves the page at each phone size, and checks that a phone would lay it out the same way.
 * `prepare` runs after each resize, for example to scroll.
 */
export async function captureState(page, name, prepare) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.evaluate(() => document.fonts.ready);
    await prepare?.();
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${viewport.width}x${viewport.height}/${name}.png`,
    });
    expect.soft(await findLayoutDifferences(page), `${name} at ${viewport.width}`).toEqual([]);
  }
}
