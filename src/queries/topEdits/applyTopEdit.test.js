import { applyPendingEdits, applyTopEdit } from './applyTopEdit';

const TOPS = ['a', 'b', 'c'].map((id) => ({ id, name: id, pinned: false, pinIndex: null }));

test('a pin keeps the identity of every other top, so that their cells do not render', () => {
  const tops = applyPendingEdits(TOPS, [{ type: 'PIN', topIds: ['b'] }]);
  expect(tops.map((top, topIndex) => top === TOPS[topIndex])).toEqual([true, false, true]);
});

test('an update changes only its fields', () => {
  const [top] = applyTopEdit(TOPS, { type: 'UPDATE', topId: 'a', changes: { partsText: 'GF' } });
  expect(top).toEqual({ ...TOPS[0], partsText: 'GF' });
});

test('an update does not recreate a deleted top', () => {
  expect(applyTopEdit([], { type: 'UPDATE', topId: 'a', changes: { name: 'x' } })).toEqual([]);
});

test('a create that is applied twice adds one top', () => {
  const edit = { type: 'CREATE', topId: 'd', top: { id: 'd' } };
  expect(applyPendingEdits(TOPS, [edit, edit])).toHaveLength(4);
});
