import { Body, Controller, Get, Patch, Post } from '@nestjs/common';
import {
  attendanceSchema,
  bookingStateSchema,
  rosterSchema,
  walkInSchema,
  type Attendance,
  type BookingState,
  type Roster,
  type WalkIn,
} from '@spotset/core/classes';
import { CurrentActor, Roles, type Actor } from '../platform/http/access.js';
import { Answers, IdParam } from '../platform/http/contract.js';
import { RosterService } from './roster.service.js';

@Controller()
export class RosterController {
  constructor(private readonly roster: RosterService) {}

  @Get('sessions/:id/roster')
  @Roles('coach', 'admin')
  @Answers(rosterSchema)
  read(@CurrentActor() actor: Actor, @IdParam() sessionId: string): Promise<Roster> {
    return this.roster.read(actor, sessionId);
  }

  @Post('sessions/:id/roster')
  @Roles('coach', 'admin')
  @Answers(bookingStateSchema)
  addWalkIn(
    @CurrentActor() actor: Actor,
    @IdParam() sessionId: string,
    @Body({ schema: walkInSchema }) body: WalkIn,
  ): Promise<BookingState> {
    return this.roster.addWalkIn(actor, sessionId, body.userId);
  }

  @Patch('bookings/:id')
  @Roles('coach', 'admin')
  @Answers(bookingStateSchema)
  mark(
    @CurrentActor() actor: Actor,
    @IdParam() bookingId: string,
    @Body({ schema: attendanceSchema }) body: Attendance,
  ): Promise<BookingState> {
    return this.roster.mark(actor, bookingId, body.status);
  }
}
