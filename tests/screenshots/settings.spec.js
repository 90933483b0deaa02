import {
  expect,
  getButton,
  getControl,
  getSheet,
  getText,
  openApp,
  openSettings,
  setOffline,
  signInAsDemoPlayer,
  signInAsNewPlayer,
  test,
} from '../support/browser.js';
import { openVenue, openVenueFromList } from '../support/browserVenues.js';
import { captureState, createNickname } from '../support/screenshots.js';
import { createTestVenue } from '../support/testVenues.js';

test('settings', async ({ page }) => {
  await signInAsNewPlayer(page, {
    profile: { nickname: createNickname('疾風小宇') },
  });
  await openSettings(page);
  await captureState(page, 'settings');
  await getButton(page, '暱稱與頭像').click();
  await captureState(page, 'edit-profile');
  await getButton(page, '返回').click();
  await getButton(page, '縣市').click();
  await captureState(page, 'county-picker');
  await getControl(page, 'radio', '花蓮縣').click();
  await captureState(page, 'county-confirmation');
  await getButton(page, '確定變更').click();
  await expect(getText(page, /起可再次變更/)).toBeVisible();
  await setOffline(page, true);
  await captureState(page, 'settings-locked-offline');
  await setOffline(page, false);
  await getButton(page, '刪除帳號').click();
  await captureState(page, 'delete-account');
  await getButton(page, '永久刪除').click();
  await expect(getText(page, /帳號已經刪除/)).toBeVisible();
  await captureState(page, 'sign-in-account-deleted');
});

test('legal documents', async ({ page }) => {
  await openApp(page);
  await getControl(page, 'link', '隱私權政策').click();
  await captureState(page, 'privacy-policy');
  await getButton(page, '返回').click();
  await getControl(page, 'link', '社群守則').click();
  await captureState(page, 'community-rules');
});

test('blocking and reporting a player', async ({ page }) => {
  await signInAsNewPlayer(page, { position: 'daan', profile: { isDiscoverable: false } });
  await getButton(page, /^玩家 信義雷神/).click();
  await getButton(page, '更多選項').click();
  await captureState(page, 'player-menu');
  await getButton(page, '檢舉玩家').click();
  await getControl(page, 'radio', '騷擾或霸凌').click();
  await captureState(page, 'report-player');
  await getButton(getSheet(page), '關閉').click();
  await getButton(page, '更多選項').click();
  await getButton(page, '封鎖').click();
  await captureState(page, 'block-confirmation');
  await getButton(getSheet(page), '封鎖').click();
  await expect(getText(page, '你已封鎖這位玩家')).toBeVisible();
  await captureState(page, 'player-blocked');
  await getButton(page, '返回').click();
  await openSettings(page);
  await getButton(page, '封鎖名單').click();
  await captureState(page, 'blocked-players');
  await getButton(page, /^解除封鎖/).click();
  await expect(getText(page, '沒有封鎖任何人')).toBeVisible();
  await captureState(page, 'blocked-players-empty');
});

test('reporting a photo', async ({ page }) => {
  await signInAsDemoPlayer(page);
  await openVenueFromList(page, { name: '大安森林公園 露天音樂台' });
  await getButton(page, '場地照片 1').click();
  await getButton(page, '檢舉照片').click();
  await captureState(page, 'report-photo');
});

test('the safety note', async ({ page }) => {
  await openVenue(page, await createTestVenue({ name: '公館 水岸廣場' }));
  await getButton(page, '立即開戰').click();
  await getButton(page, '建立房間').click();
  await captureState(page, 'safety-note');
});
