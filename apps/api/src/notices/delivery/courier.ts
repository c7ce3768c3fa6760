import type { Language } from '@spotset/core';
import type { Notice, Wishes } from '@spotset/core/notices';
import type { StoredNotice } from '../wording/to-announcement.js';

/** A notice on its way to one recipient. */
export interface Parcel extends StoredNotice, Wishes {
  sentAt: Date;
  userId: string;
  active: boolean;
  email: string;
  language: Language;
  pushTokens: string[];
  pushed: boolean;
  mailed: boolean;
  seen: boolean;
}

/** One way out of the server. */
export interface Courier {
  /** Names its jobs. */
  readonly name: string;
  /** How many recipients one job takes. */
  readonly batchSize: number;
  /** How long it leaves a notice to the quicker ways. */
  readonly waitMs: number;
  /** Of its jobs; lower runs first. */
  readonly priority: number;
  carries(notice: Notice): boolean;
  isOwed(parcel: Parcel): boolean;
  /** Answers those that it should try again later. If it throws, the whole job is tried again. */
  deliver(parcels: Parcel[]): Promise<Parcel[]>;
}
