import { Body, Controller, Get, Patch } from '@nestjs/common';
import {
  clubChangeSchema,
  clubInfoSchema,
  type ClubChange,
  type ClubInfo,
} from '@spotset/core/club';
import { Public, Roles } from '../platform/http/access.js';
import { Answers } from '../platform/http/contract.js';
import { ClubService } from './club.service.js';

@Controller('club')
export class ClubController {
  constructor(private readonly club: ClubService) {}

  @Get()
  @Public()
  @Answers(clubInfoSchema)
  read(): Promise<ClubInfo> {
    return this.club.info();
  }

  @Patch()
  @Roles('admin')
  @Answers(clubInfoSchema)
  change(@Body({ schema: clubChangeSchema }) change: ClubChange): Promise<ClubInfo> {
    return this.club.change(change);
  }
}
