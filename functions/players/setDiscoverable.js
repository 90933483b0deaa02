export async function setDiscoverable({ db, playerId }, { isDiscoverable }) {
  const batch = db.batch();
  batch.update(db.doc(`accounts/${playerId}`), {
    isDiscoverable,
    hasAnsweredDiscoverability: true,
  });
  if (!isDiscoverable) batch.delete(db.doc(`playerLocations/${playerId}`));
  await batch.commit();
}
