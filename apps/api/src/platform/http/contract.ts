import { Param } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import { idSchema } from '@spotset/core';
import type { z } from 'zod';
import { found } from '../errors/refusal.js';

/** A path parameter that is a record's id. Anything else, such as a link cut short, is a 404. */
export function IdParam(name = 'id'): ParameterDecorator {
  return Param(name, { transform: (value: unknown) => found(idSchema.safeParse(value).data) });
}

/** Shows a route's answer on the OpenAPI page. */
export function Answers(schema: z.ZodType): MethodDecorator {
  return ApiResponse({ status: '2XX', standardSchema: schema });
}
