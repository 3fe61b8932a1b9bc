import express, { type Request, type Response, type Router } from 'express';
import type { z } from 'zod';

import type { Dependencies } from '../core/dependencies.js';
import {
  ApiError,
  createFieldError,
  createValidationError,
} from '../core/errors.js';
import type { Endpoint } from '../schemas/endpoints.js';
import { LIMITS } from '../schemas/limits.js';
import { findActiveSession, type Session } from '../services/auth/sessions.js';

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

interface RouteInput<E extends Endpoint> {
  params: Parsed<E['params']>;
  query: Parsed<E['query']>;
  body: Parsed<E['body']>;
  session: E['isPublic'] extends true ? undefined : Session;
  ipAddress: string;
}

type RouteOutput<E extends Endpoint> = E['response'] extends z.ZodType
  ? z.output<E['response']>
  : void;

async function authenticateRequest(
  dependencies: Dependencies,
  request: Request,
): Promise<Session> {
  const token = request.get('authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
  const session = token && (await findActiveSession(dependencies, token));
  if (!session) {
    throw new ApiError(
      'unauthorized',
      'The session token is missing or invalid',
    );
  }
  return session;
}

// The parser's own messages quote the body, so they are replaced.
function createBodyError(error: Error, maxBodyBytes: number): ApiError {
  return 'type' in error && error.type === 'entity.too.large'
    ? createFieldError(
        'payload_too_large',
        'body',
        `must be at most ${maxBodyBytes} bytes`,
      )
    : createFieldError(
        'validation_failed',
        'body',
        'must be a JSON object in UTF-8',
      );
}

function readJsonBody(
  request: Request,
  response: Response,
  maxBodyBytes: number,
): Promise<unknown> {
  // Any Content-Type is parsed as JSON: ignoring the body of a PATCH would report a false success.
  // Without `strict`, `null` parses, which some HTTP clients send for an absent body.
  const parseJson = express.json({
    limit: maxBodyBytes,
    type: () => true,
    strict: false,
  });
  return new Promise((resolve, reject) => {
    parseJson(request, response, error =>
      error instanceof Error
        ? reject(createBodyError(error, maxBodyBytes))
        : resolve(request.body ?? {}),
    );
  });
}

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
  rootField: string,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw createValidationError(result.error, rootField);
  }
  return result.data;
}

/**
 * Registers `handler` for `endpoint`. The session is checked before the body is
 * read, and the handler receives only validated input.
 */
export function addRoute<E extends Endpoint>(
  router: Router,
  dependencies: Dependencies,
  endpoint: E,
  handler: (input: RouteInput<E>) => RouteOutput<E> | Promise<RouteOutput<E>>,
  maxBodyBytes: number = LIMITS.defaultBodyBytes,
): void {
  const path = endpoint.path.replace(/\{(\w+)\}/g, ':$1');
  router[endpoint.method](path, async (request, response) => {
    const session = endpoint.isPublic
      ? undefined
      : await authenticateRequest(dependencies, request);
    const body = await readJsonBody(request, response, maxBodyBytes);
    const input = {
      params:
        endpoint.params &&
        parseInput(endpoint.params, request.params, 'params'),
      query:
        endpoint.query && parseInput(endpoint.query, request.query, 'query'),
      body: endpoint.body && parseInput(endpoint.body, body, 'body'),
      session,
      ipAddress: request.ip ?? '',
    } as RouteInput<E>;
    response.json((await handler(input)) ?? {});
  });
}
