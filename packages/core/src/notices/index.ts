export {
  announcementLink,
  announcementSchema,
  INBOX_KEEPS_DAYS,
  INBOX_TOPIC,
  inboxPageSchema,
  inboxQuerySchema,
  MAX_RECEIPTS,
  receiptsSchema,
  receiptStages,
  type Announcement,
  type InboxEvent,
  type InboxPage,
  type InboxQuery,
  type Receipts,
  type ReceiptStage,
} from './announcement.ts';
export {
  audienceSchema,
  audienceSizeSchema,
  broadcastAudiences,
  broadcastErrors,
  broadcastKinds,
  BROADCASTS_TOPIC,
  broadcastSchema,
  newBroadcastSchema,
  type Audience,
  type AudienceSize,
  type Broadcast,
  type NewBroadcast,
} from './broadcast.ts';
export {
  closedDaysSchema,
  closureFieldErrors,
  closureImpactSchema,
  type ClosureImpact,
} from './closure-impact.ts';
export {
  heldUntil,
  isMailed,
  isOutdated,
  MAIL_AFTER,
  quietUntil,
  wantsAlert,
  wantsBanner,
  wantsMail,
  type Wishes,
} from './delivery-rules.ts';
export { followSchema, type Follow } from './follow.ts';
export {
  classTimeOf,
  kindOf,
  noticeKinds,
  sessionOf,
  type Notice,
  type NoticeKind,
  type NoticeOf,
  type NoticeSession,
  type NoticeType,
} from './notice.ts';
export {
  MAX_PUSH_TOKENS,
  pushTokenSchema,
  type PushMessage,
  type PushPayload,
  type PushReceiver,
  type PushSender,
  type PushTokenInput,
} from './push-channel.ts';
export { reminderTime } from './reminders.ts';
export {
  defaultNoticeSettings,
  noticeSettingsChangeSchema,
  noticeSettingsSchema,
  quietHoursSchema,
  type AlertKind,
  type NoticeSettings,
  type NoticeSettingsChange,
  type QuietHours,
} from './settings.ts';
