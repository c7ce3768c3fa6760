import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { commonErrors } from '@spotset/core';
import { Refusal } from '../errors/refusal.js';
import { ACCESS, Authenticator, type Access, type ActorRequest } from './access.js';

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly authenticator: Authenticator,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const access = this.reflector.getAllAndOverride<Access | undefined>(ACCESS, [
      context.getHandler(),
      context.getClass(),
    ]);
    if (access === 'public') return true;

    const request = context.switchToHttp().getRequest<ActorRequest>();
    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const actor = token && (await this.authenticator.actorOf(token));
    if (!actor) throw new Refusal(commonErrors.unauthorized);
    if (!access?.includes(actor.role)) throw new Refusal(commonErrors.forbidden);
    request.actor = actor;
    return true;
  }
}
