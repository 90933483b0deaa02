import { createHash } from 'node:crypto';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Returns a deterministic replacement for Math.random. */
export function createSeededRandom(seed) {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}

export function createDeterministicUuid(seed) {
  const digits = createHash('sha256').update(seed).digest('hex');
  return digits.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}
