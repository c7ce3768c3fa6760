import { createContext, use } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useIsWide } from '../base/layout';
import { sizes, space } from '../tokens';
import { PaneContext } from './use-close';

/** Whether the screen around asked for the wide column. */
export const WideContext = createContext(false);

/** The style that keeps content within the gutters, and centred in a wide window. */
export function useColumn(): StyleProp<ViewStyle> {
  const wide = use(WideContext) || use(PaneContext) !== null;
  return [styles.column, useIsWide() && (wide ? styles.wide : styles.narrow)];
}

const styles = StyleSheet.create({
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: space.gutter },
  narrow: { maxWidth: sizes.column },
  wide: { maxWidth: sizes.wideColumn },
});
