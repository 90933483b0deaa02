import { removeSupersededChanges } from './removeSupersededChanges';

const REFUSED_UPDATE = {
  type: 'UPDATE',
  topId: 'a',
  createdAt: 1,
  changes: { name: '舊', partsText: '舊' },
};
const SENT_UPDATE = { type: 'UPDATE', topId: 'a', createdAt: 2, changes: { partsText: '新' } };

test('a newer update removes the fields that it changed', () => {
  expect(removeSupersededChanges(REFUSED_UPDATE, SENT_UPDATE).changes).toEqual({ name: '舊' });
});

test('a retried older update leaves a newer refused one whole', () => {
  expect(removeSupersededChanges(REFUSED_UPDATE, { ...SENT_UPDATE, createdAt: 0 })).toBe(
    REFUSED_UPDATE,
  );
});

test('an update of another top changes nothing', () => {
  expect(removeSupersededChanges(REFUSED_UPDATE, { ...SENT_UPDATE, topId: 'b' })).toBe(
    REFUSED_UPDATE,
  );
});

test('a delete removes the refused create of that top', () => {
  const refusedCreate = { type: 'CREATE', topId: 'a', createdAt: 1 };
  expect(
    removeSupersededChanges(refusedCreate, { type: 'DELETE', topId: 'a', createdAt: 2 }),
  ).toBeNull();
});

test('newer pins remove refused pins', () => {
  expect(
    removeSupersededChanges({ type: 'PIN', createdAt: 1 }, { type: 'PIN', createdAt: 2 }),
  ).toBeNull();
});
