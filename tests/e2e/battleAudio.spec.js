import { expect, getButton, getText, test } from '../support/browser.js';
import { hostStartedBattle, openMyBattle } from '../support/browserBattles.js';

function recordAudioElements() {
  window.audioElements = new Set();
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function playAndRecord() {
    window.audioElements.add(this);
    return play.call(this);
  };
}

/** The names of the sound files that are playing. */
function getPlayingSounds(page) {
  return page.evaluate(() =>
    [...window.audioElements]
      .filter((audio) => !audio.paused && audio.currentTime > 0)
      .map((audio) => audio.src.match(/sounds\/([a-z-]+)/)[1]),
  );
}

test.beforeEach(async ({ page }) => {
  await page.addInitScript(recordAudioElements);
  await hostStartedBattle(page);
  await expect.poll(() => getPlayingSounds(page)).toEqual(['battle-loop']);
});

test('the launch button counts down with its sound', async ({ page }) => {
  await getButton(page, '3・2・1 發射').click();
  await expect.poll(() => getPlayingSounds(page)).toContain('launch');
  await page.waitForFunction(() => document.body.innerText.includes('Go Shoot!'));
  await expect(getText(page, 'Go Shoot!')).toHaveCount(0);
});

test('the music stops on leaving the room', async ({ page }) => {
  await getButton(page, '返回').click();
  await expect.poll(() => getPlayingSounds(page)).toEqual([]);
});

test('the music stops when the app goes to the background', async ({ page }) => {
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect.poll(() => getPlayingSounds(page)).toEqual([]);
});

test('muting is remembered after a restart', async ({ page }) => {
  await getButton(page, '靜音').click();
  await expect.poll(() => getPlayingSounds(page)).toEqual([]);
  await page.reload();
  await openMyBattle(page, /對戰中/);
  await expect(getButton(page, '開啟聲音')).toBeVisible();
  expect(await getPlayingSounds(page)).toEqual([]);
});
