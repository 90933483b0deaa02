export function getPinnedTops(tops) {
  return tops.filter((top) => top.pinned).sort((left, right) => left.pinIndex - right.pinIndex);
}

export function countTopsByGeneration(tops) {
  const counts = {};
  for (const { generation } of tops) counts[generation] = (counts[generation] ?? 0) + 1;
  return counts;
}

function foldSearchText(text) {
  return text.normalize('NFKC').toLowerCase();
}

/** Keeps tops of `generation` (null for all) whose name or parts contain every word of `searchText`. */
export function filterTops(tops, { generation, searchText }) {
  const words = foldSearchText(searchText).split(/\s+/).filter(Boolean);
  return tops.filter((top) => {
    if (generation && top.generation !== generation) return false;
    if (words.length === 0) return true;
    const topText = foldSearchText(`${top.name} ${top.partsText}`);
    return words.every((word) => topText.includes(word));
  });
}
