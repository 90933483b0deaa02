import {
  expect,
  getButton,
  getControl,
  getText,
  setOffline,
  signInAsDemoPlayer,
  signInAsNewPlayer,
  test,
} from '../support/browser.js';
import { db, writeDocuments } from '../support/db.js';
import { captureState } from '../support/screenshots.js';
import { buildPlayerLocation } from '../support/testData.js';

const EMPTY_AREA_TEXT = '這一帶還沒有場地';

test('radar and map', async ({ page }) => {
  await signInAsDemoPlayer(page);
  await expect(getText(page, /5 公里內 \d+ 位玩家/)).toBeVisible();
  await captureState(page, 'nearby-radar');
  await getControl(page, 'radio', '地圖').click();
  // A player's random offset can merge either of these two venues into a cluster.
  await getButton(page, /露天音樂台$/)
    .first()
    .click();
  await captureState(page, 'nearby-map', () => getButton(page, '回到我的位置').click());
  await getControl(page, 'radio', '雷達').click();
  await setOffline(page, true);
  await captureState(page, 'nearby-offline');
  await setOffline(page, false);
  await getControl(page, 'tab', /^玩家/).dblclick();
  await captureState(page, 'nearby-player-list');
});

test('merged markers', async ({ page }) => {
  await signInAsDemoPlayer(page, { position: 'xinyi' });
  await getButton(page, /個玩家或場地/)
    .first()
    .click();
  await captureState(page, 'nearby-group');
});

const SCENARIOS = [
  ['nearby-introduction', { profile: { isDiscoverable: undefined } }, '讓附近的玩家找到你？'],
  ['nearby-not-granted', { location: 'unasked' }, '允許使用定位'],
  ['nearby-denied', { location: 'denied' }, '前往設定'],
  ['nearby-services-off', { location: 'off' }, '手機的定位服務關閉了'],
  ['nearby-approximate', { location: 'approximate' }, '開啟精確位置'],
  ['nearby-searching', { location: 'stalled' }, '正在掃描…'],
  ['nearby-position-unavailable', { location: 'stalled' }, '收不到定位'],
  ['nearby-last-known-position', { location: 'lastKnown' }, '暫時收不到定位，先用上次的位置'],
  ['nearby-empty', {}, EMPTY_AREA_TEXT],
];

for (const [name, scenario, expectedText] of SCENARIOS) {
  test(name, async ({ page }) => {
    await signInAsNewPlayer(page, scenario);
    await expect(getText(page, expectedText)).toBeVisible();
    await captureState(page, name);
  });
}

test('an empty map', async ({ page }) => {
  await signInAsNewPlayer(page);
  await getControl(page, 'radio', '地圖').click();
  await expect(getButton(page, '回到我的位置')).toBeVisible();
  await captureState(page, 'nearby-map-empty');
});

test('a deleted player', async ({ page }) => {
  await signInAsNewPlayer(page, {
    prepare: ({ position }) =>
      writeDocuments(db, 'playerLocations', [buildPlayerLocation(position)]),
  });
  await getButton(page, /^玩家 /).click();
  await expect(getText(page, '已刪除的玩家')).toBeVisible();
  await captureState(page, 'player-deleted');
});

test('failures', async ({ page }) => {
  await page.route('**/searchNearby', (route) => route.abort());
  await signInAsNewPlayer(page, { map: 'failing' });
  await expect(getButton(page, '再試一次')).toBeVisible();
  await captureState(page, 'nearby-error');
  await page.unrouteAll();
  await getButton(page, '再試一次').click();
  await getControl(page, 'radio', '地圖').click();
  await expect(getButton(page, '改用雷達')).toBeVisible();
  await captureState(page, 'nearby-map-unavailable');
});
