import sql from 'sql-template-tag';
import { expect, it } from 'vitest';
import { listSentMessages } from '../../test/notifications';
import { useTestServer } from '../../test/test-server';
import type { AuthResult } from './dto/auth.dto';

const server = useTestServer();

async function requestCode(
  input: { phone: string; countryCode?: string },
  expectedRecipient: string,
): Promise<string> {
  await server.fetchBody(null, 'post', '/auth/phone/request', input);
  return listSentMessages(server, expectedRecipient).at(-1)?.text.slice(0, 6) ?? '';
}

const verifyCode = (body: object) => server.sendRequest<AuthResult>(null, 'post', '/auth/phone/verify', body);

it('treats the international and the national form of a number as one account', async () => {
  const international = { phone: '+351 912-345-678' };
  const national = { phone: '912 345 678', countryCode: 'PT' };

  const first = await verifyCode({
    ...international,
    code: await requestCode(international, '+351912345678'),
  });
  const second = await verifyCode({ ...national, code: await requestCode(national, '+351912345678') });

  expect(second.body.user.id).toBe(first.body.user.id);
});

it('accepts a code only once', async () => {
  const phone = '+351912000001';
  const code = await requestCode({ phone }, phone);
  await verifyCode({ phone, code });

  expect((await verifyCode({ phone, code })).status).toBe(400);
});

it('stores neither the code nor the number in clear text', async () => {
  const phone = '+351912000002';
  const code = await requestCode({ phone }, phone);

  const rows = await server.app.context.database.queryRows(sql`SELECT * FROM verification_codes`);

  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|912000002`));
});

it('returns 400 that names phone for a number that cannot exist', async () => {
  const { body } = await server.sendRequest(null, 'post', '/auth/phone/request', {
    phone: '12345',
    countryCode: 'PT',
  });

  expect(body.fields).toHaveProperty('phone');
});
