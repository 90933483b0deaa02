import { removePhotoFromEdit } from './applyTopEdit';

/**
 * Returns what is left of `refusedEdit` now that `sentEdit` has been applied, or null if nothing
 * is. Retrying the whole edit would otherwise undo the newer one.
 */
export function removeSupersededChanges(refusedEdit, sentEdit) {
  if (refusedEdit.createdAt > sentEdit.createdAt) return refusedEdit;
  if (sentEdit.type === 'PIN') return refusedEdit.type === 'PIN' ? null : refusedEdit;
  if (refusedEdit.topId !== sentEdit.topId) return refusedEdit;
  if (sentEdit.type === 'DELETE') return null;
  if (sentEdit.type !== 'UPDATE' || refusedEdit.type !== 'UPDATE') return refusedEdit;

  const edit = 'photoKey' in sentEdit.changes ? removePhotoFromEdit(refusedEdit) : refusedEdit;
  const remainingChanges = Object.entries(edit.changes).filter(
    ([name]) => !(name in sentEdit.changes),
  );
  return remainingChanges.length > 0
    ? { ...edit, changes: Object.fromEntries(remainingChanges) }
    : null;
}
