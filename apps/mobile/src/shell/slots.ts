import type { Role } from '@spotset/core/accounts';
import type { TimetableSession } from '@spotset/core/classes';
import type { ComponentType } from 'react';

/**
 * The places where one feature's screen shows parts of others, with the props that the parts get.
 * A feature that hosts a slot of its own adds it by augmenting this interface.
 */
export interface Slots {
  homeCards: object;
  /** On an admin's Today: what a new club has yet to set up. */
  setupReminders: object;
  /** Beside the title of Home, and of the staff's Today and Manage. */
  headerButtons: object;
  aboveTabBar: object;
  trainButtons: object;
  clubSections: object;
  manageClub: object;
  manageClasses: object;
  manageTraining: object;
  managePeople: object;
  profileRows: object;
  memberExtras: { userId: string; name: string };
  classExtras: { session: TimetableSession };
}

/** Slots that show one part at a time, under a row of tabs. */
export type PaneSlot = 'trainTabs' | 'progressTabs';

export interface SlotPart<Props = object> {
  getComponent: () => ComponentType<Props>;
  /** Lower comes first. */
  order: number;
  /** By default, everyone. */
  roles?: readonly Role[];
}

export interface Pane extends SlotPart {
  /** Names it in the hub's link: `train?tab=exercises`. */
  key: string;
  label: () => string;
}

export type SlotName = keyof Slots | PaneSlot;
export type PartOf<Name extends SlotName> = Name extends keyof Slots ? SlotPart<Slots[Name]> : Pane;
