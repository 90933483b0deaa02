import { getNicknameKey } from '../domain/index.js';
import { createHashedId } from '../lib/createHashedId.js';

/** The id is a hash because a key such as "a/b" or ".." is not a valid document id. */
export function getNicknameRef(db, nickname) {
  return db.doc(`nicknames/${createHashedId(getNicknameKey(nickname))}`);
}
