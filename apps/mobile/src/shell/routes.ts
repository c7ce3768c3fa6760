import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Each tab and its link. */
export const tabLinks = {
  Home: 'home',
  Classes: 'classes',
  Train: 'train',
  Progress: 'progress',
  Club: 'club',
  Today: 'today',
  MyMembers: 'my-members',
  Timetable: 'timetable',
  Members: 'members',
  Messages: 'messages',
  Manage: 'manage',
} as const;
export type TabName = keyof typeof tabLinks;

/** What follows the `?` in a tab's link. */
export type TabParams = Record<string, string | undefined>;
export type Tabs = Record<TabName, TabParams | undefined>;

/**
 * Every screen's params, by its name. Each feature adds its own by augmenting this interface.
 * Params travel in the link, so they are strings.
 */
export interface Screens {
  Tabs: NavigatorScreenParams<Tabs> | undefined;
}

export type ScreenName = keyof Screens;
export type ScreenParams = { [Name in ScreenName]: Screens[Name] };
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<ScreenParams, Name>;
