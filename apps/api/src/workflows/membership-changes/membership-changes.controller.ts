import {
  Body,
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Patch,
  Post,
  Query,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { pageSchema, type Page } from '@spotset/core';
import {
  IMPORT_MAX_BYTES,
  importOptionsSchema,
  importReportSchema,
  membershipChangeSchema,
  membershipSchema,
  releasedPlaceSchema,
  releaseQuerySchema,
  type ImportOptions,
  type ImportReport,
  type Membership,
  type MembershipChange,
  type ReleasedPlace,
  type ReleaseQuery,
} from '@spotset/core/accounts';
import { TakesFile } from '../../media/upload.js';
import { Refusal } from '../../platform/errors/refusal.js';
import { CurrentActor, Roles, type Actor } from '../../platform/http/access.js';
import { Answers, IdParam } from '../../platform/http/contract.js';
import { ChangeMembership } from './change-membership.service.js';
import { ImportMembers } from './import-members.service.js';

@Controller('memberships')
@Roles('admin')
export class MembershipChangesController {
  constructor(
    private readonly changeMembership: ChangeMembership,
    private readonly importMembers: ImportMembers,
  ) {}

  @Get(':id/releases')
  @Answers(pageSchema(releasedPlaceSchema))
  releases(
    @IdParam() id: string,
    @Query({ schema: releaseQuerySchema }) { validUntil }: ReleaseQuery,
  ): Promise<Page<ReleasedPlace>> {
    return this.changeMembership.preview(id, validUntil);
  }

  @Patch(':id')
  @Answers(membershipSchema)
  change(
    @IdParam() id: string,
    @Body({ schema: membershipChangeSchema }) change: MembershipChange,
  ): Promise<Membership> {
    return this.changeMembership.run(id, change);
  }

  @Post('import')
  @HttpCode(HttpStatus.OK)
  @UseInterceptors(FileInterceptor('file', { limits: { fileSize: IMPORT_MAX_BYTES, fields: 10 } }))
  @TakesFile()
  @Answers(importReportSchema)
  import(
    @CurrentActor() actor: Actor,
    @Query({ schema: importOptionsSchema }) options: ImportOptions,
    @UploadedFile() file?: { buffer: Buffer },
  ): Promise<ImportReport> {
    if (!file)
      throw Refusal.onField('file', { code: 'required', message: 'Attach the list as `file`.' });
    return this.importMembers.run(actor, file.buffer, options);
  }
}
