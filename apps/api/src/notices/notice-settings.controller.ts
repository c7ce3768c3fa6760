import { Body, Controller, Get, Patch } from '@nestjs/common';
import { roles } from '@spotset/core/accounts';
import {
  noticeSettingsChangeSchema,
  noticeSettingsSchema,
  type NoticeSettings,
  type NoticeSettingsChange,
} from '@spotset/core/notices';
import { CurrentActor, Roles, type Actor } from '../platform/http/access.js';
import { Answers } from '../platform/http/contract.js';
import { NoticeSettingsService } from './notice-settings.service.js';

@Controller('notification-settings')
@Roles(...roles)
export class NoticeSettingsController {
  constructor(private readonly settings: NoticeSettingsService) {}

  @Get()
  @Answers(noticeSettingsSchema)
  get(@CurrentActor() actor: Actor): Promise<NoticeSettings> {
    return this.settings.of(actor.id);
  }

  @Patch()
  @Answers(noticeSettingsSchema)
  change(
    @CurrentActor() actor: Actor,
    @Body({ schema: noticeSettingsChangeSchema }) change: NoticeSettingsChange,
  ): Promise<NoticeSettings> {
    return this.settings.change(actor.id, change);
  }
}
