import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { DarkTheme, type Theme } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../base/icon';
import { useIsWide } from '../base/layout';
import { Pressable } from '../base/pressable';
import { Text } from '../base/text';
import { CountBadge } from '../content/badge';
import { colors, radius, sizes, space } from '../tokens';

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.hairline,
    notification: colors.accent,
  },
};

type Filled<Name> = Name extends `${infer Base extends IconName}-outline` ? Base : never;
/** An icon that comes both filled and as an outline. */
export type TabIconName = Filled<IconName>;

/** A screen's `tabBarIcon`: filled while its tab is active. */
export function tabIcon(name: TabIconName): (state: { focused: boolean }) => ReactElement {
  return ({ focused }) =>
    focused ? <Icon name={name} /> : <Icon name={`${name}-outline`} color="muted" />;
}

/** `above` is a strip that stays over the bar on every tab. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  above,
}: BottomTabBarProps & { above?: ReactNode }): ReactElement {
  const column = useIsWide() && styles.column;
  return (
    <View role="navigation" style={{ paddingBottom: insets.bottom }}>
      <View style={column}>{above}</View>
      <View style={styles.bar}>
        <View role="tablist" style={[styles.tabs, column]}>
          {state.routes.map((route, index) => {
            const options = descriptors[route.key]?.options ?? {};
            const focused = index === state.index;
            const ink = focused ? 'text' : 'muted';
            const open = (): void => {
              const { defaultPrevented } = navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              if (!focused && !defaultPrevented) navigation.navigate(route.name, route.params);
            };
            return (
              <Pressable
                key={route.key}
                role="tab"
                aria-selected={focused}
                aria-label={options.tabBarAccessibilityLabel}
                onPress={open}
                style={styles.tab}
              >
                {focused && <View style={styles.indicator} />}
                {options.tabBarIcon?.({ focused, color: colors[ink], size: sizes.icon.md })}
                <Text variant="tab" color={ink} numberOfLines={1} adjustsFontSizeToFit>
                  {options.title ?? route.name}
                </Text>
                {!!options.tabBarBadge && (
                  <View style={styles.count}>
                    <CountBadge count={options.tabBarBadge} />
                  </View>
                )}
              </Pressable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: sizes.line, borderColor: colors.hairline },
  column: { width: sizes.column, alignSelf: 'center' },
  tabs: { height: sizes.tabBar, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs },
  indicator: {
    position: 'absolute',
    top: 0,
    width: space.section,
    height: sizes.indicator,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
  count: { position: 'absolute', top: space.sm, left: '55%' },
});
