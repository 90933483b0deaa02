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
  signIn,
  signInAsNewPlayer,
  signInToSettings,
  signOut,
  stallServer,
  test,
} from '../support/browser.js';
import {
  acceptSafetyNote,
  createInstantBattle,
  hostStartedBattle,
  recordWin,
} from '../support/browserBattles.js';
import { editPartsText, openCollection, readTops } from '../support/browserCollection.js';
import { advanceUntil, expectConnectionMessage } from '../support/browserConnection.js';
import { attachPhoto } from '../support/browserPhotos.js';
import { openNearbyPlayerMenu } from '../support/browserPlayers.js';
import { openVenue, startNewVenue } from '../support/browserVenues.js';
import { createUniqueId } from '../support/testData.js';
import { createTestPlayer } from '../support/testPlayers.js';
import { createTestVenue } from '../support/testVenues.js';

test.beforeEach(({ page }) => page.clock.install());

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

test('a stalled profile edit keeps its input', async ({ page }) => {
  const nickname = createUniqueId();
  await signInAsNewPlayer(page);
  await openSettings(page);
  await getButton(page, '暱稱與頭像').click();
  await page.getByLabel('暱稱', { exact: true }).fill(nickname);
  await stallServer(page);
  await getButton(page, '儲存').click();
  await expectConnectionMessage(page);
  await expect(page.getByLabel('暱稱', { exact: true })).toHaveValue(nickname);
});

/** By callable: the steps up to its request. Each returns the control that sends it. */
const ACTIONS = {
  async changeCounty(page) {
    await signInToSettings(page);
    await getButton(page, '縣市').click();
    await getControl(page, 'radio', '花蓮縣').click();
    return getButton(page, '確定變更');
  },
  async setDiscoverable(page) {
    await signInToSettings(page);
    return getControl(page, 'switch', '讓附近玩家看到我');
  },
  async deletePlayerAccount(page) {
    await signInToSettings(page);
    await getButton(page, '刪除帳號').click();
    return getButton(page, '永久刪除');
  },
  async blockPlayer(page) {
    await openNearbyPlayerMenu(page);
    await getButton(page, '封鎖').click();
    return getButton(getSheet(page, /^封鎖 /), '封鎖');
  },
  async reportContent(page) {
    await openNearbyPlayerMenu(page);
    await getButton(page, '檢舉玩家').click();
    await getControl(page, 'radio', '騷擾或霸凌').click();
    return getButton(page, '送出檢舉');
  },
  async invitePlayer(page) {
    const venue = await createTestVenue();
    const other = await createTestPlayer({ isDiscoverable: true });
    await other.call('searchNearby', getDestination(venue, 2000, 0));
    await createInstantBattle(page, await openVenue(page, venue));
    await getButton(page, '邀請附近玩家').click();
    return getButton(page, `邀請 ${other.nickname}`);
  },
  async reviewVenue(page) {
    await openVenue(page, await createTestVenue());
    return getControl(page, 'radio', /^正常/);
  },
  async addVenuePhoto(page) {
    await openVenue(page, await createTestVenue());
    await getButton(page, '新增照片').click();
    await attachPhoto(page);
    return getButton(page, '送出照片');
  },
};

for (const [callableName, prepareAction] of Object.entries(ACTIONS)) {
  test(`a stalled ${callableName} ends with a message and can be sent again`, async ({ page }) => {
    const control = await prepareAction(page);
    await page.route(`**/${callableName}`, () => {});
    const stalledRequest = page.waitForRequest(`**/${callableName}`);
    await control.click();
    await stalledRequest;
    await expectConnectionMessage(page);
    await expect(control).toBeEnabled();
  });
}

test('a token refresh that fails does not sign the player out', async ({ page }) => {
  await signInAsNewPlayer(page);
  await expect(getText(page, /0 個場地/)).toBeVisible();
  await page.route(/securetoken/, (route) => route.abort());
  await page.clock.fastForward('02:00:00');
  await expectConnectionMessage(page);
  await expect(getControl(page, 'tab', '附近')).toBeVisible();
});
