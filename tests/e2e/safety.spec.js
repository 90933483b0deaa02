import {
  expect,
  getButton,
  getControl,
  getSheet,
  getText,
  openApp,
  openSettings,
  test,
} from '../support/browser.js';
import { createInstantBattle } from '../support/browserBattles.js';
import { openNearbyPlayerMenu } from '../support/browserPlayers.js';
import { openVenue } from '../support/browserVenues.js';
import { db, readDocument } from '../support/db.js';
import { buildBattleInput } from '../support/testBattles.js';
import { createTestPlayer } from '../support/testPlayers.js';
import { createTestVenue } from '../support/testVenues.js';

async function blockNearbyPlayer(page) {
  const players = await openNearbyPlayerMenu(page);
  await getButton(page, '封鎖').click();
  await getButton(getSheet(page, /^封鎖 /), '封鎖').click();
  await expect(getText(page, '你已封鎖這位玩家')).toBeVisible();
  await getButton(page, '返回').click();
  return players;
}

async function readReportReasons(targetId) {
  const reports = await db.collection('reports').where('targetId', '==', targetId).get();
  return reports.docs.map((report) => report.get('reason'));
}

test('blocked players do not see each other on Nearby', async ({ page }) => {
  const { player, other } = await blockNearbyPlayer(page);
  await expect(getText(page, /0 位玩家/)).toBeVisible();
  expect((await other.call('searchNearby', player.position)).players).toEqual([]);
});

test("a player whom the host blocks sees the host's room as missing", async ({ page }) => {
  const [venue, host] = await Promise.all([createTestVenue(), createTestPlayer()]);
  await host.call('createBattle', buildBattleInput(venue));
  const player = await openVenue(page, venue);
  const battleCard = getButton(page, /^即時對戰/);
  await expect(battleCard).toBeVisible();
  await host.call('blockPlayer', { playerId: player.id });
  await battleCard.click();
  await expect(getText(page, /找不到這場對戰/)).toBeVisible();
});

test('a player can be unblocked from the list in Settings', async ({ page }) => {
  const { player, other } = await blockNearbyPlayer(page);
  await openSettings(page);
  await getButton(page, '封鎖名單').click();
  await getButton(page, `解除封鎖 ${other.nickname}`).click();
  await expect(getText(page, '沒有封鎖任何人')).toBeVisible();
  expect((await readDocument(db, `accounts/${player.id}`)).blockedPlayerIds).toEqual([]);
});

test('a player can be reported with a reason', async ({ page }) => {
  const { other } = await openNearbyPlayerMenu(page);
  await getButton(page, '檢舉玩家').click();
  await getControl(page, 'radio', '騷擾或霸凌').click();
  await getButton(page, '送出檢舉').click();
  await expect(getText(page, '已收到你的檢舉，謝謝')).toBeVisible();
  expect(await readReportReasons(other.id)).toEqual(['HARASSMENT']);
});

test('the privacy policy opens before sign-in', async ({ page }) => {
  await openApp(page);
  await getControl(page, 'link', '隱私權政策').click();
  await expect(getText(page, /你的精確位置不會被儲存/)).toBeVisible();
});

test('the note on meeting safely comes before the first battle only', async ({ page }) => {
  await createInstantBattle(page, await openVenue(page, await createTestVenue()));
  await getButton(page, '返回').click();
  await getButton(page, '立即開戰').click();
  await getButton(page, '建立房間').click();
  await expect(getButton(page, '取消對戰')).toBeVisible();
});
