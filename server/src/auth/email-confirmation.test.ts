import { describe, expect, it } from 'vitest';
import { listSentMessages } from '../../test/notifications';
import { useTestServer } from '../../test/test-server';
import { buildEmail, signUp } from '../../test/users';
import type { OwnProfile } from '../users/dto/user.dto';

const server = useTestServer({ RATE_LIMIT_MULTIPLIER: 1 });

describe('email confirmation', () => {
  async function signUpAndReadLink() {
    const email = buildEmail();
    const session = await signUp(server, email);
    await server.runDueJobs();
    return {
      session,
      linkPath: /\/auth\/email\/confirm\S+/.exec(listSentMessages(server, email)[0]?.text ?? '')?.[0] ?? '',
    };
  }

  it('confirms the address through the emailed link', async () => {
    const { session, linkPath } = await signUpAndReadLink();

    await server.fetchBody(null, 'get', linkPath);

    expect(await server.fetchBody<OwnProfile>(session, 'get', '/me')).toMatchObject({
      isEmailConfirmed: true,
    });
  });

  it('returns 400 for a link with another signature', async () => {
    const { linkPath } = await signUpAndReadLink();

    expect((await server.sendRequest(null, 'get', `${linkPath}x`)).status).toBe(400);
  });
});
