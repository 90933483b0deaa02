import { getDestination } from '../../functions/domain/index.js';
import { expect, getButton, getControl, getSheet, getText, signInAsNewPlayer } from './browser.js';
import { attachPhoto } from './browserPhotos.js';

export async function openVenueFromList(page, venue) {
  await getButton(getControl(page, 'list', '附近清單'), new RegExp(venue.name)).click();
  await expect(getControl(page, 'heading', venue.name)).toBeVisible();
}

/** Signs in a new player 650 m from `venue` and opens its page. */
export async function openVenue(page, venue, options) {
  const player = await signInAsNewPlayer(page, {
    position: getDestination(venue, 650, 270),
    ...options,
  });
  await openVenueFromList(page, venue);
  return player;
}

export async function addVenuePhoto(page, photoOptions) {
  await getButton(page, '新增照片').click();
  await attachPhoto(page, photoOptions);
  await getButton(page, '送出照片').click();
  await expect(getSheet(page)).toHaveCount(0);
  await expect(getText(page, '審核中・只有你看得到')).toBeVisible();
}

export async function startNewVenue(page, name) {
  await getButton(page, '新增場地').click();
  await page.getByLabel('場地名稱').fill(name);
}
