import fc from 'fast-check';

const SEED = 20_270_107;

/** Runs a fast-check property with a fixed seed, so that a failure is reproducible. */
export function assertProperty<Values>(property: fc.IRawProperty<Values>, runCount = 100) {
  return fc.assert(property, { seed: SEED, numRuns: runCount });
}
