import { Injectable } from '@nestjs/common';
import {
  defaultNoticeSettings,
  type NoticeSettings,
  type NoticeSettingsChange,
} from '@spotset/core/notices';
import { DataSource } from 'typeorm';
import { statement } from '../platform/database/statement.js';
import { NoticeChoicesEntity } from './notice-choices.entity.js';

const choose = statement<Pick<NoticeChoicesEntity, 'chosen'>>(`
  INSERT INTO notice_choices AS kept ("userId", chosen) SELECT id, $2 FROM users WHERE id = $1
  ON CONFLICT ("userId") DO UPDATE SET chosen = kept.chosen || excluded.chosen
  RETURNING chosen`);

export function settingsFrom(chosen: NoticeSettingsChange | null | undefined): NoticeSettings {
  return { ...defaultNoticeSettings, ...chosen };
}

@Injectable()
export class NoticeSettingsService {
  constructor(private readonly database: DataSource) {}

  async of(userId: string, manager = this.database.manager): Promise<NoticeSettings> {
    return settingsFrom((await manager.findOneBy(NoticeChoicesEntity, { userId }))?.chosen);
  }

  async change(userId: string, change: NoticeSettingsChange): Promise<NoticeSettings> {
    const [choices] = await choose(this.database.manager, userId, change);
    return settingsFrom(choices?.chosen);
  }
}
