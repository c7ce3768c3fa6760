import { Body, Controller, Delete, HttpCode, Put } from '@nestjs/common';
import { roles } from '@spotset/core/accounts';
import { pushTokenSchema, type PushTokenInput } from '@spotset/core/notices';
import { CurrentActor, Public, Roles, type Actor } from '../platform/http/access.js';
import { PushTokensService } from './push-tokens.service.js';

@Controller('push-tokens')
export class PushTokensController {
  constructor(private readonly tokens: PushTokensService) {}

  @Put()
  @Roles(...roles)
  @HttpCode(204)
  register(
    @CurrentActor() actor: Actor,
    @Body({ schema: pushTokenSchema }) { token }: PushTokenInput,
  ): Promise<void> {
    return this.tokens.register(actor.id, token);
  }

  /** Knowing the token is enough: a phone that signed out offline has nothing else left. */
  @Delete()
  @Public()
  @HttpCode(204)
  forget(@Body({ schema: pushTokenSchema }) { token }: PushTokenInput): Promise<void> {
    return this.tokens.forget([token]);
  }
}
