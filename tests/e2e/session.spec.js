import { db, readDocument } from '../support/db.js';
import {
  chooseAccount,
  createEmail,
  expect,
  getButton,
  getControl,
  getSheet,
  getText,
  openApp,
  openTab,
  restartOffline,
  restartWithDamagedCache,
  setOffline,
  signIn,
  signInAsNewPlayer,
  signOut,
  test,
  waitForCachedQuery,
  waitForHome,
} from '../support/browser.js';
import { createUniqueId } from '../support/testData.js';
import { createTestPlayer, createTestSession } from '../support/testPlayers.js';

const REVOKED_NOTICE = '帳號在別處登入，這部裝置已登出。';

async function submitProfile(page, nickname) {
  await page.getByLabel('暱稱').fill(nickname);
  await getControl(page, 'radio', '高雄市').click();
  await getButton(page, '開始尬陀').click();
}

test('a new account sets up a profile and reaches Home', async ({ page }) => {
  const nickname = createUniqueId();
  await signIn(page, { email: createEmail() });
  await submitProfile(page, ` ${nickname} `);
  await openTab(page, '我的');
  await expect(getText(page, nickname)).toBeVisible();
});

test('a nickname that is taken in another case is refused under its field', async ({ page }) => {
  const { nickname } = await createTestPlayer({ nickname: `a${createUniqueId()}` });
  await signIn(page, { email: createEmail() });
  await submitProfile(page, nickname.toUpperCase());
  await expect(getText(page, '這個暱稱已經有人使用，換一個試試')).toBeVisible();
  await expect(page.getByLabel('暱稱')).toHaveValue(nickname.toUpperCase());
});

test('a nickname of one character is refused with the minimum length', async ({ page }) => {
  await signIn(page, { email: createEmail() });
  await submitProfile(page, '宇');
  await expect(getText(page, '暱稱至少要 2 個字')).toBeVisible();
});

test('a cancelled sign-in shows no message', async ({ page }) => {
  await openApp(page);
  await getButton(page, '使用 Google 帳戶登入').click();
  await getButton(page, '取消').click();
  await expect(getButton(page, '使用 Google 帳戶登入')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('signing in offline says that a connection is needed', async ({ page }) => {
  await openApp(page);
  await expect(getButton(page, '使用 Google 帳戶登入')).toBeVisible();
  await setOffline(page, true);
  await getButton(page, '使用 Google 帳戶登入').click();
  await expect(getText(page, /需要網路連線/)).toBeVisible();
});

test('a restart keeps the player signed in', async ({ page }) => {
  await signInAsNewPlayer(page);
  await page.reload();
  await expect(getText(page, /5 公里內 0 位玩家/)).toBeVisible();
});

test('an app killed between the two sign-ins claims its session at start', async ({ page }) => {
  const player = await createTestPlayer();
  await page.route('**/claimSession', () => {});
  const claimRequest = page.waitForRequest('**/claimSession');
  await signIn(page, player);
  await claimRequest;
  await page.unrouteAll();
  await page.reload();
  await expect(getControl(page, 'tab', '附近')).toBeVisible();
});

test('a cold start offline opens the cached Home', async ({ page }) => {
  await signInAsNewPlayer(page);
  await waitForCachedQuery(page, 'searchedAt');
  await restartOffline(page);
  await expect(getText(page, /這是今天 \d\d:\d\d 的資料/)).toBeVisible();
});

test('acceptance check 9: signing in on device 2 signs device 1 out with a notice', async ({
  page,
  openDevice,
}) => {
  const { email } = await signInAsNewPlayer(page);
  const secondDevice = await openDevice();
  await openApp(secondDevice);
  await chooseAccount(secondDevice, email);
  await getButton(secondDevice, '在這部裝置繼續').click();
  await waitForHome(secondDevice);
  await expect(getText(page, REVOKED_NOTICE)).toBeVisible();
});

test('declining the other-device warning leaves that session active', async ({ page }) => {
  const player = await createTestPlayer();
  await signIn(page, { email: player.email });
  await getButton(getSheet(page), '取消').click();
  await expect(getSheet(page)).toHaveCount(0);
  expect((await readDocument(db, `sessions/${player.sessionId}`)).revoked).toBe(false);
});

test('a revoked device whose listener is down signs out at its next refused call', async ({
  page,
}) => {
  const { email } = await signInAsNewPlayer(page);
  await waitForCachedQuery(page, 'searchedAt');
  await page.route('**/google.firestore.v1.Firestore/**', (route) => route.abort());
  await page.reload();
  await waitForHome(page);
  await createTestSession({ email });
  await page.clock.setSystemTime(Date.now() + 10_000);
  await openTab(page, '我的');
  await openTab(page, '附近');
  await expect(getText(page, REVOKED_NOTICE)).toBeVisible();
});

test('the crash screen recovers from a damaged cache', async ({ page }) => {
  await signInAsNewPlayer(page);
  await restartWithDamagedCache(page);
  await getButton(page, '重新開始').click();
  await expect(getText(page, /5 公里內 0 位玩家/)).toBeVisible();
});

test('signing out removes the position from the radar', async ({ page }) => {
  const { id } = await signInAsNewPlayer(page);
  await expect.poll(() => readDocument(db, `playerLocations/${id}`)).toBeDefined();
  await signOut(page);
  expect(await readDocument(db, `playerLocations/${id}`)).toBeUndefined();
});

test('signing out clears the cache and shows no notice', async ({ page }) => {
  const { nickname } = await signInAsNewPlayer(page);
  await waitForCachedQuery(page, nickname);
  await signOut(page);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(nickname);
  await expect(getText(page, REVOKED_NOTICE)).toHaveCount(0);
});
