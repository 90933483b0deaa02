import { DAY_MS } from '../../functions/domain/index.js';
import {
  expect,
  getButton,
  getControl,
  getSheet,
  getText,
  openTab,
  restartOffline,
  signInAsNewPlayer,
  test,
  waitForCachedQuery,
} from '../support/browser.js';
import { openNearbyPlayer } from '../support/browserPlayers.js';
import { dismissBadge, playMatches, scrollBy } from '../support/browserStats.js';
import { db, readDocument } from '../support/db.js';
import { createTestPlayer } from '../support/testPlayers.js';
import { createTestVenue } from '../support/testVenues.js';

/** Opens the Me tab of a player who has played `results` against the returned `opponent`. */
async function openOwnPage(page, results, options) {
  let opponent;
  const player = await signInAsNewPlayer(page, {
    profile: { county: 'LIE' },
    prepare: async (newPlayer) => {
      opponent = await playMatches(newPlayer, results, options);
    },
  });
  await dismissBadge(page);
  await openTab(page, '我的');
  return { player, opponent };
}

test('the page opens on the most played generation with its figures', async ({ page }) => {
  await openOwnPage(page, [false, true, true], { generation: 'METAL' });
  await expect(getControl(page, 'radio', '鋼鐵')).toBeChecked();
  await expect(getControl(page, 'img', '40')).toBeVisible();
  await expect(getText(page, '66.7%')).toBeVisible();
  await expect(getControl(page, 'group', '目前連勝 2')).toBeVisible();
  await expect(getText(page, /^(連江縣|全國)第 \d+ 名$/)).toHaveCount(2);
});

test('a generation that was never played invites a first match', async ({ page }) => {
  await openOwnPage(page, [true]);
  await getControl(page, 'radio', '木陀螺').click();
  await getButton(page, '去附近找對戰').click();
  await expect(getControl(page, 'group', '雷達')).toBeVisible();
});

test('a badge earned while the app was closed is celebrated only once', async ({ page }) => {
  const { player } = await openOwnPage(page, [true]);
  await expect
    .poll(async () => (await readDocument(db, `badges/${player.id}_FIRST_BATTLE`)).celebratedAt)
    .not.toBeNull();
  await page.reload();
  await openTab(page, '我的');
  await expect(getButton(page, '初次對戰・已獲得')).toBeVisible();
  await expect(getSheet(page)).toHaveCount(0);
});

test('a locked badge explains its rule and progress', async ({ page }) => {
  await openOwnPage(page, [true, true]);
  await getButton(page, /^十勝/).click();
  await expect(getSheet(page)).toContainText('累積贏得 10 場對戰進度 2/10');
});

test("the review badge shows the player's own progress", async ({ page }) => {
  const { id: venueId } = await createTestVenue();
  await signInAsNewPlayer(page, {
    prepare: (player) => player.call('reviewVenue', { venueId, verdict: 'NORMAL' }),
  });
  await openTab(page, '我的');
  await expect(getButton(page, '場地偵察・進度 1/5')).toBeVisible();
});

test("the review badge hides another player's progress", async ({ page }) => {
  const other = await createTestPlayer({ isDiscoverable: true });
  await other.call('reviewVenue', { venueId: (await createTestVenue()).id, verdict: 'NORMAL' });
  await openNearbyPlayer(page, other);
  await expect(getButton(page, '場地偵察・尚未獲得')).toBeVisible();
});

test('a match past the pair cap says so in the history', async ({ page }) => {
  await openOwnPage(page, [true, true, true, true]);
  await expect(getButton(page, /超過每日上限$/)).toHaveCount(1);
});

test('a deleted opponent is 已刪除的玩家', async ({ page }) => {
  await signInAsNewPlayer(page, {
    profile: { county: 'LIE' },
    prepare: async (player) => db.doc(`players/${(await playMatches(player, [true])).id}`).delete(),
  });
  await dismissBadge(page);
  await openTab(page, '我的');
  await expect(getText(page, '對 已刪除的玩家')).toBeVisible();
});

test('a new result appears in an open history', async ({ page }) => {
  const { player } = await openOwnPage(page, [true]);
  const opponent = await playMatches(player, [false]);
  await expect(getText(page, `對 ${opponent.nickname}`)).toBeVisible();
});

test('scrolling loads older pages of the history', async ({ page }) => {
  let oldestOpponent;
  await signInAsNewPlayer(page, {
    profile: { county: 'LIE' },
    prepare: async (player) => {
      oldestOpponent = await playMatches(player, [false], { submittedAt: Date.now() - DAY_MS });
      await playMatches(player, Array(20).fill(false));
    },
  });
  await dismissBadge(page);
  await openTab(page, '我的');
  await expect(async () => {
    await scrollBy(page, 2000);
    await expect(getText(page, `對 ${oldestOpponent.nickname}`)).toBeVisible({ timeout: 500 });
  }).toPass();
});

test("a history row opens the opponent's page with our head-to-head record", async ({ page }) => {
  const { opponent } = await openOwnPage(page, [true, true, false]);
  await getButton(page, new RegExp(`^敗・對 ${opponent.nickname}`)).click();
  await expect(getText(page, '你 2 勝 1 敗')).toBeVisible();
});

test('a player on the radar opens their page', async ({ page }) => {
  const other = await createTestPlayer({ isDiscoverable: true });
  await openNearbyPlayer(page, other);
  await expect(getControl(page, 'heading', other.nickname)).toBeVisible();
});

test('own stats and history are readable after a cold start offline', async ({ page }) => {
  const { opponent } = await openOwnPage(page, [true]);
  await waitForCachedQuery(page, opponent.nickname);
  await restartOffline(page);
  await openTab(page, '我的');
  await expect(getText(page, '100.0%')).toBeVisible();
  await expect(getText(page, `對 ${opponent.nickname}`)).toBeVisible();
});
