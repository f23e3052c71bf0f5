import { Transform } from 'class-transformer';

/**
 * Returns a base class that declares the fields of an API schema, which `plainToInstance` fills.
 * A subclass redeclares the `ConvertedField`s with a transform.
 */
export function createModelBase<Schema, ConvertedField extends keyof Schema = never>() {
  return class {} as new () => Omit<Schema, ConvertedField>;
}

/** Converts an ISO 8601 string to a Date, and keeps null. */
export function ToDate(): PropertyDecorator {
  return Transform(({ value }) => (typeof value === 'string' ? new Date(value) : null));
}
