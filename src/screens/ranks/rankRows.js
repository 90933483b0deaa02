import { formatPlayerName } from '../../lib/formatPlayerName';
import { formatNumber, formatWinRate } from '../../lib/formatStats';
import { i18n } from '../../locales';

const PODIUM_SIZE = 3;

/** The list's items: the podium with the first three `rows`, then one item for each other row. */
export function createRankItems(rows) {
  if (rows.length === 0) return [];
  return [
    { key: 'podium', rows: rows.slice(0, PODIUM_SIZE) },
    ...rows
      .slice(PODIUM_SIZE)
      .map((row, rowIndex) => ({ key: row.id, rows: [row], rank: PODIUM_SIZE + rowIndex + 1 })),
  ];
}

export function getRowPlayer({ playerId, nickname, avatarKey }) {
  return { id: playerId, nickname, avatarKey };
}

export function formatRowLabel(row, rank, isOwn) {
  return i18n.t('ranks.rowLabel', {
    rank,
    nickname: formatPlayerName(row, isOwn),
    points: formatNumber(row.points),
    winRate: formatWinRate(row),
  });
}
