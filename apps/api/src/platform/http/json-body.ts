import { commonErrors } from '@spotset/core';
import express, { type RequestHandler } from 'express';
import { Refusal } from '../errors/refusal.js';

const MAX_BODY = '2mb';
const MAX_NESTING = 16;

function nestsDeeper(value: unknown, levels: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => nestsDeeper(inner, levels - 1));
}

/** Reads a JSON body within the limits of size and nesting. No body counts as `{}`. */
export function jsonBody(): RequestHandler {
  const parse = express.json({ limit: MAX_BODY });
  return (request, response, next) =>
    parse(request, response, (error?: unknown) => {
      if (error) return next(error);
      request.body ??= {};
      next(
        nestsDeeper(request.body, MAX_NESTING) ? new Refusal(commonErrors.too_large) : undefined,
      );
    });
}
