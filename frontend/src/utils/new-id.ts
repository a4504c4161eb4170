import { getRandomBytes } from 'expo-crypto';

/** A random UUID. `randomUUID` is missing in a browser that reaches an office server over plain HTTP. */
export function newId() {
  const digits = Array.from(getRandomBytes(30), (byte) => (byte % 16).toString(16));
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => digits.pop() ?? '');
}
