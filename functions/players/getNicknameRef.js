import { createHash } from 'node:crypto';
import { getNicknameKey } from '../domain/index.js';

/** The id is a hash because a key such as "a/b" or ".." is not a valid document id. */
export function getNicknameRef(db, nickname) {
  const nicknameId = createHash('sha256').update(getNicknameKey(nickname)).digest('hex');
  return db.doc(`nicknames/${nicknameId}`);
}
