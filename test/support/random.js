import { createHash } from "node:crypto";

/** Creates a deterministic random number generator from `seed`. */
export const createRandom = (seed) => {
  let callCount = 0;
  const getFraction = () =>
    createHash("sha256")
      .update(`${seed} ${callCount++}`)
      .digest()
      .readUInt32BE() /
    2 ** 32;
  return {
    getFloat: (min, max) => min + getFraction() * (max - min),
    getBoolean: (probability) => getFraction() < probability,
    pickItem: (items) => items[Math.floor(getFraction() * items.length)],
  };
};
