import { test as baseTest, expect } from '@playwright/test';
import { createRandomPosition, createUniqueId } from './testData.js';
import { closeTestClients, createTestPlayer } from './testPlayers.js';

export const DEMO_EMAIL = 'xiaoyu@example.com';

/** Unloading makes the SDK end its streams, which the emulator would otherwise keep serving. */
async function closeListeners(page) {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await setOffline(page, false);
  await page.goto('about:blank');
}

/** Fails a test whose page throws, and adds `openDevice()` for a second, independent device. */
export const test = baseTest.extend({
  page: async ({ page }, runTest, testInfo) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await runTest(page);
    await closeTestClients();
    expect(pageErrors).toEqual([]);
    // After a failure the page stays, for Playwright's screenshot.
    if (testInfo.status === 'passed') await closeListeners(page);
  },
  openDevice: async ({ browser }, runTest) => {
    const contexts = [];
    await runTest(async () => {
      contexts.push(await browser.newContext());
      return contexts.at(-1).newPage();
    });
    for (const context of contexts) {
      await closeListeners(context.pages()[0]);
      await context.close();
    }
  },
});

export { expect };

/** Screens under the current one stay in the document, so locators match only visible elements. */
export function getControl(scope, role, name) {
  return scope.getByRole(role, { name, exact: typeof name === 'string' }).filter({ visible: true });
}

export function getButton(scope, name) {
  return getControl(scope, 'button', name);
}

export function getText(scope, text) {
  return scope
    .getByText(text, { exact: typeof text === 'string' })
    .and(scope.locator(':visible:not([aria-hidden="true"] *)'));
}

export function getSheet(page, title) {
  return getControl(page, 'dialog', title);
}

export function openTab(page, name) {
  return getControl(page, 'tab', new RegExp(`^${name}`)).click();
}

/** `scenario` holds the stand-ins' settings: `position`, `location`, `map`. */
export async function openApp(page, { position, ...scenario } = {}) {
  const parameters = new URLSearchParams(scenario);
  if (position) {
    parameters.set('position', position.lat ? `${position.lat},${position.lng}` : position);
  }
  await page.goto(`/?${parameters}`);
}

export async function chooseAccount(page, email) {
  await getButton(page, '使用 Google 帳戶登入').click();
  await page.getByLabel('其他帳戶').fill(email);
  await page.getByLabel('其他帳戶').press('Enter');
}

/** Signs in as the device `deviceId`, so that an account last used by it gets no warning. */
export async function signIn(page, { email, deviceId = 'browser-test' }, scenario) {
  await openApp(page, scenario);
  await page.evaluate((id) => localStorage.setItem('deviceId', id), deviceId);
  await chooseAccount(page, email);
}

/** Also when a badge's sheet has opened over it. */
export async function waitForHome(page) {
  await expect(page.getByRole('tab', { name: '附近', includeHidden: true })).toBeVisible();
}

export async function signInAsDemoPlayer(page, scenario) {
  await signIn(page, { email: DEMO_EMAIL }, scenario);
  const takeOverButton = getButton(page, '在這部裝置繼續');
  await expect(takeOverButton.or(getControl(page, 'tab', '附近'))).toBeVisible();
  if (await takeOverButton.isVisible()) await takeOverButton.click();
  await waitForHome(page);
}

/** Signs in a new player in an empty area. `prepare(player)` runs before the browser takes over. */
export async function signInAsNewPlayer(page, { prepare, profile, ...scenario } = {}) {
  const position = scenario.position ?? createRandomPosition();
  const player = { ...(await createTestPlayer({ isDiscoverable: true, ...profile })), position };
  await prepare?.(player);
  await signIn(page, player, { ...scenario, position });
  await waitForHome(page);
  return player;
}

export async function openSettings(page) {
  await openTab(page, '我的');
  await getButton(page, '設定').click();
}

export async function signInToSettings(page) {
  const player = await signInAsNewPlayer(page);
  await openSettings(page);
  return player;
}

export async function openSignOutSheet(page) {
  await openSettings(page);
  await getButton(page, '登出').click();
}

export async function signOut(page) {
  await openSignOutSheet(page);
  await getButton(getSheet(page), '登出').click();
  await expect(getButton(page, '使用 Google 帳戶登入')).toBeVisible();
}

export function createEmail() {
  return `${createUniqueId()}@example.com`;
}

export async function waitForCachedQuery(page, text) {
  await page.waitForFunction(
    (expectedText) =>
      Object.entries(localStorage).some(
        ([key, value]) => key.startsWith('gatuo.cache') && value.includes(expectedText),
      ),
    text,
  );
}

/** Leaves every request to the emulators unanswered, while the device still reports a network. */
export function stallServer(page) {
  const { origin } = new URL(page.url());
  return page.route(
    (url) => url.origin !== origin,
    () => {},
  );
}

/** Restarts once with a cached nearby result that the app cannot draw. */
export async function restartWithDamagedCache(page) {
  await waitForCachedQuery(page, 'searchedAt');
  await page.addInitScript(() => {
    const cacheKey = Object.keys(localStorage).find((key) => key.startsWith('gatuo.cache'));
    localStorage[cacheKey] = localStorage[cacheKey].replace('"venues":[]', '"venues":null');
  });
  await page.reload();
}

export function removeCachedQueries(page) {
  return page.addInitScript(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith('gatuo.cache'))
      .forEach((key) => localStorage.removeItem(key)),
  );
}

export function setOffline(page, isOffline) {
  return page.context().setOffline(isOffline);
}

/** A cold start without a network. A phone has the app installed, so its files still load. */
export async function restartOffline(page) {
  const appOrigin = new URL(page.url()).origin;
  // Chromium treats a routed page as a public site, which may not call the local emulators unasked.
  await page.context().grantPermissions(['local-network-access']);
  await page.route(`${appOrigin}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await setOffline(page, true);
  await page.reload();
}
