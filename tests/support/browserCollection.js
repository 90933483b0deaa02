import { db, writeDocuments } from './db.js';
import {
  expect,
  getButton,
  getText,
  openTab,
  signInAsNewPlayer,
  waitForCachedQuery,
} from './browser.js';
import { createUniqueId } from './testData.js';

/** Tops named 陀螺1, 陀螺2, ..., newest first, of which the first `pinCount` are pinned. */
export function buildTops(ownerId, { topCount = 1, pinCount = 0, partsText }) {
  return Array.from({ length: topCount }, (_, topIndex) => ({
    id: createUniqueId(),
    ownerId,
    name: `陀螺${topIndex + 1}`,
    generation: topIndex % 2 === 0 ? 'X' : 'BURST',
    partsText: partsText ?? `固鎖 ${topIndex + 1}-60`,
    photoKey: null,
    pinned: topIndex < pinCount,
    pinIndex: topIndex < pinCount ? topIndex : null,
    createdAt: Date.now() - topIndex * 1000,
  }));
}

/** Signs in with `buildTops` and opens the cached collection. */
export async function openCollection(page, { topCount, pinCount, partsText, ...scenario } = {}) {
  const player = await signInAsNewPlayer(page, {
    ...scenario,
    prepare: ({ id }) =>
      writeDocuments(db, 'tops', buildTops(id, { topCount, pinCount, partsText })),
  });
  await openTab(page, '收藏');
  await waitForCachedQuery(page, 'ownTops');
  return player;
}

export async function readTops({ id }) {
  const snapshot = await db.collection('tops').where('ownerId', '==', id).get();
  return snapshot.docs.map((document) => ({ id: document.id, ...document.data() }));
}

export async function readPinnedNames(player) {
  const pinnedTops = (await readTops(player)).filter((top) => top.pinned);
  return pinnedTops.sort((left, right) => left.pinIndex - right.pinIndex).map((top) => top.name);
}

export function openTop(page, name) {
  return getButton(page, new RegExp(`^${name}・`)).click();
}

export async function startNewTop(page, name) {
  await getButton(page, '新增陀螺').click();
  await page.getByLabel('名稱', { exact: true }).fill(name);
}

export async function saveForm(page) {
  await getButton(page, '儲存').click();
  await expect(getButton(page, '儲存')).toHaveCount(0);
}

export async function editPartsText(page, name, partsText) {
  await openTop(page, name);
  await getButton(page, '編輯').click();
  await page.getByLabel('零件說明').fill(partsText);
  await saveForm(page);
  await expect(getText(page, partsText)).toBeVisible();
  await getButton(page, '返回').click();
}
