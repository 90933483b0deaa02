import { MINUTE_MS, toTaiwanTime } from '../../functions/domain/index.js';
import {
  expect,
  getButton,
  getControl,
  getSheet,
  getText,
  openTab,
  restartOffline,
  setOffline,
  test,
  waitForCachedQuery,
} from '../support/browser.js';
import {
  acceptSafetyNote,
  createInstantBattle,
  hostStartedBattle,
  joinFromVenue,
  openMyBattle,
  recordWin,
  submitResults,
} from '../support/browserBattles.js';
import { clearLeaderboard, dismissBadge } from '../support/browserStats.js';
import { openVenue } from '../support/browserVenues.js';
import { db, readDocument, writeDocuments } from '../support/db.js';
import { buildGenStats } from '../support/testData.js';
import { createTestVenue } from '../support/testVenues.js';

const SCOPE = { county: 'KIN', generation: 'BURST' };
const MINUTE_STEP_MS = 5 * MINUTE_MS;

/** Chooses the last option that is at most `leadMinutes` ahead, and returns it in Taiwan time. */
async function chooseStartTime(page, leadMinutes) {
  const startTime = toTaiwanTime(
    Math.floor((Date.now() + leadMinutes * MINUTE_MS) / MINUTE_STEP_MS) * MINUTE_STEP_MS,
  );
  for (const name of [
    new RegExp(`${startTime.format('M月D日')}$`),
    startTime.format('HH 時'),
    startTime.format('mm 分'),
  ]) {
    await getControl(page, 'radio', name).click();
  }
  return startTime;
}

/** Plays one match that the guest wins, from two browsers, up to the submitted result. */
async function playUntilSubmitted(hostPage, guestPage, guestOptions) {
  const venue = await createTestVenue();
  const host = await openVenue(hostPage, venue, { profile: { county: SCOPE.county } });
  const battleId = await createInstantBattle(hostPage, host);
  const guest = await openVenue(guestPage, venue, {
    profile: { county: SCOPE.county },
    ...guestOptions,
  });
  await joinFromVenue(guestPage, { isFirstBattle: !guestOptions });
  await getButton(hostPage, '開始對戰').click();
  await recordWin(hostPage, guest);
  await submitResults(hostPage);
  return { host, guest, battleId };
}

test.describe('on a device in GMT−11', () => {
  test.use({ timezoneId: 'Pacific/Pago_Pago' });

  test('acceptance check 5: a start 10 minutes ahead is rejected', async ({ page }) => {
    await openVenue(page, await createTestVenue());
    await getButton(page, '預約對戰').click();
    await chooseStartTime(page, 10);
    await expect(getText(page, '預約時間至少要在 15 分鐘之後')).toBeVisible();
    await expect(getButton(page, /^預約 /)).toBeDisabled();
  });

  test('acceptance check 5: a start 1 hour ahead is OPEN with a countdown in Taiwan time', async ({
    page,
  }) => {
    await openVenue(page, await createTestVenue());
    await getButton(page, '預約對戰').click();
    const startTime = await chooseStartTime(page, 60);
    await getButton(page, /^預約 /).click();
    await acceptSafetyNote(page);
    await expect(getText(page, '招募中')).toBeVisible();
    await expect(
      getText(page, new RegExp(`${startTime.format('HH:mm')}（台灣時間）`)),
    ).toBeVisible();
    await expect(page.getByRole('timer')).toHaveText(/^00:5\d:\d\d$/);
  });
});

test('acceptance check 6: a confirmed win on a streak of 2 gives +25 and changes an open leaderboard', async ({
  page,
  openDevice,
}) => {
  await clearLeaderboard(SCOPE);
  const guestPage = await openDevice();
  const streakStats = { ...SCOPE, points: 40, wins: 2, streak: 2, bestStreak: 2 };
  const { guest } = await playUntilSubmitted(page, guestPage, {
    prepare: ({ id, nickname }) =>
      writeDocuments(db, 'genStats', [buildGenStats({ ...streakStats, playerId: id, nickname })]),
  });
  await getButton(page, '返回').click();
  await getButton(page, '返回').click();
  await openTab(page, '排行');
  await getControl(page, 'radio', '爆烈').click();
  await expect(getButton(page, new RegExp(`${guest.nickname}，40 分`))).toBeVisible();

  await getButton(guestPage, '確認結果').click();

  await Promise.all([dismissBadge(page), dismissBadge(guestPage)]);
  await expect(getControl(guestPage, 'img', '+25')).toBeVisible();
  await expect(getText(guestPage, '3 連勝')).toBeVisible();
  await expect(getButton(page, new RegExp(`${guest.nickname}，65 分`))).toBeVisible();
});

test('acceptance check 7: a disputed result is DISPUTED and changes no stats', async ({
  page,
  openDevice,
}) => {
  const guestPage = await openDevice();
  const { host, guest, battleId } = await playUntilSubmitted(page, guestPage);
  await getButton(guestPage, '提出異議').click();
  await getButton(getSheet(guestPage), '提出異議').click();
  await expect(getText(page, '有玩家對結果提出異議')).toBeVisible();
  expect((await readDocument(db, `battles/${battleId}`)).state).toBe('DISPUTED');
  for (const { id } of [host, guest])
    expect(await readDocument(db, `genStats/${id}_BURST`)).toBeUndefined();
});

test('a result that waits for me shows as a banner and a tab badge on other screens', async ({
  page,
  openDevice,
}) => {
  const guestPage = await openDevice();
  await playUntilSubmitted(page, guestPage);
  await guestPage.reload();
  await openTab(guestPage, '收藏');
  await expect(getControl(guestPage, 'tab', '我的・1 件事等你處理')).toBeVisible();
  await expect(getText(guestPage, /對戰結果等你確認・剩 2[34] 小時/)).toBeVisible();
  await getButton(guestPage, '查看').click();
  await expect(getButton(guestPage, '確認結果')).toBeVisible();
});

test('a host who is alone is told why the battle cannot start', async ({ page }) => {
  await createInstantBattle(page, await openVenue(page, await createTestVenue()));
  await expect(getButton(page, '開始對戰')).toBeDisabled();
  await expect(getText(page, '至少要 2 位玩家才能開始')).toBeVisible();
});

test('the host can cancel an open battle', async ({ page }) => {
  await createInstantBattle(page, await openVenue(page, await createTestVenue()));
  await getButton(page, '取消對戰').click();
  await getButton(getSheet(page), '取消對戰').click();
  await expect(getText(page, '這場對戰取消了')).toBeVisible();
});

test('a battle action offline needs a connection and is not queued', async ({ page }) => {
  const venue = await createTestVenue();
  await openVenue(page, venue);
  await getButton(page, '立即開戰').click();
  await setOffline(page, true);
  await getButton(page, '建立房間').click();
  await acceptSafetyNote(page);
  await expect(getText(page, /需要網路連線/)).toBeVisible();
  await setOffline(page, false);
  await getButton(page, '返回').click();
  await expect(getText(page, /這裡還沒有對戰/)).toBeVisible();
  expect((await db.collection('battles').where('venueId', '==', venue.id).get()).size).toBe(0);
});

test('an undone match is not submitted', async ({ page }) => {
  const { host, opponents, battleId } = await hostStartedBattle(page);
  await recordWin(page, host);
  await recordWin(page, opponents[0]);
  await getButton(page, '撤銷第 1 場').click();
  await submitResults(page);
  expect((await readDocument(db, `battles/${battleId}`)).matchResults).toMatchObject([
    { winnerId: opponents[0].id },
  ]);
});

test('the host can record a match between two other players', async ({ page }) => {
  const { opponents, battleId } = await hostStartedBattle(page, { opponentCount: 2 });
  await getButton(page, '更換對戰組合').click();
  await getControl(page, 'checkbox', opponents[1].nickname).click();
  await getButton(page, '完成').click();
  await recordWin(page, opponents[1]);
  await submitResults(page);
  expect((await readDocument(db, `battles/${battleId}`)).matchResults).toMatchObject([
    { winnerId: opponents[1].id, loserId: opponents[0].id },
  ]);
});

test('the draft survives a restart, even offline', async ({ page }) => {
  const { host } = await hostStartedBattle(page);
  await recordWin(page, host);
  await waitForCachedQuery(page, '"participants"');
  await restartOffline(page);
  await openMyBattle(page, /對戰中/);
  await expect(getButton(page, '送出 1 場結果')).toBeVisible();
});

test('a rematch opens a new room at the same venue', async ({ page }) => {
  const { host, opponents, battleId } = await hostStartedBattle(page);
  await recordWin(page, host);
  await submitResults(page);
  const [{ id: matchResultId }] = (await readDocument(db, `battles/${battleId}`)).matchResults;
  await opponents[0].call('confirmMatchResult', { battleId, matchResultId });
  await getButton(page, '太棒了').click();
  await getButton(page, '再戰一場').click();
  await expect(getButton(page, '取消對戰')).toBeVisible();
});
