import { Module } from '@nestjs/common';
import { PersonalData } from '../accounts/personal-data.service.js';
import { Deliveries } from './delivery/deliveries.service.js';
import { MailCourier } from './delivery/mail-courier.service.js';
import { PushCourier } from './delivery/push-courier.service.js';
import { InboxController } from './inbox.controller.js';
import { readOwnEntries } from './inbox.queries.js';
import { InboxService } from './inbox.service.js';
import { MembershipEnding } from './membership-ending.service.js';
import { NoticeSettingsController } from './notice-settings.controller.js';
import { NoticeSettingsService } from './notice-settings.service.js';
import { NoticesService } from './notices.service.js';
import { PushTokensController } from './push-tokens.controller.js';
import { PushTokensService } from './push-tokens.service.js';
import { UnsubscribeLinks } from './unsubscribe-links.service.js';
import { UnsubscribeController } from './unsubscribe.controller.js';

@Module({
  controllers: [
    InboxController,
    NoticeSettingsController,
    PushTokensController,
    UnsubscribeController,
  ],
  providers: [
    Deliveries,
    InboxService,
    MailCourier,
    MembershipEnding,
    NoticeSettingsService,
    NoticesService,
    PushCourier,
    PushTokensService,
    UnsubscribeLinks,
  ],
  exports: [NoticesService],
})
export class NoticesModule {
  constructor(personalData: PersonalData, settings: NoticeSettingsService) {
    personalData.register('notifications', {
      export: async (manager, userId) => ({
        settings: await settings.of(userId, manager),
        notices: await readOwnEntries(manager, userId),
      }),
    });
  }
}
