import { getDestination, getDistanceMeters } from '../../functions/domain/index.js';
import {
  expect,
  getButton,
  getControl,
  getSheet,
  getText,
  setOffline,
  signInAsNewPlayer,
  test,
} from '../support/browser.js';
import { attachPhoto } from '../support/browserPhotos.js';
import { addVenuePhoto, openVenue, startNewVenue } from '../support/browserVenues.js';
import { db } from '../support/db.js';
import { createUniqueId } from '../support/testData.js';
import { createTestPlayer } from '../support/testPlayers.js';
import { createTestVenue, moderateTestPhotos } from '../support/testVenues.js';

async function readVenuesNamed(name) {
  return (await db.collection('venues').where('name', '==', name).get()).docs.map((venue) =>
    venue.data(),
  );
}

test('acceptance check 10: only the uploader sees a pending photo, and both see it once approved', async ({
  page,
  openDevice,
}) => {
  const venue = await createTestVenue();
  const otherPage = await openDevice();
  await Promise.all([openVenue(page, venue), openVenue(otherPage, venue)]);
  await addVenuePhoto(page);
  await expect(getText(otherPage, '還沒有照片')).toBeVisible();
  await moderateTestPhotos(venue.id);
  await expect(getButton(page, '場地照片 1')).toBeVisible();
  await expect(getButton(otherPage, '場地照片 1')).toBeVisible();
});

test('a chosen photo is still there after its sheet was closed', async ({ page }) => {
  await openVenue(page, await createTestVenue());
  await getButton(page, '新增照片').click();
  await attachPhoto(page);
  await getButton(getSheet(page), '關閉').click();
  await expect(getSheet(page)).toHaveCount(0);
  await getButton(page, '新增照片').click();
  await expect(getButton(page, '送出照片')).toBeEnabled();
});

test('a rejected photo shows its reason and can be removed', async ({ page }) => {
  const venue = await createTestVenue();
  await openVenue(page, venue);
  await addVenuePhoto(page, { width: 80, height: 60 });
  await moderateTestPhotos(venue.id);
  await getButton(page, /未通過審核・照片的解析度太低/).click();
  await getButton(page, '移除照片').click();
  await getButton(getSheet(page), '移除').click();
  await expect(getText(page, '還沒有照片')).toBeVisible();
});

test('acceptance check 11: a venue with 3 NOT_EXIST reviews of 4 vanishes from Nearby', async ({
  page,
  openDevice,
}) => {
  const venue = await createTestVenue();
  for (const verdict of ['NORMAL', 'NOT_EXIST', 'NOT_EXIST']) {
    await (await createTestPlayer()).call('reviewVenue', { venueId: venue.id, verdict });
  }
  const otherPage = await openDevice();
  await Promise.all([openVenue(page, venue), openVenue(otherPage, venue)]);
  await getControl(page, 'radio', /^不存在/).click();
  await getButton(page, '回報不存在').click();
  await expect(getText(otherPage, '這個場地已經下架')).toBeVisible();
  await getButton(otherPage, '看附近其他場地').click();
  await expect(getText(otherPage, /0 個場地/)).toBeVisible();
});

test('a new review replaces the old one', async ({ page }) => {
  await openVenue(page, await createTestVenue());
  await getControl(page, 'radio', /^正常/).click();
  await expect(getControl(page, 'radio', '正常，1 人回報')).toBeChecked();
  await getControl(page, 'radio', /^找不到/).click();
  await expect(getControl(page, 'radio', '找不到，1 人回報')).toBeChecked();
  await expect(getControl(page, 'radio', '正常，0 人回報')).not.toBeChecked();
});

test('a review offline says that it needs a connection', async ({ page }) => {
  await openVenue(page, await createTestVenue());
  await setOffline(page, true);
  await getControl(page, 'radio', /^正常/).click();
  await expect(getText(page, /需要網路連線/)).toBeVisible();
});

test('a venue added from GPS with a photo is on Nearby at once, with the photo pending', async ({
  page,
}) => {
  await signInAsNewPlayer(page);
  await startNewVenue(page, '　河濱籃球場 ');
  await attachPhoto(page);
  await getButton(page, '建立場地').click();
  await expect(getText(page, '審核中・只有你看得到')).toBeVisible();
  await page.route('**/searchNearby', () => {});
  await getButton(page, '返回').click();
  await expect(getButton(getControl(page, 'list', '附近清單'), /場地 河濱籃球場，/)).toBeVisible();
});

test('a retry after a lost response creates one venue', async ({ page }) => {
  const name = createUniqueId();
  await signInAsNewPlayer(page);
  await startNewVenue(page, name);
  await page.route('**/createVenue', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await getButton(page, '建立場地').click();
  await expect(getText(page, /連不上伺服器/)).toBeVisible();
  await getButton(page, '建立場地').click();
  await expect(getControl(page, 'heading', name)).toBeVisible();
  expect(await readVenuesNamed(name)).toHaveLength(1);
});

test('a venue can be placed with a map pin', async ({ page }) => {
  const name = createUniqueId();
  const { position } = await signInAsNewPlayer(page);
  await startNewVenue(page, name);
  await getControl(page, 'radio', '在地圖上選').click();
  await page.getByTestId('map').click({ position: { x: 20, y: 20 } });
  await getButton(page, '建立場地').click();
  await expect(getControl(page, 'heading', name)).toBeVisible();
  const [venue] = await readVenuesNamed(name);
  expect(getDistanceMeters(position, venue)).toBeGreaterThan(300);
});

test('GPS still works when the map does not', async ({ page }) => {
  await signInAsNewPlayer(page, { map: 'failing' });
  await startNewVenue(page, '沒有地圖');
  await getControl(page, 'radio', '在地圖上選').click();
  await expect(getText(page, /地圖暫時無法載入/)).toBeVisible();
  await getButton(page, '建立場地').click();
  await expect(getControl(page, 'heading', '沒有地圖')).toBeVisible();
});

test('an existing venue within 50 m is pointed out before adding another', async ({ page }) => {
  const venue = await createTestVenue();
  await signInAsNewPlayer(page, { position: getDestination(venue, 30, 0) });
  await startNewVenue(page, '隔壁');
  await getButton(page, '建立場地').click();
  await expect(getButton(getSheet(page, '這裡已經有場地了'), `前往 ${venue.name}`)).toBeVisible();
  await getButton(page, '不是，仍然新增').click();
  await expect(getControl(page, 'heading', '隔壁')).toBeVisible();
});
