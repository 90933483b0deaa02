import { getDestination } from '../../functions/domain/index.js';
import { expect, openTab, test } from '../support/browser.js';
import { openCollection } from '../support/browserCollection.js';
import { findLayoutDifferences } from '../support/phoneLayout/findLayoutDifferences.js';
import { createTestVenue } from '../support/testVenues.js';

// `npm run screenshots` makes the same check on every screen and state.
test('each tab has the same layout on a phone as in the browser', async ({ page }) => {
  const position = getDestination(await createTestVenue(), 650, 270);
  await openCollection(page, { topCount: 5, pinCount: 2, position });
  for (const tabName of ['收藏', '排行', '我的', '附近']) {
    await openTab(page, tabName);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await expect.poll(() => findLayoutDifferences(page)).toEqual([]);
  }
});
