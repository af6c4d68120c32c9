import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

export function createId(): string {
  // Hermes has no global crypto object for uuid's default generator.
  return v4({ rng: () => getRandomBytes(16) });
}
