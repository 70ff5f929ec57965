const SEED = 20_270_109;
const MULTIPLIER = 741_103_597;
const MODULUS = 2 ** 32;

export interface Random {
  /** Returns a number in [0, 1). */
  getFraction(): number;
  /** Returns an integer in [0, `limit`). */
  getInteger(limit: number): number;
  shuffleItems(items: number[]): number[];
}

/**
 * A multiplicative congruential generator with a fixed seed. It uses only exact
 * arithmetic, so every JavaScript engine produces the same sequence.
 */
export function createRandom(): Random {
  // The state must be odd.
  let state = SEED * 2 + 1;

  function getFraction(): number {
    state = Math.imul(state, MULTIPLIER);
    return state / MODULUS + 0.5;
  }

  function getInteger(limit: number): number {
    return Math.floor(getFraction() * limit);
  }

  function shuffleItems(items: number[]): number[] {
    for (let index = items.length - 1; index > 0; index--) {
      const otherIndex = getInteger(index + 1);
      const item = items[index];
      items[index] = items[otherIndex];
      items[otherIndex] = item;
    }
    return items;
  }

  return { getFraction, getInteger, shuffleItems };
}
