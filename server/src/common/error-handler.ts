import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ApiError, PayloadTooLargeError, RateLimitError, ValidationError } from './errors';

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, code, message, fields } = toApiError(error);
    if (status >= 500)
      logger.error({ err: error, method: request.method, path: request.path }, 'request failed');
    if (error instanceof RateLimitError) response.set('Retry-After', String(error.retryAfterS));
    response.status(status).json({ code, message, fields });
  };
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // Express and its body parser report a malformed request as an error with a 4xx `status`.
  if (error instanceof Error && 'status' in error && Number(error.status) < 500) {
    if ('limit' in error) {
      return new PayloadTooLargeError(
        'payload_too_large',
        'body',
        `must be at most ${Number(error.limit)} bytes`,
      );
    }
    return new ValidationError({ [error instanceof URIError ? 'path' : 'body']: error.message });
  }
  return new ApiError(500, 'internal_error', 'the server failed to handle the request');
}
