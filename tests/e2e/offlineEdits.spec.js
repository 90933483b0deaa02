import { HOUR_MS } from '../../functions/domain/index.js';
import {
  expect,
  getButton,
  getSheet,
  getText,
  openSignOutSheet,
  openTab,
  restartOffline,
  setOffline,
  signIn,
  signOut,
  test,
} from '../support/browser.js';
import {
  editPartsText,
  openCollection,
  openTop,
  readTops,
  saveForm,
  startNewTop,
} from '../support/browserCollection.js';
import { attachPhoto } from '../support/browserPhotos.js';
import { db } from '../support/db.js';
import { createTestPlayer, createTestSession } from '../support/testPlayers.js';

async function readPartsTexts(player) {
  return (await readTops(player)).map((top) => top.partsText).sort();
}

async function waitForEmptyQueue(page, { id }) {
  await page.waitForFunction(
    (storageKey) => !(storageKey in localStorage),
    `gatuo.topEdits.v1.${id}`,
  );
}

async function editOffline(page) {
  const player = await openCollection(page);
  await setOffline(page, true);
  await editPartsText(page, '陀螺1', '離線改的');
  return player;
}

test('acceptance check 12: an offline edit is saved locally and synced after reconnecting', async ({
  page,
}) => {
  const player = await editOffline(page);
  await expect(getText(page, '等待同步')).toBeVisible();
  await setOffline(page, false);
  await expect.poll(() => readPartsTexts(player)).toEqual(['離線改的']);
  await expect(getText(page, '等待同步')).toHaveCount(0);
});

test('an edit and the collection survive a restart after 25 hours offline', async ({ page }) => {
  const player = await editOffline(page);
  await page.clock.setSystemTime(Date.now() + 25 * HOUR_MS);
  await restartOffline(page);
  await openTab(page, '收藏');
  await expect(getText(page, '離線改的')).toBeVisible();
  await setOffline(page, false);
  await expect.poll(() => readPartsTexts(player)).toEqual(['離線改的']);
});

test('a photo added offline is uploaded after a restart', async ({ page }) => {
  const player = await openCollection(page, { topCount: 0 });
  await setOffline(page, true);
  await startNewTop(page, '有照片');
  await attachPhoto(page);
  await saveForm(page);
  await restartOffline(page);
  await setOffline(page, false);
  await expect.poll(() => readTops(player)).toMatchObject([{ photoKey: expect.any(String) }]);
});

test('a save in flight when the app is killed is applied once', async ({ page }) => {
  const player = await openCollection(page, { topCount: 0 });
  // The server commits the write, and its response never arrives.
  await page.route(/documents:commit/, (route) => route.fetch());
  await startNewTop(page, '只有一顆');
  await saveForm(page);
  await expect.poll(() => readTops(player)).toHaveLength(1);
  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goBack();
  await waitForEmptyQueue(page, player);
  expect(await readTops(player)).toHaveLength(1);
});

test('a top that is created, pinned, edited and deleted offline leaves nothing', async ({
  page,
}) => {
  const player = await openCollection(page, { topCount: 0 });
  await setOffline(page, true);
  await startNewTop(page, '曇花');
  await saveForm(page);
  await getButton(page, '釘選 曇花').click();
  await editPartsText(page, '曇花', '一現');
  await openTop(page, '曇花');
  await getButton(page, '刪除陀螺').click();
  await getButton(getSheet(page), '刪除').click();
  await expect(getText(page, '4 項變更等待同步')).toBeVisible();
  await setOffline(page, false);
  await waitForEmptyQueue(page, player);
  expect(await readTops(player)).toEqual([]);
  await expect(getText(page, /同步失敗/)).toHaveCount(0);
});

test('signing out with unsynced edits warns first', async ({ page }) => {
  await editOffline(page);
  await openSignOutSheet(page);
  await expect(getText(getSheet(page), /有 1 項收藏變更還沒同步/)).toBeVisible();
});

test('another account on the device sees and sends nothing of the first', async ({ page }) => {
  const firstPlayer = await editOffline(page);
  await signOut(page);
  await setOffline(page, false);
  await signIn(page, await createTestPlayer());
  await openTab(page, '收藏');
  await expect(getText(page, '新增你的第一顆陀螺')).toBeVisible();
  expect(await readPartsTexts(firstPlayer)).toEqual(['固鎖 1-60']);
});

test('an edit survives a revoked session and syncs at the next sign-in', async ({ page }) => {
  const player = await editOffline(page);
  await createTestSession(player);
  await setOffline(page, false);
  await expect(getText(page, /這部裝置已登出/)).toBeVisible();
  await signIn(page, player);
  await expect.poll(() => readPartsTexts(player)).toEqual(['離線改的']);
});

test('a refused edit is reported and later edits still sync', async ({ page }) => {
  const player = await openCollection(page, { topCount: 2 });
  await setOffline(page, true);
  await editPartsText(page, '陀螺1', '會被拒絕');
  await editPartsText(page, '陀螺2', '會成功');
  const firstTop = (await readTops(player)).find((top) => top.name === '陀螺1');
  await db.doc(`tops/${firstTop.id}`).delete();
  await setOffline(page, false);
  await expect(getText(page, '1 項變更同步失敗')).toBeVisible();
  await expect.poll(() => readPartsTexts(player)).toEqual(['會成功']);
});
