import { createHash } from 'node:crypto';

/** Returns a valid document id from which `text` cannot be read. */
export const createHashedId = (text) => createHash('sha256').update(text).digest('hex');
