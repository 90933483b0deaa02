import { readFileSync } from 'node:fs';
import {
  expect,
  getButton,
  getControl,
  getText,
  openTab,
  restartOffline,
  signInAsNewPlayer,
  test,
} from '../support/browser.js';

// The device's storage as version 1.0.0 wrote it. Later releases must keep opening this file.
const STORAGE_FIXTURE = readFileSync(
  new URL('fixtures/deviceStorage.v1.json', import.meta.url),
  'utf8',
);

test.beforeEach(async ({ page }) => {
  const { id } = await signInAsNewPlayer(page);
  await page.addInitScript(
    (storage) => {
      for (const [key, value] of Object.entries(storage))
        localStorage.setItem(key, JSON.stringify(value));
    },
    JSON.parse(STORAGE_FIXTURE.replaceAll('PLAYER_ID', id)),
  );
  await restartOffline(page);
});

test('format 1 of the settings and the nearby result opens', async ({ page }) => {
  await expect(getControl(page, 'radio', '爆烈')).toBeChecked();
  await expect(getButton(page, /^場地 大安森林公園/).first()).toBeVisible();
});

test('format 1 of the collection and its queue opens', async ({ page }) => {
  await openTab(page, '收藏');
  await expect(getButton(page, '蒼藍疾風・X 世代・等待同步')).toContainText('還沒同步的零件');
});

test('format 1 of the stats and history opens', async ({ page }) => {
  await openTab(page, '我的');
  await expect(getControl(page, 'img', '40')).toBeVisible();
  await expect(getText(page, '對 晴天旋風')).toBeVisible();
});
