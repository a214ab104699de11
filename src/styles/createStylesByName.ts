import { StyleSheet, type TextStyle } from 'react-native';

/** Creates a style for each token. Unlike inline objects, these are compared by identity. */
export function createStylesByName<Name extends string, Value>(
  tokens: Record<Name, Value>,
  buildStyle: (value: Value) => TextStyle,
): Record<Name, TextStyle> {
  const entries = Object.entries<Value>(tokens).map(([name, value]) => [name, buildStyle(value)]);
  return StyleSheet.create(Object.fromEntries(entries));
}
