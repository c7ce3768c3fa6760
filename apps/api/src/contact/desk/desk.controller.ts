import { Controller, Get } from '@nestjs/common';
import {
  correspondentSchema,
  deskFiguresSchema,
  type Correspondent,
  type DeskFigures,
} from '@spotset/core/contact';
import { CurrentActor, Roles, type Actor } from '../../platform/http/access.js';
import { Answers, IdParam } from '../../platform/http/contract.js';
import { MessageDesk } from './desk.service.js';

@Controller()
@Roles('admin')
export class MessageDeskController {
  constructor(private readonly desk: MessageDesk) {}

  @Get('thread-figures')
  @Answers(deskFiguresSchema)
  figures(): Promise<DeskFigures> {
    return this.desk.figures();
  }

  @Get('threads/:id/member')
  @Answers(correspondentSchema)
  correspondent(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<Correspondent> {
    return this.desk.correspondent(actor, id);
  }
}
