import { randomUUID } from 'node:crypto';

import type { NextFunction, Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

import { isDatabaseUnavailableError } from '../db/errors.js';
import { ApiError, createFieldError } from './errors.js';
import { serializeError } from './logger.js';

/** Logs the route pattern instead of the URL, and no header or body. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    customLogLevel: (_request, response) =>
      response.statusCode >= 500 ? 'error' : 'info',
    genReqId(_request, response) {
      const requestId = randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    wrapSerializers: false,
    serializers: {
      err: serializeError,
      req: (request: Request) => ({ method: request.method }),
      res: (response: Response) => ({
        route: (response.req.route as { path: string } | undefined)?.path,
        statusCode: response.statusCode,
      }),
    },
  });
}

export function disableCaching(
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  response.set('Cache-Control', 'no-store');
  next();
}

export function rejectUnknownRoute(request: Request): never {
  throw createFieldError(
    'not_found',
    'path',
    `no ${request.method} endpoint has this path`,
  );
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof URIError) {
    return createFieldError(
      'validation_failed',
      'path',
      'must be valid percent-encoded UTF-8',
    );
  }
  if (isDatabaseUnavailableError(error)) {
    return new ApiError('service_unavailable', 'The database is unavailable');
  }
  return new ApiError('internal_error', 'The request failed on the server');
}

export function sendErrorResponse(
  error: unknown,
  _request: Request,
  response: Response,
  _next: NextFunction,
): void {
  const { status, body, retryAfterSeconds } = convertToApiError(error);
  if (status >= 500 && error instanceof Error) {
    // pino-http logs `response.err` with the request.
    response.err = error;
  }
  if (retryAfterSeconds !== undefined) {
    response.set('Retry-After', String(retryAfterSeconds));
  }
  response.status(status).json({ error: body });
}
