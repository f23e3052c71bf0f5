import type { RequestHandler } from 'express';
import { type DestinationStream, type Logger, pino } from 'pino';

export function createLogger(level: string, destination?: DestinationStream): Logger {
  // Database errors carry statement parameters and row values, so only these properties are logged.
  const serializeError = (error: Error & { code?: string }) => ({
    name: error.name,
    code: error.code,
    message: error.message,
    stack: error.stack,
  });
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Logs the route pattern instead of the URL, which can hold invite codes and signatures. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.on('finish', () => {
      const route = (request.route as { path: string } | undefined)?.path;
      const durationMs = Math.round(performance.now() - startMs);
      logger.info({ method: request.method, route, status: response.statusCode, durationMs }, 'request');
    });
    next();
  };
}
