import { EventEmitter } from 'node:events';
import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import pg from 'pg';
import type { EntityManager } from 'typeorm';
import { connectionOptions } from '../database/connection.js';
import { statement } from '../database/statement.js';
import { Settings } from '../settings.js';

const CHANNEL = 'spotset';
const RECONNECT_MS = 500;
const GAP = Symbol('gap');

const notify = statement(`SELECT pg_notify('${CHANNEL}', message) FROM unnest($1::text[]) message`);

/** Messages to every server of the club, this one included, by LISTEN/NOTIFY. */
@Injectable()
export class Signals implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger('Signals');
  private readonly listeners = new EventEmitter();
  private client?: pg.Client;
  private retry?: NodeJS.Timeout;
  private stopped = false;

  constructor(private readonly settings: Settings) {}

  /** Arrives when the manager's transaction commits. Each message must stay under 8 KB as JSON. */
  async send(tx: EntityManager, name: string, ...messages: unknown[]): Promise<void> {
    await notify(
      tx,
      messages.map((message) => JSON.stringify([name, message])),
    );
  }

  on<Message>(name: string, listener: (message: Message) => void): void {
    this.listeners.on(name, listener);
  }

  /** Called when listening resumes after a lost connection: signals may have been missed. */
  onGap(listener: () => void): void {
    this.listeners.on(GAP, listener);
  }

  async onModuleInit(): Promise<void> {
    await this.listen();
  }

  async onModuleDestroy(): Promise<void> {
    this.stopped = true;
    clearTimeout(this.retry);
    await this.client?.end();
  }

  private async listen(): Promise<void> {
    const client = (this.client = new pg.Client(connectionOptions(this.settings.databaseUrl)));
    client.on('notification', ({ payload = '[]' }) => {
      const [name, message] = JSON.parse(payload) as [string, unknown];
      this.listeners.emit(name, message);
    });
    client.on('error', (error) => this.logger.warn(`Connection lost: ${error.message}`));
    client.once('end', () => this.listenAgain());
    await client.connect();
    await client.query(`LISTEN ${CHANNEL}`);
  }

  private listenAgain(): void {
    if (this.stopped) return;
    clearTimeout(this.retry);
    this.retry = setTimeout(() => {
      this.listen().then(
        () => this.listeners.emit(GAP),
        () => this.listenAgain(),
      );
    }, RECONNECT_MS);
  }
}
