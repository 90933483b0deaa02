import { getDestination } from '../../functions/domain/index.js';
import {
  expect,
  getButton,
  getControl,
  getText,
  openSettings,
  openTab,
  removeCachedQueries,
  setOffline,
  signInAsNewPlayer,
  stallServer,
  test,
  waitForCachedQuery,
} from '../support/browser.js';
import { advanceUntil, expectRecoverableState } from '../support/browserConnection.js';
import { openNearbyPlayer } from '../support/browserPlayers.js';
import { addVenuePhoto, openVenue } from '../support/browserVenues.js';
import { db, writeDocuments } from '../support/db.js';
import { buildBattle, buildTop } from '../support/testData.js';
import { createTestPlayer } from '../support/testPlayers.js';
import { createTestVenue } from '../support/testVenues.js';

/** Restarts with Nearby cached, and then with `disconnect` in effect. */
async function restartBesideVenue(page, disconnect) {
  const venue = await createTestVenue();
  const other = await createTestPlayer({ isDiscoverable: true });
  await other.call('searchNearby', getDestination(venue, 3000, 0));
  const prepare = async (player) => {
    await player.call('blockPlayer', { playerId: (await createTestPlayer()).id });
    await writeDocuments(db, 'battles', [
      buildBattle(venue, { participantIds: [other.id, player.id], hostId: other.id }),
    ]);
  };
  await signInAsNewPlayer(page, { position: getDestination(venue, 650, 270), prepare });
  await waitForCachedQuery(page, 'searchedAt');
  await waitForCachedQuery(page, 'participantIds');
  await stallServer(page);
  await page.reload();
  await expect(getText(page, /1 個場地/)).toBeVisible();
  await disconnect();
}

const SCREENS = {
  Nearby: async () => {},
  Collection: (page) => openTab(page, '收藏'),
  Ranks: (page) => openTab(page, '排行'),
  Me: (page) => openTab(page, '我的'),
  Player: (page) => getButton(page, /^玩家 /).click(),
  Venue: (page) =>
    getButton(page, /^場地 /)
      .first()
      .click(),
  MyBattles: (page) => getButton(page, /^我的對戰/).click(),
  Battle: async (page) => {
    await getButton(page, /^我的對戰/).click();
    await getButton(page, /招募中/).click();
  },
  BlockedPlayers: async (page) => {
    await openSettings(page);
    await getButton(page, '封鎖名單').click();
  },
};

test.beforeEach(({ page }) => page.clock.install());

for (const [screenName, openScreen] of Object.entries(SCREENS)) {
  for (const isDropped of [false, true]) {
    test(`${screenName} ends in a retry or the reconnecting bar when the connection is ${isDropped ? 'dropped' : 'stalled'}`, async ({
      page,
    }) => {
      await restartBesideVenue(page, () => setOffline(page, isDropped));
      await openScreen(page);
      await expectRecoverableState(page);
    });
  }
}

test('every tab without a cache ends in a retry', async ({ page }) => {
  await signInAsNewPlayer(page);
  await stallServer(page);
  await removeCachedQueries(page);
  await page.reload();
  for (const tabName of ['附近', '收藏', '排行', '我的']) {
    await openTab(page, tabName);
    await advanceUntil(page, (expectSoon) => expectSoon(getButton(page, '再試一次')).toBeVisible());
  }
});

/** Opens the page of a nearby player who owns one top. */
async function openCollectorPage(page) {
  const other = await createTestPlayer({ isDiscoverable: true });
  await writeDocuments(db, 'tops', [buildTop(other.id, { name: '別人的陀螺' })]);
  await openNearbyPlayer(page, other);
  await expect(getButton(page, '全部 1 顆')).toBeVisible();
  await expect(getButton(page, '別人的陀螺')).toBeVisible();
}

test("another player's collection ends in a retry when the connection stalls", async ({ page }) => {
  await openCollectorPage(page);
  await stallServer(page);
  await getButton(page, '全部 1 顆').click();
  await expectRecoverableState(page);
});

test("another player's top opens without a connection", async ({ page }) => {
  await openCollectorPage(page);
  await setOffline(page, true);
  await getButton(page, '別人的陀螺').click();
  await expect(getControl(page, 'heading', '別人的陀螺')).toBeVisible();
});

test("a venue's photos open with the reconnecting bar without a connection", async ({ page }) => {
  await openVenue(page, await createTestVenue());
  await addVenuePhoto(page);
  await setOffline(page, true);
  await getButton(page, /^場地照片 1/).click();
  await expect(getControl(page, 'heading', '1 / 1')).toBeVisible();
  await expectRecoverableState(page);
});
