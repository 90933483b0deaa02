import { expect, getButton, getSheet } from './browser.js';
import { db } from './db.js';
import { createTestPlayer } from './testPlayers.js';
import { scoreTestBattle } from './testStats.js';

/** Scores `results` (true for a win) for `player` against one new opponent, which it returns. */
export async function playMatches(player, results, { generation = 'BURST', submittedAt } = {}) {
  const opponent = await createTestPlayer({ county: 'LIE' });
  const matches = results.map((isWin) =>
    isWin ? [player.id, opponent.id] : [opponent.id, player.id],
  );
  await scoreTestBattle(db, { generation, matches, submittedAt });
  return opponent;
}

export async function dismissBadge(page) {
  await getButton(getSheet(page, '獲得新徽章'), '太棒了').click();
  await expect(getSheet(page, '獲得新徽章')).toHaveCount(0);
}

/** Leaderboards are shared between tests, so a test that needs an exact one starts by emptying it. */
export async function clearLeaderboard({ county, generation }) {
  const rows = await db
    .collection('genStats')
    .where('county', '==', county)
    .where('generation', '==', generation)
    .get();
  const batch = db.batch();
  for (const row of rows.docs) batch.delete(row.ref);
  await batch.commit();
}

/** Scrolls the list under the middle of the screen. */
export async function scrollBy(page, distance) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, distance);
}
