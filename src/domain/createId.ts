import uuid from 'react-native-uuid';

/** Returns a version 4 UUID from `Math.random`; unsuitable for secrets. */
export function createId(): string {
  return uuid.v4();
}
