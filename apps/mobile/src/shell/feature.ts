import type { Role } from '@spotset/core/accounts';
import type { ComponentType } from 'react';
import type { Tables } from '../data/database';
import type { LiveHandler } from '../data/live';
import type { SignOutHooks } from '../data/sign-in';
import type { RecordType } from '../data/sync';
import type { TextSource } from '../i18n/define-texts';
import type { ScreenName, ScreenProps, TabName } from './routes';
import type { PartOf, SlotName } from './slots';

/** Who is using the app: nobody yet, someone whose profile is not set up, or a role. */
export type Audience = 'signedOut' | 'setup' | Role;

export interface ScreenEntry<Name extends ScreenName = ScreenName> {
  getComponent: () => ComponentType<ScreenProps<Name>>;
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
  getComponent: () => ComponentType;
  useBadge?: () => number | undefined;
}

/**
 * All that a feature adds to the app. A module is run when something of it is first used, so
 * nothing may count on being imported, and a component is named in a function.
 */
export interface Feature {
  /** Also where the texts of its error codes are found. */
  texts: TextSource;
  tables?: Tables[];
  recordTypes?: RecordType[];
  screens?: { [Name in ScreenName]?: ScreenEntry<Name> };
  tabs?: { [Name in TabName]?: TabEntry };
  slots?: { [Name in SlotName]?: PartOf<Name>[] };
  /** Handlers by topic. */
  live?: Record<string, LiveHandler>;
  /** Mounted over the screens for as long as someone is signed in and set up. */
  mounted?: ComponentType[];
  /** Called as the bundle loads, for what the system has to find in place at once. */
  loaded?: () => void;
  /** Called once the local data is open, signed in or not, even when no screen is drawn. */
  started?: () => void;
  /** Reads from the phone what its parts of a member's Home need, so that Home is drawn whole. */
  readForHome?: (userId: string) => Promise<unknown>;
  signOut?: SignOutHooks;
}
