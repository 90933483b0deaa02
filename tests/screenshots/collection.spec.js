import {
  expect,
  getButton,
  getControl,
  getSheet,
  getText,
  openTab,
  removeCachedQueries,
  setOffline,
  stallServer,
  signInAsDemoPlayer,
  signInAsNewPlayer,
  test,
} from '../support/browser.js';
import {
  editPartsText,
  openCollection,
  openTop,
  readTops,
  startNewTop,
} from '../support/browserCollection.js';
import { attachPhoto } from '../support/browserPhotos.js';
import { db } from '../support/db.js';
import { captureState } from '../support/screenshots.js';

test('collection', async ({ page }) => {
  await signInAsDemoPlayer(page);
  await openTab(page, '收藏');
  await expect(getText(page, '已釘選 3/3')).toBeVisible();
  await captureState(page, 'collection');
  await getButton(page, '調整順序').click();
  await captureState(page, 'collection-reorder');
  await getButton(page, '完成').click();
  await getButton(page, '釘選 赤紅之翼').click();
  await captureState(page, 'collection-pin-refused');
  await getButton(getSheet(page), '取消').click();
  await openTop(page, '赤紅之翼');
  await captureState(page, 'top');
  await getButton(page, '刪除陀螺').click();
  await captureState(page, 'top-delete');
  await getButton(getSheet(page), '取消').click();
  await getButton(page, '編輯').click();
  await captureState(page, 'top-form');
});

test('empty collection', async ({ page }) => {
  await openCollection(page, { topCount: 0 });
  await captureState(page, 'collection-empty');
  await startNewTop(page, '名字太長'.repeat(8));
  await attachPhoto(page);
  await getButton(page, '儲存').click();
  await captureState(page, 'top-form-invalid');
  await getButton(page, '返回').click();
  await captureState(page, 'top-form-leave');
});

test('denied camera', async ({ page }) => {
  await openCollection(page, { topCount: 0, photos: 'denied' });
  await getButton(page, '新增陀螺').click();
  await getButton(page, '拍照').click();
  await expect(getSheet(page, '尬陀還不能使用相機')).toBeVisible();
  await captureState(page, 'top-form-camera-denied');
});

test('unsynced edits', async ({ page }) => {
  const player = await openCollection(page, { topCount: 20, pinCount: 1 });
  await setOffline(page, true);
  await editPartsText(page, '陀螺2', '固鎖 9-60・軸心 GF');
  await captureState(page, 'collection-offline');
  await db.doc(`tops/${(await readTops(player)).find((top) => top.name === '陀螺2').id}`).delete();
  await setOffline(page, false);
  await page.getByLabel('搜尋名稱或零件').fill('沒有這顆');
  await expect(getButton(page, '查看')).toBeVisible();
  await captureState(page, 'collection-no-matches');
  await getButton(page, '查看').click();
  await captureState(page, 'collection-refused-edits');
});

test('loading', async ({ page }) => {
  await signInAsNewPlayer(page);
  await stallServer(page);
  await removeCachedQueries(page);
  await page.reload();
  await openTab(page, '收藏');
  await expect(getControl(page, 'progressbar', '載入中').first()).toBeVisible();
  await captureState(page, 'collection-loading');
  await openTab(page, '排行');
  await captureState(page, 'ranks-loading');
  await openTab(page, '我的');
  await expect(getButton(page, '再試一次')).toBeVisible();
  await captureState(page, 'me-error');
  await setOffline(page, true);
  await captureState(page, 'me-offline-without-cache');
  await openTab(page, '收藏');
  await captureState(page, 'collection-offline-without-cache');
});
