import { Param } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import { idSchema } from '@spotset/core';
import type { z } from 'zod';

/** A path parameter that must be a record's id. */
export function IdParam(name = 'id'): ParameterDecorator {
  return Param(name, { schema: idSchema });
}

/** Shows a route's answer on the OpenAPI page. */
export function Answers(schema: z.ZodType): MethodDecorator {
  return ApiResponse({ status: '2XX', standardSchema: schema });
}
