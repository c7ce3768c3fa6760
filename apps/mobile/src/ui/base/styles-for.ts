import { StyleSheet, type TextStyle } from 'react-native';

/** One style for each token. A browser resolves registered styles once, and inline ones each time. */
export function stylesFor<Name extends string, Value>(
  tokens: Record<Name, Value>,
  styleOf: (value: Value) => TextStyle,
): Record<Name, object> {
  const entries = Object.entries<Value>(tokens).map(([name, value]) => [name, styleOf(value)]);
  return StyleSheet.create(Object.fromEntries(entries));
}
