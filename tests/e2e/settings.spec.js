import { getNextCountyChangeAt, toTaiwanTime } from '../../functions/domain/index.js';
import {
  expect,
  getButton,
  getControl,
  getSheet,
  getText,
  openSettings,
  signInToSettings,
  test,
} from '../support/browser.js';
import { attachPhoto } from '../support/browserPhotos.js';
import { db, readDocument } from '../support/db.js';
import { createUniqueId } from '../support/testData.js';
import { createTestPlayer } from '../support/testPlayers.js';

test('acceptance check 8: a second county change is blocked and shows the date one month on', async ({
  page,
}) => {
  const { id } = await signInToSettings(page);
  await getButton(page, '縣市').click();
  await getControl(page, 'radio', '花蓮縣').click();
  await expect(getSheet(page, '改到花蓮縣？')).toContainText('一個月內不能再變更');
  await getButton(page, '確定變更').click();
  await expect(getButton(page, '縣市')).toContainText('花蓮縣');

  await getButton(page, '縣市').click();

  const { countyChangedAt } = await readDocument(db, `players/${id}`);
  const expectedTime = toTaiwanTime(getNextCountyChangeAt(countyChangedAt)).format('M月D日 HH:mm');
  await expect(page.getByRole('alert')).toContainText(`${expectedTime} 起可再次變更`);
  await expect(getSheet(page)).toHaveCount(0);
});

test('the nickname and the avatar can be changed', async ({ page }) => {
  const { id } = await signInToSettings(page);
  const nickname = createUniqueId();
  await getButton(page, '暱稱與頭像').click();
  await attachPhoto(page);
  await page.getByLabel('暱稱', { exact: true }).fill(nickname);
  await getButton(page, '儲存').click();
  await expect(getButton(page, '暱稱與頭像')).toContainText(nickname);
  expect((await readDocument(db, `players/${id}`)).avatarKey).toEqual(expect.any(String));
});

test('a nickname that is taken is refused under its field', async ({ page }) => {
  const other = await createTestPlayer();
  await signInToSettings(page);
  await getButton(page, '暱稱與頭像').click();
  await page.getByLabel('暱稱', { exact: true }).fill(other.nickname);
  await getButton(page, '儲存').click();
  await expect(getText(page, /已經有人使用/)).toBeVisible();
});

test('the music toggle is remembered after a restart', async ({ page }) => {
  await signInToSettings(page);
  await getControl(page, 'switch', '背景音樂').click();
  await page.reload();
  await openSettings(page);
  await expect(getControl(page, 'switch', '背景音樂')).not.toBeChecked();
  await expect(getControl(page, 'switch', '音效')).toBeChecked();
});

test('turning off discoverability removes the position at once', async ({ page }) => {
  const { id } = await signInToSettings(page);
  await expect.poll(() => readDocument(db, `playerLocations/${id}`)).toBeDefined();
  await getControl(page, 'switch', '讓附近玩家看到我').click();
  await expect(getControl(page, 'switch', '讓附近玩家看到我')).not.toBeChecked();
  expect(await readDocument(db, `playerLocations/${id}`)).toBeUndefined();
});

test('deleting the account signs out with a notice and leaves nothing on the device', async ({
  page,
}) => {
  const { id } = await signInToSettings(page);
  await getButton(page, '刪除帳號').click();
  await getButton(page, '永久刪除').click();
  await expect(getText(page, /帳號已經刪除/)).toBeVisible();
  await expect.poll(() => readDocument(db, `players/${id}`)).toBeUndefined();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(id);
});
