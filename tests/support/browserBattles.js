import { expect, getButton, getControl, getSheet } from './browser.js';
import { openVenue } from './browserVenues.js';
import { db } from './db.js';
import { createTestPlayer } from './testPlayers.js';
import { createTestVenue } from './testVenues.js';

export function acceptSafetyNote(page) {
  return getButton(getSheet(page, '第一次對戰前，先記住'), '我知道了').click();
}

/** Creates an instant BURST battle from the open venue page, and returns its id. */
export async function createInstantBattle(page, { id: hostId }) {
  await getButton(page, '立即開戰').click();
  await getControl(page, 'radio', '爆烈').click();
  await getButton(page, '建立房間').click();
  await acceptSafetyNote(page);
  await expect(getButton(page, '取消對戰')).toBeVisible();
  const battles = await db
    .collection('battles')
    .where('participantIds', 'array-contains', hostId)
    .get();
  return battles.docs[0].id;
}

export async function joinFromVenue(page, { isFirstBattle }) {
  await getButton(page, /^即時對戰/).click();
  await getButton(page, '加入對戰').click();
  if (isFirstBattle) await acceptSafetyNote(page);
  await expect(getButton(page, '退出對戰')).toBeVisible();
}

/** Signs in a host and starts a battle against `opponentCount` players who have no browser. */
export async function hostStartedBattle(page, { opponentCount = 1, nicknames = [] } = {}) {
  const host = await openVenue(page, await createTestVenue(), {
    profile: { county: 'LIE', nickname: nicknames[0] },
  });
  const battleId = await createInstantBattle(page, host);
  const opponents = [];
  for (let opponentIndex = 0; opponentIndex < opponentCount; opponentIndex += 1) {
    opponents.push(
      await createTestPlayer({ county: 'LIE', nickname: nicknames[opponentIndex + 1] }),
    );
    await opponents[opponentIndex].call('joinBattle', { battleId });
  }
  await getButton(page, '開始對戰').click();
  await expect(getButton(page, '撞擊音效')).toBeVisible();
  return { host, opponents, battleId };
}

export function recordWin(page, { nickname }) {
  return getButton(page, `${nickname} 獲勝`).click();
}

export async function submitResults(page) {
  await getButton(page, /^送出 \d+ 場結果/).click();
  await getButton(getSheet(page), '送出').click();
  await expect(getControl(page, 'heading', '確認結果')).toBeVisible();
}

export async function openMyBattle(page, name) {
  await getButton(page, /^我的對戰/).click();
  await getButton(page, name).click();
}
