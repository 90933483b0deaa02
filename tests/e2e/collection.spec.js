import sharp from 'sharp';
import {
  createEmail,
  expect,
  getButton,
  getControl,
  getSheet,
  getText,
  setOffline,
  signIn,
  test,
  waitForHome,
} from '../support/browser.js';
import {
  openCollection,
  openTop,
  readPinnedNames,
  readTops,
  saveForm,
  startNewTop,
} from '../support/browserCollection.js';
import { attachPhoto, choosePhoto } from '../support/browserPhotos.js';
import { db } from '../support/db.js';
import { FUNCTIONS_URL, PROJECT_ID } from '../support/emulators.js';
import { createUniqueId } from '../support/testData.js';

async function fetchPhotoSize(player) {
  await expect.poll(async () => (await readTops(player))[0]?.photoKey).toBeTruthy();
  const [{ photoKey }] = await readTops(player);
  const response = await fetch(
    new URL(`${PROJECT_ID}/asia-east1/media/${photoKey}`, FUNCTIONS_URL),
  );
  const { width, height } = await sharp(Buffer.from(await response.arrayBuffer())).metadata();
  return { width, height };
}

for (const isOffline of [false, true]) {
  test(`acceptance check 1: a fourth pin is refused and the count stays 3 (offline ${isOffline})`, async ({
    page,
  }) => {
    const player = await openCollection(page, { topCount: 4 });
    await setOffline(page, isOffline);
    for (const name of ['陀螺1', '陀螺2', '陀螺3', '陀螺4'])
      await getButton(page, `釘選 ${name}`).click();
    await expect(getSheet(page, '請先取消釘選一顆')).toBeVisible();
    await getButton(getSheet(page), '取消').click();
    await expect(getText(page, '已釘選 3/3')).toBeVisible();
    await setOffline(page, false);
    await expect.poll(() => readPinnedNames(player)).toEqual(['陀螺1', '陀螺2', '陀螺3']);
  });
}

test('the refusal replaces one of the three in its slot', async ({ page }) => {
  const player = await openCollection(page, { topCount: 4, pinCount: 3 });
  await getButton(page, '釘選 陀螺4').click();
  await getButton(page, '換掉 陀螺2').click();
  await expect.poll(() => readPinnedNames(player)).toEqual(['陀螺1', '陀螺4', '陀螺3']);
});

test('the order of the pins can be changed with labelled buttons', async ({ page }) => {
  const player = await openCollection(page, { topCount: 3, pinCount: 3 });
  await getButton(page, '調整順序').click();
  await getButton(page, '把 陀螺3 往前移').click();
  await expect.poll(() => readPinnedNames(player)).toEqual(['陀螺1', '陀螺3', '陀螺2']);
});

test('an empty slot offers the unpinned tops', async ({ page }) => {
  await openCollection(page, { topCount: 2, pinCount: 1 });
  await getButton(page, '第 2 格是空的，釘選一顆').click();
  await getButton(getSheet(page), '陀螺2').click();
  await expect(getButton(page, '第 2 顆：陀螺2')).toBeVisible();
});

test('deleting a pinned top frees its slot', async ({ page }) => {
  const player = await openCollection(page, { topCount: 4, pinCount: 3 });
  await openTop(page, '陀螺1');
  await getButton(page, '刪除陀螺').click();
  await getButton(getSheet(page), '刪除').click();
  await getButton(page, '釘選 陀螺4').click();
  await expect.poll(() => readPinnedNames(player)).toEqual(['陀螺2', '陀螺3', '陀螺4']);
});

test('a portrait photo that reports 4032×3024 is stored upright at 1200×1600', async ({ page }) => {
  const player = await openCollection(page, { topCount: 0 });
  await startNewTop(page, '直拍');
  await attachPhoto(page, { width: 4032, height: 3024, isRotated: true });
  await saveForm(page);
  expect(await fetchPhotoSize(player)).toEqual({ width: 1200, height: 1600 });
});

test('a small photo is not enlarged', async ({ page }) => {
  const player = await openCollection(page, { topCount: 0 });
  await startNewTop(page, '小圖');
  await attachPhoto(page, { width: 640, height: 480 });
  await saveForm(page);
  expect(await fetchPhotoSize(player)).toEqual({ width: 640, height: 480 });
});

test('a file that is not an image is refused and the form keeps its input', async ({ page }) => {
  await openCollection(page, { topCount: 0 });
  await startNewTop(page, '還在');
  await choosePhoto(page, Buffer.from('not an image'));
  await expect(getText(page, /不是照片或已經損壞/)).toBeVisible();
  await expect(page.getByLabel('名稱', { exact: true })).toHaveValue('還在');
});

test('500 emoji that the form accepts reach the server', async ({ page }) => {
  const player = await openCollection(page, { topCount: 0 });
  await startNewTop(page, '表情');
  await page.getByLabel('零件說明').fill('🌀'.repeat(500));
  await saveForm(page);
  await expect.poll(async () => (await readTops(player))[0]?.partsText).toBe('🌀'.repeat(500));
});

test('leaving a changed form asks first', async ({ page }) => {
  await openCollection(page, { topCount: 0 });
  await startNewTop(page, '草稿');
  await getButton(page, '返回').click();
  await getButton(page, '放棄變更').click();
  await expect(getText(page, '新增你的第一顆陀螺')).toBeVisible();
});

test('search finds parts typed in full-width characters', async ({ page }) => {
  await openCollection(page, { topCount: 20 });
  await page.getByLabel('搜尋名稱或零件').fill(' １７－６０ ');
  await expect(getButton(page, /^陀螺\d+・/)).toHaveText([/陀螺17/]);
});

test('a full collection says so instead of opening the form', async ({ page }) => {
  await openCollection(page, { topCount: 500 });
  await getButton(page, '新增陀螺').click();
  await expect(getText(page, '收藏已經滿了')).toBeVisible();
});

test('profile setup saves the optional avatar', async ({ page }) => {
  const nickname = createUniqueId();
  await signIn(page, { email: createEmail() });
  await attachPhoto(page);
  await page.getByLabel('暱稱').fill(nickname);
  await getControl(page, 'radio', '臺北市').click();
  await getButton(page, '開始尬陀').click();
  await waitForHome(page);
  const players = await db.collection('players').where('nickname', '==', nickname).get();
  expect(players.docs[0].get('avatarKey')).toEqual(expect.any(String));
});
