import { getDestination } from '../../functions/domain/index.js';
import {
  expect,
  getButton,
  getSheet,
  getText,
  signInAsNewPlayer,
  test,
} from '../support/browser.js';
import { acceptSafetyNote, createInstantBattle } from '../support/browserBattles.js';
import { openVenue } from '../support/browserVenues.js';
import { createTestVenue } from '../support/testVenues.js';

async function signInInvitee(page, venue) {
  const invitee = await signInAsNewPlayer(page, { position: getDestination(venue, 2000, 0) });
  await expect(getText(page, /1 個場地/)).toBeVisible();
  return invitee;
}

test("an invitation from a player's page arrives live and can be accepted", async ({
  page,
  openDevice,
}) => {
  const venue = await createTestVenue();
  const inviteePage = await openDevice();
  const invitee = await signInInvitee(inviteePage, venue);
  const host = await signInAsNewPlayer(page, { position: venue });
  await getButton(page, new RegExp(invitee.nickname)).click();
  await getButton(page, '邀請對戰').click();
  await getButton(getSheet(page), new RegExp(venue.name)).click();
  await getButton(page, '建立房間').click();
  await acceptSafetyNote(page);

  await expect(getText(inviteePage, `${host.nickname} 邀請你對戰`)).toBeVisible();
  await getButton(inviteePage, '查看').click();
  await getButton(inviteePage, '接受邀請').click();
  await acceptSafetyNote(inviteePage);

  await expect(getText(page, '2/4 人')).toBeVisible();
});

test('an invitation from a free slot shows that it was declined', async ({ page, openDevice }) => {
  const venue = await createTestVenue();
  const inviteePage = await openDevice();
  const invitee = await signInInvitee(inviteePage, venue);
  await createInstantBattle(page, await openVenue(page, venue));
  await getButton(page, '邀請附近玩家').click();
  await getButton(page, `邀請 ${invitee.nickname}`).click();

  await getButton(inviteePage, '查看').click();
  await getButton(inviteePage, '婉拒').click();

  await expect(getText(page, '已婉拒')).toBeVisible();
});
