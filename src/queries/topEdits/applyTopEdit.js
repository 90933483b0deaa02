/*
 * An edit is one of these, with its own `id` and `createdAt`, and the top's `name` for messages:
 *   { type: 'CREATE', topId, top }      the whole document
 *   { type: 'UPDATE', topId, changes }  only the changed fields
 *   { type: 'DELETE', topId }
 *   { type: 'PIN', topIds }             the whole ordered list
 * CREATE and UPDATE have `newPhotoKey` when a local photo must be uploaded first.
 */

function applyPins(tops, topIds, extraFields) {
  return tops.map((top) => {
    const pinned = topIds.includes(top.id);
    const pinIndex = pinned ? topIds.indexOf(top.id) : null;
    return pinIndex === top.pinIndex ? top : { ...top, pinned, pinIndex, ...extraFields };
  });
}

/** Returns `tops` after `edit`, with `extraFields` added to each changed top. Others keep their identity. */
export function applyTopEdit(tops, edit, extraFields = {}) {
  switch (edit.type) {
    case 'CREATE':
      return [{ ...edit.top, ...extraFields }, ...tops.filter((top) => top.id !== edit.topId)];
    case 'UPDATE':
      return tops.map((top) =>
        top.id === edit.topId ? { ...top, ...edit.changes, ...extraFields } : top,
      );
    case 'DELETE':
      return tops.filter((top) => top.id !== edit.topId);
    case 'PIN':
      return applyPins(tops, edit.topIds, extraFields);
    default:
      throw new Error(`Unknown edit.type ${edit.type}`);
  }
}

/** Returns what the player sees: `tops` with every queued edit applied and marked as pending. */
export function applyPendingEdits(tops, edits) {
  return edits.reduce((currentTops, edit) => {
    const photoFields = edit.newPhotoKey && { localPhotoKey: edit.newPhotoKey };
    return applyTopEdit(currentTops, edit, { isPending: true, ...photoFields });
  }, tops);
}

export function removePhotoFromEdit({ newPhotoKey: _newPhotoKey, ...edit }) {
  if (edit.type === 'CREATE') return { ...edit, top: { ...edit.top, photoKey: null } };
  const { photoKey: _photoKey, ...changes } = edit.changes;
  return { ...edit, changes };
}
