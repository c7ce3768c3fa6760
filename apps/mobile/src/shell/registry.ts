import type { TimeSource } from '@spotset/core';
import { roles, type User } from '@spotset/core/accounts';
import type { PushReceiver } from '@spotset/core/notices';
import type { ComponentType } from 'react';
import type { Audience, Feature, ScreenEntry, TabEntry } from './feature';
import type { ScreenName, TabName } from './routes';

/** What an entry hands to the app. */
export interface AppParts {
  apiUrl: string;
  clock: TimeSource;
  pushChannel?: PushReceiver;
  /** Shown above the sign-in form. */
  SignInExtras?: ComponentType;
}

let installed: { parts: AppParts; features: readonly Feature[] } | undefined;

export function install(parts: AppParts, features: readonly Feature[]): void {
  installed = { parts, features };
}

export function appParts(): AppParts {
  if (!installed) throw new Error('The parts are read before createApp was called.');
  return installed.parts;
}

export function installedFeatures(): readonly Feature[] {
  return installed?.features ?? [];
}

export function audienceOf(user: User | null): Audience {
  if (!user) return 'signedOut';
  return user.profileComplete ? user.role : 'setup';
}

export function admits(entry: { roles?: readonly Audience[] }, audience: Audience): boolean {
  const admitted: readonly Audience[] = entry.roles ?? roles;
  return admitted.includes(audience);
}

export function allScreens(): [ScreenName, ScreenEntry][] {
  return installedFeatures().flatMap(
    ({ screens = {} }) => Object.entries(screens) as [ScreenName, ScreenEntry][],
  );
}

export function tabEntry(name: TabName): TabEntry | undefined {
  return installedFeatures().find(({ tabs }) => tabs?.[name])?.tabs?.[name];
}
