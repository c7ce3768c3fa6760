import type { Role } from '@spotset/core/accounts';
import type { ComponentType } from 'react';
import type { LiveHandler } from '../data/live';
import type { SignOutHooks } from '../data/sign-in';
import type { ScreenName, ScreenProps, TabName } from './routes';
import type { PartOf, SlotName } from './slots';

/** Who is using the app: nobody yet, someone whose profile is not set up, or a role. */
export type Audience = 'signedOut' | 'setup' | Role;

export interface ScreenEntry<Name extends ScreenName = ScreenName> {
  component: ComponentType<ScreenProps<Name>>;
  /** Such as `threads/:id`. Other params follow as a query. */
  link: string;
  /** By default, every role. */
  roles?: readonly Audience[];
  /** Where the app opens for an audience that has no tabs. */
  first?: boolean;
  /** Rises from the bottom, and cannot be swiped away. */
  modal?: boolean;
}

export interface TabEntry {
  component: ComponentType;
  useBadge?: () => number | undefined;
}

/** All that a feature adds to the app. */
export interface Feature {
  screens?: { [Name in ScreenName]?: ScreenEntry<Name> };
  tabs?: { [Name in TabName]?: TabEntry };
  slots?: { [Name in SlotName]?: PartOf<Name>[] };
  /** Handlers by topic. */
  live?: Record<string, LiveHandler>;
  /** Mounted over the screens for as long as someone is signed in and set up. */
  mounted?: ComponentType[];
  /** Called once the local data is open, signed in or not, even when no screen is drawn. */
  started?: () => void;
  signOut?: SignOutHooks;
}
