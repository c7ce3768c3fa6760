import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { DarkTheme, type Theme } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../base/icon';
import { useIsWide } from '../base/layout';
import { Pressable } from '../base/pressable';
import { Text } from '../base/text';
import { CountBadge } from '../content/badge';
import { useJustTapped } from '../controls/last-tap';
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

export interface TabLook {
  title: string;
  icon: TabIconName;
  count: number | undefined;
}

interface TabButtonProps extends TabLook {
  route: BottomTabBarProps['state']['routes'][number];
  navigation: BottomTabBarProps['navigation'];
  focused: boolean;
}

const TabButton = memo(function TabButton(props: TabButtonProps) {
  const { route, navigation, focused, title, icon, count } = props;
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
    <Pressable role="tab" aria-selected={focused} onPress={open} style={styles.tab}>
      {focused && <View style={styles.indicator} />}
      <Icon name={focused ? icon : `${icon}-outline`} color={ink} />
      <Text variant="tab" color={ink} numberOfLines={1} adjustsFontSizeToFit>
        {title}
      </Text>
      {!!count && (
        <View style={styles.count}>
          <CountBadge count={count} />
        </View>
      )}
    </Pressable>
  );
});

interface TabBarProps extends BottomTabBarProps {
  lookOf: (routeName: string) => TabLook;
  /** A strip that stays over the bar on every tab. */
  above?: ReactNode;
}

export function TabBar({ state, navigation, insets, lookOf, above }: TabBarProps): ReactElement {
  const column = useIsWide() && styles.column;
  // The bar lies where the main button of a screen or a dialog was a moment ago.
  const justTapped = useJustTapped();
  return (
    <View
      role="navigation"
      style={[{ paddingBottom: insets.bottom }, justTapped && styles.untouchable]}
    >
      <View style={column}>{above}</View>
      <View style={styles.bar}>
        <View role="tablist" style={[styles.tabs, column]}>
          {state.routes.map((route, index) => (
            <TabButton
              key={route.key}
              route={route}
              navigation={navigation}
              focused={index === state.index}
              {...lookOf(route.name)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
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
