import fc from "fast-check";

/** Checks `fc.property(...args)` with a fixed seed, so that every run uses the same inputs. */
export const assertProperty = (...args) =>
  fc.assert(fc.property(...args), { seed: 2701, numRuns: 300 });
