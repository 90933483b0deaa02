import { getDistanceBucket } from '@gatuo/functions/domain';

import { formatDirection, formatDistance } from '../../lib/formatDistance';
import { formatStartTime } from '../../lib/formatTime';
import { getPlayerColor } from '../../lib/getPlayerColor';
import { i18n } from '../../locales';
import { colors, generationColors } from '../../theme';

function createPlayerItem(player, generation) {
  return {
    ...player,
    kind: 'PLAYER',
    key: `player:${player.id}`,
    position: { lat: player.fuzzLat, lng: player.fuzzLng },
    color: generationColors[generation] ?? getPlayerColor(player),
  };
}

function createVenueItem(venue, generation) {
  return {
    ...venue,
    kind: 'VENUE',
    key: `venue:${venue.id}`,
    position: { lat: venue.lat, lng: venue.lng },
    color: colors.venue,
    distanceBucket: getDistanceBucket(venue.distanceMeters),
    openBattles: venue.openBattles.filter(
      (battle) => !generation || battle.generation === generation,
    ),
  };
}

/**
 * Converts a search result to the items that the radar, the map and the lists share. A
 * `generation` keeps that generation's players, and every venue with only its matching battles.
 */
export function createNearbyItems(result, generation) {
  return {
    players: result.players
      .filter((player) => !generation || player.generations.includes(generation))
      .map((player) => createPlayerItem(player, generation)),
    venues: result.venues.map((venue) => createVenueItem(venue, generation)),
  };
}

export function hasOpenBattle(item) {
  return item.kind === 'VENUE' && item.openBattles.length > 0;
}

export function formatVenueStatus({ openBattles }) {
  if (openBattles.length === 0) return i18n.t('nearby.noBattles');
  if (openBattles.length === 1 && openBattles[0].type === 'SCHEDULED') {
    return i18n.t('nearby.scheduledBattle', { startTime: formatStartTime(openBattles[0].startAt) });
  }
  return i18n.t('nearby.openBattles', { battleCount: openBattles.length });
}

/** A player's distance is only ever a bucket. */
export function formatItemDistance(item) {
  return item.kind === 'PLAYER'
    ? i18n.t(`nearby.buckets.${item.distanceBucket}`)
    : formatDistance(item.distanceMeters);
}

export function formatItemLabel(item) {
  const distance = formatItemDistance(item);
  if (item.kind === 'VENUE') {
    return i18n.t('nearby.venueLabel', {
      name: item.name,
      distance,
      status: formatVenueStatus(item),
    });
  }
  const direction = formatDirection(item.bearingDegrees);
  return i18n.t('nearby.playerLabel', { nickname: item.nickname, distance, direction });
}
