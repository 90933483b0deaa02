import { getDestination } from '../../functions/domain/index.js';
import { db, readDocument, writeDocuments } from '../support/db.js';
import {
  expect,
  getButton,
  getControl,
  getSheet,
  getText,
  openTab,
  signInAsNewPlayer,
  test,
  waitForCachedQuery,
} from '../support/browser.js';
import { buildBattle, buildPlayerLocation, buildVenue } from '../support/testData.js';
import { createTestPlayer } from '../support/testPlayers.js';

function getRadarMarker(page, name) {
  return getButton(getControl(page, 'group', '雷達'), name);
}

/** Returns a `prepare` step that writes players at the given distance and bearing. */
function placePlayers(...players) {
  return ({ position }) =>
    writeDocuments(
      db,
      'playerLocations',
      players.map(({ meters = 2000, bearing = 90, ...fields }) =>
        buildPlayerLocation(getDestination(position, meters, bearing), fields),
      ),
    );
}

test('acceptance check 2: a player 2 km away is in the 1–3 km bucket, without raw coordinates', async ({
  page,
}) => {
  const other = await createTestPlayer({ isDiscoverable: true });
  let otherPosition;
  const searchResponse = page.waitForResponse(
    (response) =>
      response.url().endsWith('/searchNearby') && response.request().method() === 'POST',
  );
  await signInAsNewPlayer(page, {
    prepare: ({ position }) => {
      otherPosition = getDestination(position, 2000, 45);
      return other.call('searchNearby', otherPosition);
    },
  });
  await expect(getRadarMarker(page, new RegExp(`${other.nickname}，1–3 km`))).toBeVisible();
  const responseBody = await (await searchResponse).text();
  expect(responseBody).not.toContain(String(otherPosition.lat).slice(0, 11));
  expect(responseBody).not.toContain(String(otherPosition.lng).slice(0, 11));
});

test('acceptance check 3: a player and a venue 6 km away are on neither the radar nor the map', async ({
  page,
}) => {
  await signInAsNewPlayer(page, {
    prepare: async (player) => {
      await placePlayers({ nickname: '太遠的人', meters: 6000 }, { nickname: '附近的人' })(player);
      const farVenue = buildVenue(getDestination(player.position, 6000, 0), { name: '太遠的場地' });
      await writeDocuments(db, 'venues', [farVenue]);
    },
  });
  await expect(getRadarMarker(page, /附近的人/)).toBeVisible();
  await expect(getButton(page, /太遠的/)).toHaveCount(0);
  await getControl(page, 'radio', '地圖').click();
  await expect(getButton(page, '附近的人')).toBeVisible();
  await expect(getButton(page, /太遠的/)).toHaveCount(0);
});

test('acceptance check 4: a denied permission shows the explanation and the settings button', async ({
  page,
}) => {
  await signInAsNewPlayer(page, { location: 'denied' });
  await expect(getText(page, '開啟定位，才找得到對手')).toBeVisible();
  await expect(getButton(page, '前往設定')).toBeVisible();
  await expect(getControl(page, 'list', '附近清單')).toHaveCount(0);
});

for (const location of ['denied', 'off']) {
  test(`returning from the system settings starts the search (location ${location})`, async ({
    page,
  }) => {
    await signInAsNewPlayer(page, { location });
    await getButton(page, '前往設定').click();
    await expect(getText(page, /5 公里內 0 位玩家/)).toBeVisible();
  });
}

test('a player who declines to be seen can search and is not stored', async ({ page }) => {
  const { id } = await signInAsNewPlayer(page, {
    location: 'unasked',
    profile: { isDiscoverable: undefined },
    prepare: placePlayers({ nickname: '附近的人' }),
  });
  await getButton(page, '先不要，我只想搜尋').click();
  await expect(getRadarMarker(page, /附近的人/)).toBeVisible();
  expect(await readDocument(db, `playerLocations/${id}`)).toBeUndefined();
});

test('a player who agrees to be seen is stored by the first search', async ({ page }) => {
  const { id } = await signInAsNewPlayer(page, {
    location: 'unasked',
    profile: { isDiscoverable: undefined },
  });
  await getButton(page, '讓附近玩家看到我').click();
  await expect.poll(() => readDocument(db, `playerLocations/${id}`)).toBeDefined();
});

test('close players merge into a count that opens their list', async ({ page }) => {
  await signInAsNewPlayer(page, {
    prepare: placePlayers({ nickname: '甲玩家', bearing: 90 }, { nickname: '乙玩家', bearing: 95 }),
  });
  await getRadarMarker(page, /2 個玩家或場地/).click();
  await expect(getButton(getSheet(page), /[甲乙]玩家/)).toHaveCount(2);
});

test('the generation filter and the mode survive a restart', async ({ page }) => {
  await signInAsNewPlayer(page, {
    prepare: placePlayers({ generations: ['X'] }, { generations: ['WOOD'], bearing: 270 }),
  });
  await getControl(page, 'radio', '木陀螺').click();
  await getControl(page, 'radio', '地圖').click();
  await page.reload();
  await expect(getText(page, /5 公里內 1 位玩家/)).toBeVisible();
  await expect(getControl(page, 'radio', '地圖')).toBeChecked();
});

test('selecting a venue on the map shows its card with the free slots', async ({ page }) => {
  await signInAsNewPlayer(page, {
    prepare: async ({ position }) => {
      const venue = buildVenue(getDestination(position, 2000, 0), { name: '河濱廣場' });
      await writeDocuments(db, 'venues', [venue]);
      await writeDocuments(db, 'battles', [buildBattle(venue)]);
    },
  });
  await getControl(page, 'radio', '地圖').click();
  await getButton(page, '河濱廣場').click();
  await expect(getText(page, '還有 3 個名額')).toBeVisible();
});

test('a map that fails to load offers the radar', async ({ page }) => {
  await signInAsNewPlayer(page, { map: 'failing' });
  await getControl(page, 'radio', '地圖').click();
  await getButton(page, '改用雷達').click();
  await expect(getControl(page, 'group', '雷達')).toBeVisible();
});

test('the radar refreshes after a minute', async ({ page }) => {
  await page.clock.install();
  const player = await signInAsNewPlayer(page);
  await expect(getText(page, /5 公里內 0 位玩家/)).toBeVisible();
  await placePlayers({})(player);
  await page.clock.fastForward('01:01');
  await expect(getText(page, /5 公里內 1 位玩家/)).toBeVisible();
});

test('no search runs while another tab is open', async ({ page }) => {
  await page.clock.install();
  const player = await signInAsNewPlayer(page);
  await expect(getText(page, /5 公里內 0 位玩家/)).toBeVisible();
  await openTab(page, '我的');
  const searchUrls = [];
  page.on(
    'request',
    (request) => request.url().endsWith('/searchNearby') && searchUrls.push(request.url()),
  );
  await page.clock.fastForward('03:00');
  await expect(getText(page, player.nickname)).toBeVisible();
  expect(searchUrls).toEqual([]);
});

test('the device cache does not hold the exact position', async ({ page }) => {
  const { position } = await signInAsNewPlayer(page);
  await waitForCachedQuery(page, 'searchedAt');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    String(position.lat).slice(0, 9),
  );
});
