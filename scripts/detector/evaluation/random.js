const MODULUS = 2 ** 32

/** Returns a seeded linear congruential generator, so that every evaluation gives equal figures. */
export function createRandom(seed) {
  let state = seed

  function nextFloat(min = 0, max = 1) {
    state = (1664525 * state + 1013904223) % MODULUS
    return min + (state / MODULUS) * (max - min)
  }

  return { nextFloat, chooseItem: items => items[Math.floor(nextFloat(0, items.length))] }
}
