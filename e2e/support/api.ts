import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { DEMO_PASSWORD } from '../../dev/demoAccounts';
import type { ServerGateway } from '../../src/gateways/server.gateway';
import type { ApiSchemas } from '../../src/services/api.types';
import { createHttpClient, type HttpClient } from '../../src/services/httpClient';
import { API_URL } from './environment';

export const CITY_IDS = {
  lisbon: 2267057,
  almada: 2271961,
  porto: 2735943,
  berlin: 2950159,
  reykjavik: 3413829,
};

const server: ServerGateway = {
  url: API_URL,
  httpAdapter: axios.getAdapter('fetch'),
  createSocket: () => {
    throw new Error('the test client opens no socket');
  },
};

const publicApi = createHttpClient(server);

export interface TestAthlete {
  id: string;
  displayName: string;
  email: string;
  session: ApiSchemas['AuthResult'];
  /** The app's typed HTTP client, signed in as this athlete. */
  api: HttpClient;
}

export async function signInAthlete(email: string): Promise<TestAthlete> {
  const signIn = () => publicApi.post('/auth/login', { body: { email, password: DEMO_PASSWORD } });
  const session = await signIn();
  let { accessToken } = session;
  const api = createHttpClient(server, {
    getAccessToken: () => accessToken,
    refreshAccessToken: async () => void ({ accessToken } = await signIn()),
  });
  return { id: session.user.id, displayName: session.user.displayName, email, session, api };
}

export function buildEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Creates an onboarded, public athlete in Lisbon who runs, rides and plays tennis. */
export async function createAthlete(
  displayName: string,
  profile: ApiSchemas['ProfileChanges'] = {},
): Promise<TestAthlete> {
  const email = buildEmail();
  await publicApi.post('/auth/signup', { body: { email, password: DEMO_PASSWORD, displayName } });
  const athlete = await signInAthlete(email);
  const sports = (['run', 'tennis', 'ride'] as const).map((sport) => ({
    sport,
    level: 'intermediate' as const,
  }));
  const user = await athlete.api.patch('/me', {
    body: { cityId: CITY_IDS.lisbon, sports, defaultVisibility: 'public', ...profile },
  });
  return { ...athlete, session: { ...athlete.session, user } };
}

/** Returns the text of the newest mail or SMS to `recipient`. */
export async function findSentMessage(recipient: string): Promise<string | undefined> {
  const messages = (await (await fetch(`${API_URL}/dev/outbox`)).json()) as { to: string; text: string }[];
  return messages.find(({ to }) => to === recipient)?.text;
}

/** Shifts the server's clock and runs the jobs that become due. The offset is reset after each test. */
export async function setServerClockOffset(offsetMs: number): Promise<void> {
  const response = await fetch(`${API_URL}/dev/clock`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ offsetMs }),
  });
  if (!response.ok) throw new Error(`POST /dev/clock answered ${response.status}`);
}
