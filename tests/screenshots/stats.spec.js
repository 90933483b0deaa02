import {
  expect,
  getButton,
  getControl,
  getSheet,
  getText,
  openTab,
  setOffline,
  signInAsDemoPlayer,
  signInAsNewPlayer,
  test,
} from '../support/browser.js';
import { playMatches, scrollBy } from '../support/browserStats.js';
import { captureState, createNickname } from '../support/screenshots.js';

test('own page', async ({ page }) => {
  await signInAsDemoPlayer(page);
  await openTab(page, '我的');
  await expect(getText(page, /全國第/)).toBeVisible();
  await captureState(page, 'me');
  await getControl(page, 'radio', '木陀螺').click();
  await captureState(page, 'me-unplayed-generation');
  await getButton(page, /^十勝/).click();
  await captureState(page, 'badge-earned');
  await getButton(page, '完成').click();
  await getButton(page, /^五代全能/).click();
  await captureState(page, 'badge-locked');
  await getButton(page, '完成').click();
  await expect(getSheet(page)).toHaveCount(0);
  await scrollBy(page, 560);
  await captureState(page, 'me-scrolled');
});

test('ranks and another player', async ({ page }) => {
  await signInAsDemoPlayer(page);
  await openTab(page, '排行');
  await expect(getButton(page, /^第 1 名/)).toBeVisible();
  await captureState(page, 'ranks');
  await setOffline(page, true);
  await captureState(page, 'ranks-offline');
  await setOffline(page, false);
  await getButton(page, /晴天旋風/).click();
  await expect(getText(page, /全國第/)).toBeVisible();
  await captureState(page, 'player');
  await getButton(page, /^全部 \d+ 顆/).click();
  await captureState(page, 'player-collection');
});

test('a new player', async ({ page }) => {
  const player = await signInAsNewPlayer(page, {
    profile: { nickname: createNickname('剛好有十六個字的超級長暱稱'), county: 'PEN' },
  });
  await openTab(page, '我的');
  await captureState(page, 'me-new');
  await openTab(page, '排行');
  await getControl(page, 'radio', '木陀螺').click();
  await captureState(page, 'ranks-empty');
  await getControl(page, 'radio', '澎湖縣').click();
  await captureState(page, 'ranks-county-picker');
  await getControl(getSheet(page), 'radio', '澎湖縣').click();
  await getControl(page, 'radio', '鋼鐵').click();
  await playMatches(player, [true], { generation: 'METAL' });
  await expect(getSheet(page, '獲得新徽章')).toBeVisible();
  await captureState(page, 'badge-celebration');
  await getButton(page, '太棒了').click();
  await captureState(page, 'ranks-few-players');
});
