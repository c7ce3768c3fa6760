import { Module, type DynamicModule, type OnApplicationShutdown } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { ThrottlerGuard, ThrottlerModule } from '@nestjs/throttler';
import { MINUTE, type TimeSource } from '@spotset/core';
import { DataSource } from 'typeorm';
import { Clock } from './clock.js';
import { AccessGuard } from './http/access.guard.js';
import type { ActorRequest } from './http/access.js';
import { HealthController } from './http/health.controller.js';
import { Jobs } from './jobs/jobs.service.js';
import { LiveEvents } from './live/live-events.service.js';
import { LiveGateway } from './live/live.gateway.js';
import { Signals } from './live/signals.service.js';
import { Mailer } from './mail/mailer.service.js';
import { Settings } from './settings.js';

/** Calls a minute to one route of one server. A whole club may share one Wi-Fi address. */
const RATE_LIMIT = { account: 1200, address: 6000 };

const throttler = ThrottlerModule.forRoot({
  throttlers: [
    {
      ttl: MINUTE,
      limit: (context) =>
        context.switchToHttp().getRequest<ActorRequest>().actor
          ? RATE_LIMIT.account
          : RATE_LIMIT.address,
    },
  ],
  getTracker: (request) => (request as ActorRequest).actor?.id ?? String(request.ip),
  generateKey: (context, caller) =>
    `${context.getClass().name}.${context.getHandler().name} ${caller}`,
  setHeaders: false,
});

@Module({})
export class PlatformModule implements OnApplicationShutdown {
  constructor(private readonly database: DataSource) {}

  static with(settings: Settings, time: TimeSource, database: DataSource): DynamicModule {
    const shared = [
      { provide: Settings, useValue: settings },
      { provide: Clock, useValue: new Clock(time, settings.clubTimeZone) },
      { provide: DataSource, useValue: database },
      Jobs,
      Signals,
      LiveEvents,
      Mailer,
    ];
    return {
      module: PlatformModule,
      global: true,
      imports: [throttler],
      controllers: [HealthController],
      providers: [
        ...shared,
        LiveGateway,
        { provide: APP_GUARD, useClass: AccessGuard },
        { provide: APP_GUARD, useClass: ThrottlerGuard },
      ],
      exports: shared,
    };
  }

  async onApplicationShutdown(): Promise<void> {
    await this.database.destroy();
  }
}
