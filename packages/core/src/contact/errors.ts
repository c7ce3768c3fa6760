import { defineErrors } from '../index.ts';

/** Both refusals of rate carry `details.max` and `details.minutes`, the time left to wait. */
export const contactErrors = defineErrors({
  too_many_messages: [429, 'Too many messages within an hour.'],
  too_many_photos: [429, 'Too many photos within an hour.'],
  thread_moved_on: [409, 'Someone else has written since the message named in afterId.'],
  photo_gone: [422, 'That photo is not an unsent upload of yours. Upload it again.'],
  not_an_admin: [422, 'A thread can only be assigned to an active admin.'],
});
