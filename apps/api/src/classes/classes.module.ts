import { Module } from '@nestjs/common';
import { NoticesModule } from '../notices/notices.module.js';
import { AttendanceHooks } from './attendance-hooks.service.js';
import { BookingPolicyService } from './booking-policy.service.js';
import { BookingService } from './booking.service.js';
import { BookingsController } from './bookings.controller.js';
import { ClassAudiences } from './class-audiences.service.js';
import { ClassFeed } from './class-feed.service.js';
import { ClassNotices } from './class-notices.service.js';
import { ClassTypesController } from './class-types.controller.js';
import { ClassTypesService } from './class-types.service.js';
import { MemberPlaces } from './member-places.service.js';
import { OwnBookingsService } from './own-bookings.service.js';
import { Places } from './places.service.js';
import { RosterController } from './roster.controller.js';
import { RosterService } from './roster.service.js';
import { SeriesService } from './series.service.js';
import { SessionCancellation } from './session-cancellation.service.js';
import { SessionEditing } from './session-editing.service.js';
import { SessionsService } from './sessions.service.js';
import { TimetableController } from './timetable.controller.js';
import { TimetableService } from './timetable.service.js';

const exported = [
  AttendanceHooks,
  ClassAudiences,
  MemberPlaces,
  SeriesService,
  SessionCancellation,
];

@Module({
  imports: [NoticesModule],
  controllers: [ClassTypesController, TimetableController, BookingsController, RosterController],
  providers: [
    ...exported,
    BookingPolicyService,
    BookingService,
    ClassFeed,
    ClassNotices,
    ClassTypesService,
    OwnBookingsService,
    Places,
    RosterService,
    SessionEditing,
    SessionsService,
    TimetableService,
  ],
  exports: exported,
})
export class ClassesModule {}
