import {
  expect,
  getButton,
  getControl,
  getSheet,
  getText,
  signInAsDemoPlayer,
  test,
} from '../support/browser.js';
import { attachPhoto } from '../support/browserPhotos.js';
import {
  addVenuePhoto,
  openVenue,
  openVenueFromList,
  startNewVenue,
} from '../support/browserVenues.js';
import { db } from '../support/db.js';
import { captureState } from '../support/screenshots.js';
import { createTestVenue, moderateTestPhotos } from '../support/testVenues.js';

test('a demo venue', async ({ page }) => {
  await signInAsDemoPlayer(page);
  await openVenueFromList(page, { name: '大安森林公園 露天音樂台' });
  await page.waitForFunction(() =>
    [...document.images].some((image) => image.src.includes('/media/') && image.naturalWidth > 400),
  );
  await captureState(page, 'venue');
  await getButton(page, '場地照片 1').click();
  await captureState(page, 'venue-photo');
});

test('photo states and hiding', async ({ page }) => {
  const venue = await createTestVenue({
    name: '名字非常非常長的河濱公園第三停車場旁邊籃球場後面的涼亭',
    reviewCounts: { NORMAL: 1, CANT_FIND: 3, NOT_EXIST: 1 },
  });
  await openVenue(page, venue);
  await captureState(page, 'venue-warning');
  await addVenuePhoto(page, { width: 200, height: 150 });
  await captureState(page, 'venue-photo-pending');
  await moderateTestPhotos(venue.id);
  await expect(getText(page, /未通過審核/)).toBeVisible();
  await captureState(page, 'venue-photo-rejected');
  await getControl(page, 'radio', /^不存在/).click();
  await captureState(page, 'venue-review-confirmation');
  await getButton(getSheet(page), '取消').click();
  await getButton(page, '新增照片').click();
  await attachPhoto(page);
  await captureState(page, 'venue-add-photo');
  await db.doc(`venues/${venue.id}`).update({ status: 'HIDDEN' });
  await expect(getText(page, '這個場地已經下架')).toBeVisible();
  await captureState(page, 'venue-hidden');
});

test('adding a venue', async ({ page }) => {
  const venue = await createTestVenue({ name: '古亭河濱 橋下廣場' });
  await openVenue(page, venue, { position: venue });
  await getButton(page, '返回').click();
  await startNewVenue(page, '河濱籃球場');
  await captureState(page, 'add-venue');
  await getButton(page, '建立場地').click();
  await expect(getSheet(page)).toBeVisible();
  await captureState(page, 'add-venue-duplicate');
  await getButton(getSheet(page), '關閉').click();
  await getControl(page, 'radio', '在地圖上選').click();
  await page.getByTestId('map').click({ position: { x: 120, y: 80 } });
  await captureState(page, 'add-venue-pin');
});
