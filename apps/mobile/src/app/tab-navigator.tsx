import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { Role } from '@spotset/core/accounts';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useUser } from '../data';
import { Slot, type TabName } from '../shell';
import { tabEntry } from '../shell/registry';
import { TabBar, type TabIconName, type TabLook } from '../ui';
import { useT } from './locales';
import { TabScene } from './tab-scene';
import { useDrawnAhead } from './use-drawn-ahead';

const Tab = createBottomTabNavigator();

const tabsByRole: Record<Role, readonly TabName[]> = {
  member: ['Home', 'Classes', 'Train', 'Progress', 'Club'],
  coach: ['Today', 'MyMembers', 'Train'],
  admin: ['Today', 'Timetable', 'Members', 'Messages', 'Manage'],
};

const icons: Record<TabName, TabIconName> = {
  Home: 'home',
  Classes: 'calendar',
  Train: 'barbell',
  Progress: 'stats-chart',
  Club: 'business',
  Today: 'today',
  MyMembers: 'people',
  Timetable: 'calendar',
  Members: 'people',
  Messages: 'chatbubbles',
  Manage: 'options',
};

const aboveTabBar = <Slot name="aboveTabBar" />;

interface BadgeReaderProps {
  name: TabName;
  useBadge: () => number | undefined;
  onChange: (name: TabName, count: number | undefined) => void;
}

/** A tab shows its count before it has ever been opened, so its root cannot be what reads it. */
function BadgeReader({ name, useBadge, onChange }: BadgeReaderProps): null {
  const count = useBadge();
  useEffect(() => onChange(name, count), [name, count, onChange]);
  return null;
}

export function TabNavigator(): ReactElement {
  const t = useT();
  const [badges, setBadges] = useState<Partial<Record<TabName, number>>>({});
  const setBadge = useCallback<BadgeReaderProps['onChange']>(
    (name, count) => setBadges((counts) => ({ ...counts, [name]: count })),
    [],
  );
  const tabs = tabsByRole[useUser().role].flatMap((name) => {
    const entry = tabEntry(name);
    return entry ? [{ name, ...entry }] : [];
  });
  const isDrawnAhead = useDrawnAhead(tabs.length);
  const lookOf = (routeName: string): TabLook => {
    const name = routeName as TabName;
    return { title: t(`tabs.${name}`), icon: icons[name], count: badges[name] };
  };

  return (
    <>
      <Tab.Navigator
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        tabBar={(props) => <TabBar {...props} lookOf={lookOf} above={aboveTabBar} />}
      >
        {tabs.map(({ name, getComponent }, index) => (
          <Tab.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            options={{ lazy: !isDrawnAhead(index) }}
          />
        ))}
      </Tab.Navigator>
      {tabs.map(
        ({ name, useBadge }) =>
          useBadge && (
            <BadgeReader key={name} name={name} useBadge={useBadge} onChange={setBadge} />
          ),
      )}
    </>
  );
}
