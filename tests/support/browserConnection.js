// These need `page.clock.install()`.
import { expect, getButton, getText } from './browser.js';

const RECONNECTING_TEXT = '連線中斷，正在重新連線…';
const CONNECTION_MESSAGE = /連線逾時|連不上伺服器|需要網路連線/;

/** Skips through the app's timeouts until `assertion` holds. */
export function advanceUntil(page, assertion) {
  return expect(async () => {
    await page.clock.fastForward(3000);
    await assertion(expect.configure({ timeout: 200 }));
  }).toPass({ intervals: [50], timeout: 30_000 });
}

/** Every skeleton has gone, and the screen offers a retry or shows the reconnecting bar. */
export function expectRecoverableState(page) {
  return advanceUntil(page, async (expectSoon) => {
    await expectSoon(page.getByRole('progressbar')).toHaveCount(0);
    await expectSoon(
      getButton(page, /再試一次/)
        .or(getText(page, RECONNECTING_TEXT))
        .first(),
    ).toBeVisible();
  });
}

export function expectConnectionMessage(page) {
  return advanceUntil(page, (expectSoon) =>
    expectSoon(getText(page, CONNECTION_MESSAGE)).toBeVisible(),
  );
}
