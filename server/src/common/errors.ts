/** An error that is sent to the client as `{code, message, fields?}`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export class ValidationError extends ApiError {
  /** @param fields Maps the path of each invalid field to the rule that it breaks. */
  constructor(fields: Record<string, string>, code = 'invalid_request') {
    const descriptions = Object.entries(fields).map(([field, rule]) => `${field}: ${rule}`);
    super(400, code, descriptions.join('; '), fields);
  }
}

export class UnauthorizedError extends ApiError {
  constructor(code: string, message: string) {
    super(401, code, message);
  }
}

export class ForbiddenError extends ApiError {
  constructor(code: string, message: string) {
    super(403, code, message);
  }
}

/** Also reports a record that the viewer may not see, so that its existence stays hidden. */
export class NotFoundError extends ApiError {
  constructor(resourceName: string, id: string | number) {
    super(404, 'not_found', `${resourceName} ${id} was not found`);
  }
}

export class ConflictError extends ApiError {
  constructor(code: string, message: string) {
    super(409, code, message);
  }
}

export class PayloadTooLargeError extends ApiError {
  constructor(code: string, field: string, rule: string) {
    super(413, code, `${field}: ${rule}`, { [field]: rule });
  }
}

export class RateLimitError extends ApiError {
  constructor(
    message: string,
    readonly retryAfterS: number,
  ) {
    super(429, 'rate_limited', message);
  }
}
