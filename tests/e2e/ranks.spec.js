import {
  expect,
  getButton,
  getControl,
  getSheet,
  getText,
  openTab,
  setOffline,
  signInAsNewPlayer,
  test,
} from '../support/browser.js';
import { clearLeaderboard, scrollBy } from '../support/browserStats.js';
import { db, writeDocuments } from '../support/db.js';
import { buildGenStats } from '../support/testData.js';

const SCOPE = { county: 'KIN', generation: 'OLD' };

test.afterEach(() => clearLeaderboard(SCOPE));

/** Opens a leaderboard of `rowCount` players named 選手1, 選手2, ..., with the own row last. */
async function openLeaderboard(page, rowCount) {
  const rows = Array.from({ length: rowCount }, (_, rowIndex) =>
    buildGenStats({
      ...SCOPE,
      nickname: `選手${rowIndex + 1}`,
      points: (rowCount - rowIndex) * 10 + 20,
    }),
  );
  await clearLeaderboard(SCOPE);
  await signInAsNewPlayer(page, {
    profile: { county: SCOPE.county },
    prepare: ({ id, nickname }) =>
      writeDocuments(db, 'genStats', [
        ...rows,
        buildGenStats({ ...SCOPE, playerId: id, nickname }),
      ]),
  });
  await openTab(page, '排行');
  await getControl(page, 'radio', '舊世代').click();
  await expect(getButton(page, /^第 1 名，選手1，/)).toBeVisible();
  return rows;
}

test('when rank 5 becomes rank 1 the new leader is visible without a refresh', async ({ page }) => {
  const rows = await openLeaderboard(page, 25);
  await db.doc(`genStats/${rows[4].id}`).update({ points: 9000 });
  await expect(getButton(page, /^第 1 名，選手5，/)).toBeInViewport();
});

test('the own row is fixed at the bottom with its true rank beyond the loaded rows', async ({
  page,
}) => {
  await openLeaderboard(page, 200);
  await expect(getButton(page, /^第 201 名，.*（我）/)).toBeInViewport();
});

test('a visible own row is not repeated at the bottom', async ({ page }) => {
  await openLeaderboard(page, 4);
  await expect(getButton(page, /（我）/)).toHaveCount(1);
});

test('scrolling loads the following rows', async ({ page }) => {
  await openLeaderboard(page, 70);
  await expect(async () => {
    await scrollBy(page, 3000);
    await expect(getButton(page, /^第 70 名，選手70，/)).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a dropped connection shows the bar, and the list catches up afterwards', async ({ page }) => {
  const rows = await openLeaderboard(page, 5);
  await setOffline(page, true);
  await expect(getText(page, '連線中斷，正在重新連線…')).toBeVisible();
  await db.doc(`genStats/${rows[4].id}`).update({ points: 9000 });
  await setOffline(page, false);
  await expect(getButton(page, /^第 1 名，選手5，/)).toBeVisible();
});

test('the listener stops when its tab is hidden', async ({ page }) => {
  await openLeaderboard(page, 5);
  const removal = page.waitForRequest((request) => request.postData()?.includes('removeTarget'));
  await openTab(page, '收藏');
  expect((await removal).url()).toContain('Firestore/Listen');
});

test('another county can be chosen', async ({ page }) => {
  await openLeaderboard(page, 5);
  await getControl(page, 'radio', '金門縣').click();
  await getControl(getSheet(page), 'radio', '澎湖縣').click();
  await expect(getControl(page, 'radiogroup', '排行範圍')).toContainText('澎湖縣');
  await expect(getButton(page, /選手1，/)).toHaveCount(0);
});
