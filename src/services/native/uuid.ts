// Hermes has no `crypto`. This import adds the `getRandomValues` that uuid calls.
import 'react-native-get-random-values';
import { v4 } from 'uuid';

export function createUuid(): string {
  return v4();
}
