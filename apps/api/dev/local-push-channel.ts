import { EventEmitter, once } from 'node:events';
import {
  Body,
  Controller,
  HttpCode,
  Module,
  Post,
  type DynamicModule,
  type OnModuleDestroy,
} from '@nestjs/common';
import { SECOND } from '@spotset/core';
import {
  pushTokenSchema,
  type PushMessage,
  type PushPayload,
  type PushSender,
  type PushTokenInput,
} from '@spotset/core/notices';
import { Public } from '../src/platform/http/access.js';

const LONGEST_WAIT = 20 * SECOND;
const MAX_WAITING = 50;

/** Stands in for a push service: keeps each device's messages until the device collects them. */
export class LocalPushChannel implements PushSender, OnModuleDestroy {
  private readonly waiting = new Map<string, PushMessage[]>();
  private readonly arrivals = new EventEmitter().setMaxListeners(0);

  async send(userIds: string[], { announcement, tokens }: PushPayload): Promise<void> {
    for (const userId of userIds) {
      for (const token of tokens[userId] ?? []) {
        const messages = [...(this.waiting.get(token) ?? []), { userId, announcement }];
        this.waiting.set(token, messages.slice(-MAX_WAITING));
        this.arrivals.emit(token);
      }
    }
  }

  /** Answers as soon as there is a message, or with none after a while. */
  async collect(token: string): Promise<PushMessage[]> {
    if (!this.waiting.has(token)) {
      // Ends the wait that a reloaded page left behind, which would else take the next message.
      this.arrivals.emit(token);
      const signal = AbortSignal.timeout(LONGEST_WAIT);
      await once(this.arrivals, token, { signal }).catch(() => undefined);
    }
    const messages = this.waiting.get(token) ?? [];
    this.waiting.delete(token);
    return messages;
  }

  onModuleDestroy(): void {
    // Each wait also listens for 'error', which throws once nobody does.
    const tokens = this.arrivals.eventNames().filter((name) => name !== 'error');
    for (const token of tokens) this.arrivals.emit(token);
  }
}

@Controller('dev/push')
class LocalPushController {
  constructor(private readonly channel: LocalPushChannel) {}

  @Post()
  @Public()
  @HttpCode(200)
  collect(@Body({ schema: pushTokenSchema }) { token }: PushTokenInput): Promise<PushMessage[]> {
    return this.channel.collect(token);
  }
}

/** The route at which the dev app collects its messages. */
@Module({ controllers: [LocalPushController] })
export class LocalPushModule {
  static of(channel: LocalPushChannel): DynamicModule {
    return {
      module: LocalPushModule,
      providers: [{ provide: LocalPushChannel, useValue: channel }],
    };
  }
}
