import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { Random } from '../dev/random';
import { listChangedTables } from './database-state';
import { buildUrl, type Operation, OPERATIONS } from './openapi-operations';
import { type PopulatedAccount, populateAccount, PRIVATE_TEXT } from './populated-account';
import { generateValue, listInvalidValues, type ValueSource } from './schema-values';
import { useTestServer } from './test-server';
import { createUser, type TestUser } from './users';

const SEED = 1;
const BOUNDARY_REQUEST_COUNT = 12;
const NUL_TEXT = 'a\0b';

const server = useTestServer();
let account: PopulatedAccount;
let outsider: TestUser;

beforeAll(async () => {
  account = await populateAccount(server);
  outsider = await createUser(server);
});

const getTitle = ({ method, path }: Operation) => `${method.toUpperCase()} ${path}`;
const toCases = (operations: Operation[]) =>
  operations.map((operation) => [getTitle(operation), operation] as const);

/** Ids are those of the account's records, chosen by the field's name or, for `{id}`, by the path. */
function createSource(
  operation: Operation,
  optionalShare: number,
  { recordIds }: PopulatedAccount = account,
): ValueSource {
  const findIds = (text: string) =>
    Object.entries(recordIds)
      .filter(([kind]) => text.toLowerCase().includes(kind))
      .map(([, id]) => id);
  return {
    random: new Random(`${SEED}/${getTitle(operation)}`),
    optionalShare,
    listIds: (fieldName) => {
      const ids = findIds(fieldName === 'id' ? (operation.path.split('{')[0] ?? '') : fieldName);
      return ids.length > 0 ? ids : [recordIds.user, randomUUID()];
    },
  };
}

function generateRequest(operation: Operation, source: ValueSource) {
  const generateObject = (schema: object) => generateValue(schema, source) as Record<string, unknown>;
  return {
    path: generateObject(operation.pathSchema),
    query: generateObject(operation.querySchema),
    body: operation.bodySchema && generateObject(operation.bodySchema),
  };
}

function sendRequest(
  user: TestUser | null,
  operation: Operation,
  request: { path: object; query: object; body?: object },
) {
  return server.sendRequest(
    user,
    operation.method,
    buildUrl(operation, request.path, request.query),
    request.body,
  );
}

describe('without a token', () => {
  it.each(toCases(OPERATIONS.filter(({ isPublic }) => !isPublic)))(
    '%s returns 401',
    async (_title, operation) => {
      const { status } = await sendRequest(
        null,
        operation,
        generateRequest(operation, createSource(operation, 0)),
      );

      expect(status).toBe(401);
    },
  );
});

describe('with a wrong type, a missing field or an oversized value', () => {
  it.each(toCases(OPERATIONS.filter(({ bodySchema }) => bodySchema)))(
    '%s returns 400 that names a field',
    async (_title, operation) => {
      const request = generateRequest(operation, createSource(operation, 1));

      for (const body of listInvalidValues(operation.bodySchema ?? {}, request.body) as object[]) {
        const response = await sendRequest(account.user, operation, { ...request, query: {}, body });

        expect(
          [response.status, Object.keys(response.body.fields ?? {}).length > 0],
          JSON.stringify(body).slice(0, 300),
        ).toEqual([400, true]);
      }
    },
  );
});

describe('with a body that is too large or not JSON', () => {
  const postRawBody = async (body: string) => {
    const response = await fetch(`${server.url}/auth/login`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body,
    });
    return { status: response.status, body: (await response.json()) as unknown };
  };

  it('returns 413 that names the limit', async () => {
    expect(await postRawBody(JSON.stringify({ email: 'x'.repeat(200_000) }))).toMatchObject({
      status: 413,
      body: { fields: { body: 'must be at most 102400 bytes' } },
    });
  });

  it('returns 400 for malformed JSON', async () => {
    expect((await postRawBody('{"email":')).status).toBe(400);
  });
});

describe("with another athlete's ids", () => {
  // Following, blocking, skipping or messaging a private athlete is allowed, and is tested with its feature.
  const hasRecordIdParameter = ({ path }: Operation) =>
    path.includes('{id}') && !/^\/(users|opponents|me\/followers|venues|slots|segments)\//.test(path);
  const isManagerWrite = ({ method, path }: Operation) =>
    method !== 'get' && /^\/(venues|slots)\/\{id\}/.test(path) && !path.endsWith('/bookings');

  it.each(
    toCases(OPERATIONS.filter((operation) => hasRecordIdParameter(operation) || isManagerWrite(operation))),
  )('%s changes nothing', async (_title, operation) => {
    const source = createSource(operation, 0.5);

    const changedTables = await listChangedTables(server, async () => {
      for (let index = 0; index < 4; index++)
        await sendRequest(outsider, operation, generateRequest(operation, source));
    });

    expect(changedTables).toEqual([]);
  });

  it.each(toCases(OPERATIONS.filter(({ method }) => method === 'get')))(
    '%s reveals nothing private',
    async (_title, operation) => {
      const { text = '' } = await sendRequest(
        outsider,
        operation,
        generateRequest(operation, createSource(operation, 0)),
      );

      expect(text).not.toMatch(new RegExp(`${PRIVATE_TEXT}|${account.user.email}`));
    },
  );
});

describe('with boundary values and NUL characters', () => {
  it.each(toCases(OPERATIONS.filter(({ path, method }) => !(path === '/me' && method === 'delete'))))(
    '%s never returns 500',
    async (_title, operation) => {
      // A write may succeed and remove a record, so it gets an account of its own.
      const targetAccount = operation.method === 'get' ? account : await populateAccount(server);
      const source = createSource(operation, 0.3, targetAccount);
      const fullRequest = generateRequest(operation, { ...source, optionalShare: 1 });
      const requestsWithNul = (['path', 'query', 'body'] as const).flatMap((location) =>
        Object.keys(fullRequest[location] ?? {}).map((name) => {
          const request = generateRequest(operation, { ...source, optionalShare: 0 });
          return { ...request, [location]: { ...request[location], [name]: NUL_TEXT } };
        }),
      );
      const boundaryRequests = Array.from({ length: BOUNDARY_REQUEST_COUNT }, () =>
        generateRequest(operation, source),
      );

      for (const request of [...requestsWithNul, ...boundaryRequests]) {
        const { status } = await sendRequest(targetAccount.user, operation, request);

        expect(status, JSON.stringify(request).slice(0, 400)).toBeLessThan(500);
      }
    },
  );
});
