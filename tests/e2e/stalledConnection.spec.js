import { getDestination } from '../../functions/domain/index.js';
import {
  chooseAccount,
  createEmail,
  expect,
  getButton,
  getControl,
  getSheet,
  getText,
  openApp,
  openSettings,
  openTab,
  removeCachedQueries,
  setOffline,
  signIn,
  signInAsNewPlayer,
  signOut,
  stallServer,
  test,
  waitForCachedQuery,
} from '../support/browser.js';
import { acceptSafetyNote, hostStartedBattle, recordWin } from '../support/browserBattles.js';
import { editPartsText, openCollection, readTops } from '../support/browserCollection.js';
import { openVenue, startNewVenue } from '../support/browserVenues.js';
import { db, writeDocuments } from '../support/db.js';
import { buildBattle, createUniqueId } from '../support/testData.js';
import { createTestPlayer } from '../support/testPlayers.js';
import { createTestVenue } from '../support/testVenues.js';

const RECONNECTING_TEXT = '連線中斷，正在重新連線…';
const CONNECTION_MESSAGE = /連線逾時|連不上伺服器|需要網路連線/;

/** Skips through the app's timeouts until `assertion` holds. */
function advanceUntil(page, assertion) {
  return expect(async () => {
    await page.clock.fastForward(3000);
    await assertion(expect.configure({ timeout: 200 }));
  }).toPass({ intervals: [50], timeout: 30_000 });
}

/** Every skeleton has gone, and the screen offers a retry or shows the reconnecting bar. */
function expectRecoverableState(page) {
  return advanceUntil(page, async (expectSoon) => {
    await expectSoon(page.getByRole('progressbar')).toHaveCount(0);
    await expectSoon(
      getButton(page, /再試一次/)
        .or(getText(page, RECONNECTING_TEXT))
        .first(),
    ).toBeVisible();
  });
}

function expectConnectionMessage(page) {
  return advanceUntil(page, (expectSoon) =>
    expectSoon(getText(page, CONNECTION_MESSAGE)).toBeVisible(),
  );
}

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

test('a stalled sign-in ends with a message and an enabled button', async ({ page }) => {
  await openApp(page);
  await stallServer(page);
  await chooseAccount(page, createEmail());
  await expectConnectionMessage(page);
  await expect(getButton(page, '使用 Google 帳戶登入')).toBeEnabled();
});

test('a stalled profile setup keeps its input', async ({ page }) => {
  const nickname = createUniqueId();
  await signIn(page, { email: createEmail() });
  await page.getByLabel('暱稱').fill(nickname);
  await getControl(page, 'radio', '臺北市').click();
  await stallServer(page);
  await getButton(page, '開始尬陀').click();
  await expectConnectionMessage(page);
  await expect(page.getByLabel('暱稱')).toHaveValue(nickname);
  await expect(getButton(page, '開始尬陀')).toBeEnabled();
});

test('a stalled new venue keeps its input', async ({ page }) => {
  await signInAsNewPlayer(page);
  await startNewVenue(page, '還在的名字');
  await stallServer(page);
  await getButton(page, '建立場地').click();
  await expectConnectionMessage(page);
  await expect(page.getByLabel('場地名稱')).toHaveValue('還在的名字');
});

test('a stalled new battle keeps its input', async ({ page }) => {
  await openVenue(page, await createTestVenue());
  await getButton(page, '立即開戰').click();
  await getControl(page, 'radio', '鋼鐵').click();
  await stallServer(page);
  await getButton(page, '建立房間').click();
  await acceptSafetyNote(page);
  await expectConnectionMessage(page);
  await expect(getControl(page, 'radio', '鋼鐵')).toBeChecked();
});

test('stalled results can be submitted again', async ({ page }) => {
  const { host } = await hostStartedBattle(page);
  await recordWin(page, host);
  await page.route('**/submitMatchResults', () => {}, { times: 1 });
  await getButton(page, '送出 1 場結果').click();
  await getButton(getSheet(page), '送出').click();
  await expectConnectionMessage(page);
  await getButton(getSheet(page), '送出').click();
  await expect(getControl(page, 'heading', '確認結果')).toBeVisible();
});

test('a stalled edit stays queued and syncs by itself', async ({ page }) => {
  const player = await openCollection(page);
  await page.route(/documents:batchGet/, () => {}, { times: 1 });
  await editPartsText(page, '陀螺1', '晚點才到');
  await advanceUntil(page, async () =>
    expect(await readTops(player)).toMatchObject([{ partsText: '晚點才到' }]),
  );
});

test('signing out works when the server is unreachable', async ({ page }) => {
  await signInAsNewPlayer(page);
  await page.route('**/endSession', (route) => route.abort());
  await signOut(page);
  await expect(getText(page, /已在離線時登出/)).toBeVisible();
});
