import type { Random } from '../dev/random';
import { type JsonSchema, resolveSchema } from './openapi-operations';

const FORMATTED_STRINGS: Record<string, string[]> = {
  email: ['ana@example.com'],
  date: ['2027-01-20', '2027-02-20', '0001-01-01', '9999-12-31'],
  'date-time': [
    '2027-01-20T10:00:00Z',
    '2027-01-20T11:00:00Z',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59Z',
  ],
};

export interface ValueSource {
  random: Random;
  /** The candidates for a UUID field of this name. */
  listIds: (fieldName: string) => string[];
  /** The chance that an optional property is included. */
  optionalShare: number;
}

/** Returns a value that the schema allows, often at one of its limits. */
export function generateValue(unresolvedSchema: JsonSchema, source: ValueSource, fieldName = ''): unknown {
  const schema = resolveSchema(unresolvedSchema);
  const { random } = source;
  if (schema.const !== undefined) return schema.const;
  if (schema.enum) return random.pickItem(schema.enum);
  switch (schema.type) {
    case 'object': {
      const properties = Object.entries(schema.properties ?? {}).filter(
        ([name]) => schema.required?.includes(name) || random.getFloat() < source.optionalShare,
      );
      return Object.fromEntries(
        properties.map(([name, property]) => [name, generateValue(property, source, name)]),
      );
    }
    case 'array':
      return Array.from({ length: Math.max(1, schema.minItems ?? 0) }, () =>
        generateValue(schema.items ?? {}, source, fieldName),
      );
    case 'boolean':
      return random.getFloat() < 0.5;
    case 'integer':
    case 'number': {
      const min = schema.minimum ?? (schema.exclusiveMinimum ?? -1e15) + 1;
      return random.pickItem([min, Math.max(min, 1), schema.maximum ?? 1e15]);
    }
    default:
      if (schema.format === 'uuid') return random.pickItem(source.listIds(fieldName));
      return random.pickItem(
        FORMATTED_STRINGS[schema.format ?? ''] ?? ['x\'"%_\\<b>🏃'.padEnd(schema.minLength ?? 0, 'x')],
      );
  }
}

/** Returns copies of a valid JSON value, in each of which one field breaks the schema. */
export function listInvalidValues(unresolvedSchema: JsonSchema, validValue: unknown): unknown[] {
  const schema = resolveSchema(unresolvedSchema);
  switch (schema.type) {
    case 'object': {
      const record = validValue as Record<string, unknown>;
      const withInvalidField = Object.entries(schema.properties ?? {}).flatMap(([name, property]) =>
        listInvalidValues(property, record[name]).map((value) => ({ ...record, [name]: value })),
      );
      return [
        [1],
        ...withInvalidField,
        ...(schema.required ?? []).map((name) => ({ ...record, [name]: undefined })),
      ];
    }
    case 'array': {
      const [item, ...otherItems] = validValue as unknown[];
      const oversizedArrays =
        schema.maxItems && schema.maxItems < 1000 ? [Array(schema.maxItems + 1).fill(item)] : [];
      return [
        'text',
        ...oversizedArrays,
        ...listInvalidValues(schema.items ?? {}, item).map((value) => [value, ...otherItems]),
      ];
    }
    case 'boolean':
      return ['text', 2];
    case 'integer':
    case 'number':
      return [
        'text',
        { value: 1 },
        ...(schema.maximum === undefined ? [] : [1e300]),
        ...(schema.minimum === undefined ? [] : [-1e300]),
      ];
    default:
      return [12.5, { value: 'text' }, 'x'.repeat(5000)];
  }
}
