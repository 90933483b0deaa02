export function formatNumber(number) {
  return number.toLocaleString('en-US');
}

/** Uses a true minus sign, which is as wide as the plus sign. */
export function formatPointChange(pointChange) {
  if (pointChange === 0) return '±0';
  return `${pointChange > 0 ? '+' : '−'}${Math.abs(pointChange)}`;
}

export function formatWinRate({ wins, losses }) {
  const matchCount = wins + losses;
  return matchCount === 0 ? '—' : `${(Math.round((wins * 1000) / matchCount) / 10).toFixed(1)}%`;
}
