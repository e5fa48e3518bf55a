import { getRandomValues, randomUUID } from 'expo-crypto';

export interface Random {
  createId: () => string;
  /** A signed 32-bit integer. */
  createSeed: () => number;
}

export const random: Random = {
  createId: randomUUID,
  createSeed: () => getRandomValues(new Int32Array(1))[0],
};
