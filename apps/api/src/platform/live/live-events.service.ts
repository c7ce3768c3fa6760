import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import type { LiveEvent } from '@spotset/core';
import type { Role } from '@spotset/core/accounts';
import { DataSource, type EntityManager } from 'typeorm';
import { Signals } from './signals.service.js';

export type Audience = 'everyone' | { roles: Role[] } | { userIds: string[] };

/** A room is `everyone`, a role, a user's id or a sign-in's id. With no event, its sockets close. */
export interface RoomSignal {
  rooms: string[];
  event?: LiveEvent;
}

export const ROOM_SIGNAL = 'live';

const ROOMS_A_SIGNAL = 100;
const GATHER_MS = 100;

function roomsOf(audience: Audience): string[] {
  if (audience === 'everyone') return [audience];
  return 'roles' in audience ? audience.roles : audience.userIds;
}

function signalsFor(rooms: string[], event?: LiveEvent): RoomSignal[] {
  return Array.from({ length: Math.ceil(rooms.length / ROOMS_A_SIGNAL) }, (_, index) => ({
    rooms: rooms.slice(index * ROOMS_A_SIGNAL, (index + 1) * ROOMS_A_SIGNAL),
    event,
  }));
}

/** Tells open apps what changed, on whichever server they are. An event must stay under 3 KB. */
@Injectable()
export class LiveEvents implements OnModuleDestroy {
  private readonly logger = new Logger('Live');
  private readonly gathered = new Map<string, RoomSignal[]>();
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly signals: Signals,
    private readonly database: DataSource,
  ) {}

  /** Goes out when the manager's transaction commits. */
  async publish(tx: EntityManager, audience: Audience, event: LiveEvent): Promise<void> {
    await this.send(tx, signalsFor(roomsOf(audience), event));
  }

  /**
   * For changes that come in bursts; call it after the commit. Equal events within a moment go out
   * as one. PostgreSQL commits transactions that notify one at a time, which this avoids.
   */
  publishSoon(audience: Audience, event: LiveEvent): void {
    this.gathered.set(JSON.stringify([audience, event]), signalsFor(roomsOf(audience), event));
    this.timer ??= setTimeout(() => void this.flush(), GATHER_MS);
  }

  /** Closes the live connections of these users or sign-ins, which must then sign in afresh. */
  async disconnect(tx: EntityManager, userOrSignInIds: string[]): Promise<void> {
    await this.send(tx, signalsFor(userOrSignInIds));
  }

  async onModuleDestroy(): Promise<void> {
    await this.flush();
  }

  private async send(tx: EntityManager, signals: RoomSignal[]): Promise<void> {
    if (signals.length > 0) await this.signals.send(tx, ROOM_SIGNAL, ...signals);
  }

  private async flush(): Promise<void> {
    const signals = [...this.gathered.values()].flat();
    this.gathered.clear();
    clearTimeout(this.timer);
    this.timer = undefined;
    await this.send(this.database.manager, signals).catch((error: Error) =>
      this.logger.warn(`Live events were dropped: ${error.message}`),
    );
  }
}
