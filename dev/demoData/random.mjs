import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

import { createHashedId } from '../../functions/lib/createHashedId.js';

/** Returns a deterministic replacement for Math.random. */
export function createSeededRandom(seed) {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}

export function createDeterministicUuid(seed) {
  return createHashedId(seed).replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}
