import { HOUR_MS } from '../../functions/domain/index.js';
import {
  expect,
  getButton,
  getControl,
  getText,
  openTab,
  setOffline,
  signInAsDemoPlayer,
  signInAsNewPlayer,
  test,
  waitForCachedQuery,
} from '../support/browser.js';
import { hostStartedBattle, recordWin } from '../support/browserBattles.js';
import { openNearbyPlayer } from '../support/browserPlayers.js';
import { openVenue, openVenueFromList } from '../support/browserVenues.js';
import { db, writeDocuments } from '../support/db.js';
import { captureState, createNickname } from '../support/screenshots.js';
import { buildBattle } from '../support/testData.js';
import { createTestPlayer } from '../support/testPlayers.js';
import { createTestVenue } from '../support/testVenues.js';

const OTHER_IDS = ['demo-player-qingtian', 'demo-player-xiaohao', 'demo-player-xiaokai'];
const PARTICIPANTS_BY_ROLE = {
  host: (playerId) => [playerId, OTHER_IDS[0], OTHER_IDS[1]],
  participant: (playerId) => [OTHER_IDS[0], playerId, OTHER_IDS[1]],
  visitor: () => OTHER_IDS,
};
const WIN_OUTCOME = {
  pointsBefore: 400,
  pointsAfter: 425,
  wins: 1,
  losses: 0,
  unscoredCount: 0,
  winPoints: 20,
  streakBonusPoints: 5,
  lossPoints: 0,
  streak: 3,
  newBadgeCodes: ['TEN_WINS'],
};
const LOSS_OUTCOME = {
  ...WIN_OUTCOME,
  pointsAfter: 390,
  wins: 0,
  losses: 1,
  streakBonusPoints: 0,
  lossPoints: -10,
  streak: 0,
  newBadgeCodes: [],
};

/** The fields that put a battle into each state. The host wins its one match. */
function buildStateChanges([hostId, guestId]) {
  const buildResults = (state) => [
    { id: '0', winnerId: hostId, loserId: guestId, state, confirmedBy: guestId },
  ];
  return {
    OPEN: {},
    CANCELLED: { cancelReason: 'HOST' },
    EXPIRED: {},
    STARTED: { startedAt: Date.now() - 252_000 },
    AWAITING_CONFIRM: {
      matchResults: buildResults('PENDING'),
      deadlineAt: Date.now() + 24 * HOUR_MS,
    },
    DISPUTED: { matchResults: buildResults('DISPUTED') },
    COMPLETED: {
      matchResults: buildResults('CONFIRMED'),
      outcomes: { [hostId]: WIN_OUTCOME, [guestId]: LOSS_OUTCOME },
    },
  };
}

for (const [role, getParticipantIds] of Object.entries(PARTICIPANTS_BY_ROLE)) {
  test(`the room of a ${role}`, async ({ page }) => {
    const venue = await createTestVenue({ name: '公館 水岸廣場' });
    const battle = buildBattle(venue, {
      generation: 'BURST',
      type: 'SCHEDULED',
      startAt: Date.now() + HOUR_MS,
      deadlineAt: Date.now() + 2 * HOUR_MS,
    });
    let participantIds;
    await openVenue(page, venue, {
      profile: { nickname: createNickname('疾風小宇') },
      prepare: ({ id }) => {
        participantIds = getParticipantIds(id);
        return writeDocuments(db, 'battles', [
          { ...battle, hostId: participantIds[0], participantIds },
        ]);
      },
    });
    await getButton(page, /^預約對戰・/).click();
    await expect(getText(page, '參加者')).toBeVisible();
    for (const [state, changes] of Object.entries(buildStateChanges(participantIds))) {
      await db.doc(`battles/${battle.id}`).update({ state, ...changes });
      await captureState(page, `room-${state.toLowerCase()}-${role}`);
    }
    await db.doc(`battles/${battle.id}`).delete();
  });
}

test('creating and inviting', async ({ page }) => {
  await signInAsDemoPlayer(page);
  await getButton(page, /^玩家 信義雷神/).click();
  await getButton(page, '邀請對戰').click();
  await captureState(page, 'invite-player');
  await page.reload();
  await openVenueFromList(page, { name: '大安森林公園 露天音樂台' });
  await getButton(page, '預約對戰').click();
  await captureState(page, 'create-battle-scheduled');
  await getControl(page, 'radio', '即時對戰').click();
  await captureState(page, 'create-battle-instant');
  await getButton(page, '建立房間').click();
  await getButton(page, '邀請附近玩家').click();
  await captureState(page, 'invite-nearby');
  await getButton(page.getByRole('dialog'), '關閉').click();
  await getButton(page, '取消對戰').click();
  await captureState(page, 'room-cancel');
  await getButton(page.getByRole('dialog'), '取消對戰').click();
  await expect(getText(page, '這場對戰取消了')).toBeVisible();
});

test('my battles', async ({ page }) => {
  await signInAsDemoPlayer(page);
  await openTab(page, '我的');
  await getButton(page, /^我的對戰/).click();
  await expect(getText(page, '最近結束')).toBeVisible();
  await captureState(page, 'my-battles');
  await getButton(page, /等你確認/).click();
  await getButton(page, '提出異議').click();
  await captureState(page, 'room-dispute');
});

test('no battles', async ({ page }) => {
  await signInAsNewPlayer(page);
  await getButton(page, /^我的對戰/).click();
  await expect(getText(page, '還沒有對戰')).toBeVisible();
  await captureState(page, 'my-battles-empty');
});

test('ended battles that fail to load', async ({ page }) => {
  await signInAsDemoPlayer(page);
  await waitForCachedQuery(page, 'participantIds');
  await setOffline(page, true);
  await getButton(page, /^我的對戰/).click();
  await captureState(page, 'my-battles-offline', () =>
    getText(page, '目前沒有網路').scrollIntoViewIfNeeded(),
  );
});

test('an invitation without a venue', async ({ page }) => {
  const nickname = createNickname('烈火阿豪');
  await openNearbyPlayer(page, await createTestPlayer({ nickname, isDiscoverable: true }));
  await getButton(page, /^場地偵察/).click();
  await captureState(page, 'badge-private-progress');
  await getButton(page, '完成').click();
  await getButton(page, '邀請對戰').click();
  await captureState(page, 'invite-player-no-venues');
  await getButton(page.getByRole('dialog'), '新增場地').click();
  await expect(page.getByLabel('場地名稱')).toBeVisible();
});

test('an invitation without the location permission', async ({ page }) => {
  const venue = await createTestVenue({ name: '公館 水岸廣場' });
  await signInAsNewPlayer(page, {
    location: 'denied',
    prepare: ({ id }) =>
      writeDocuments(db, 'battles', [buildBattle(venue, { hostId: id, participantIds: [id] })]),
  });
  await getButton(page, /^我的對戰/).click();
  await getButton(page, /招募中/).click();
  await getButton(page, '邀請附近玩家').click();
  await captureState(page, 'invite-nearby-denied');
  await getButton(page, '到「附近」開啟定位').click();
  await expect(getButton(page, '前往設定')).toBeVisible();
});

test('recording', async ({ page }) => {
  const nicknames = ['疾風小宇', '烈火阿豪', '鋼鐵小晴'].map(createNickname);
  const { host, opponents } = await hostStartedBattle(page, { opponentCount: 2, nicknames });
  await recordWin(page, opponents[0]);
  await recordWin(page, host);
  await captureState(page, 'room-recording');
  await captureState(page, 'room-launch', () => getButton(page, '3・2・1 發射').click());
  await getButton(page, '更換對戰組合').click();
  await captureState(page, 'room-pair');
  await getButton(page, '完成').click();
  await getButton(page, '送出 2 場結果').click();
  await captureState(page, 'room-submit');
});
