// The three documents whose id is a player's uid.
export const getAccountRef = (db, playerId) => db.doc(`accounts/${playerId}`);
export const getPlayerRef = (db, playerId) => db.doc(`players/${playerId}`);
export const getLocationRef = (db, playerId) => db.doc(`playerLocations/${playerId}`);
