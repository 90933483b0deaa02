import {
  createEmail,
  expect,
  getButton,
  getSheet,
  getText,
  openApp,
  openSignOutSheet,
  restartWithDamagedCache,
  signIn,
  signInAsNewPlayer,
  test,
} from '../support/browser.js';
import { captureState } from '../support/screenshots.js';
import { createTestPlayer, createTestSession } from '../support/testPlayers.js';

test('sign-in', async ({ page }) => {
  await openApp(page);
  await expect(getButton(page, '使用 Google 帳戶登入')).toBeVisible();
  await captureState(page, 'sign-in');
  await signIn(page, { email: (await createTestPlayer()).email });
  await expect(getSheet(page)).toBeVisible();
  await captureState(page, 'sign-in-other-device');
});

test('profile setup', async ({ page }) => {
  await signIn(page, { email: createEmail() });
  await expect(page.getByLabel('暱稱')).toBeVisible();
  await captureState(page, 'profile-setup');
  await page.getByLabel('暱稱').fill('宇');
  await getButton(page, '開始尬陀').click();
  await captureState(page, 'profile-setup-invalid');
});

test('crash', async ({ page }) => {
  await signInAsNewPlayer(page);
  await restartWithDamagedCache(page);
  await expect(getButton(page, '重新開始')).toBeVisible();
  await captureState(page, 'crash');
});

test('signing out', async ({ page }) => {
  const { email } = await signInAsNewPlayer(page);
  await openSignOutSheet(page);
  await captureState(page, 'sign-out');
  await createTestSession({ email });
  await expect(getText(page, /這部裝置已登出/)).toBeVisible();
  await captureState(page, 'sign-in-revoked');
});
