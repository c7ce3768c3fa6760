import {
  createParamDecorator,
  SetMetadata,
  applyDecorators,
  type CustomDecorator,
} from '@nestjs/common';
import { ApiBearerAuth, ApiExtension } from '@nestjs/swagger';
import type { CalendarDate, Language } from '@spotset/core';
import type { Role } from '@spotset/core/accounts';
import type { Request } from 'express';

/** Who is calling, as the database knows her at this moment. */
export interface Actor {
  id: string;
  role: Role;
  language: Language;
  /** One for each device that she is signed in on. */
  signInId: string;
  membershipValidUntil: CalendarDate | null;
}

export type ActorRequest = Request & { actor?: Actor };

export abstract class Authenticator {
  /** Null for a token that is forged, has expired, or belongs to a sign-in that has ended. */
  abstract actorOf(accessToken: string): Promise<Actor | null>;
}

export const ACCESS = 'access';
export type Access = 'public' | Role[];

/** Admits anyone, signed in or not. */
export function Public(): CustomDecorator {
  return SetMetadata(ACCESS, 'public');
}

/** Admits these roles. A route that names none admits nobody. */
export function Roles(...roles: Role[]): ClassDecorator & MethodDecorator {
  return applyDecorators(
    SetMetadata(ACCESS, roles),
    ApiBearerAuth(),
    ApiExtension('x-roles', roles),
  );
}

export const CurrentActor = createParamDecorator(
  (_: unknown, context) => context.switchToHttp().getRequest<ActorRequest>().actor,
);
