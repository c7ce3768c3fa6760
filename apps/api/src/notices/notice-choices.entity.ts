import type { NoticeSettingsChange } from '@spotset/core/notices';
import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { UserEntity } from '../accounts/user.entity.js';

/** The notification settings that a user has set herself. The others have their defaults. */
@Entity('notice_choices')
export class NoticeChoicesEntity {
  @ForeignKey(() => UserEntity, { onDelete: 'CASCADE' })
  @PrimaryColumn('uuid')
  userId!: string;

  @Column('jsonb')
  chosen!: NoticeSettingsChange;
}
