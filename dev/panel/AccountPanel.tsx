import { useState } from 'react';
import { Chip, ChipGroup, Field, Text } from '../../src/components/ui';
import { createAuthService } from '../../src/services/auth.service';
import { createHttpClient } from '../../src/services/httpClient';
import { PROFILE_KEY, writeSession } from '../../src/store/session.store';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../demoAccounts';
import type { PanelProps } from './PanelProps';

const LISTED_MESSAGE_COUNT = 3;

export function AccountPanel({ gateways }: PanelProps) {
  const [sentMessages, setSentMessages] = useState<{ to: string; text: string }[]>([]);

  const switchAccount = async (email: string) => {
    const auth = createAuthService(createHttpClient(gateways.server));
    await writeSession(gateways, await auth.signIn({ email, password: DEMO_PASSWORD }));
    location.reload();
  };
  const readOutbox = async () => {
    const response = await fetch(`${gateways.server.url}/dev/outbox`);
    setSentMessages(((await response.json()) as typeof sentMessages).slice(0, LISTED_MESSAGE_COUNT));
  };
  const emitPush = async () => {
    const { id } = JSON.parse((await gateways.storage.getItem(PROFILE_KEY)) ?? '{}') as { id?: string };
    gateways.scriptedPush.emitMessage({
      category: 'badge',
      type: 'badgeUnlocked',
      title: 'Badge unlocked: 10 km',
      body: 'Run 10 km in total.',
      path: `/athletes/${id}/badges/run-totalDistanceM-10000`,
    });
  };

  return (
    <>
      <Field label="Sign in as">
        <ChipGroup>
          {DEMO_ACCOUNTS.map(({ label, email }) => (
            <Chip key={email} label={label} onPress={() => switchAccount(email)} />
          ))}
        </ChipGroup>
      </Field>
      <Field label="Messages">
        <ChipGroup>
          <Chip label="Read sent codes" onPress={readOutbox} />
          <Chip label="Emit a push" onPress={emitPush} />
        </ChipGroup>
        {sentMessages.map(({ to, text }, index) => (
          <Text key={index} variant="secondary" selectable>{`${to}: ${text}`}</Text>
        ))}
      </Field>
    </>
  );
}
