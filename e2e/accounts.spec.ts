import { createAthlete, findSentMessage } from './support/api';
import { expect, fillField, findText, pressControl, test } from './support/fixtures';
import { completeOnboarding, signUpOnScreen } from './support/onboarding';

async function waitForCode(recipient: string): Promise<string> {
  const findCode = async () => /(?:^|code is )(\d{6})/.exec((await findSentMessage(recipient)) ?? '')?.[1];
  await expect.poll(findCode).toBeDefined();
  return (await findCode()) ?? '';
}

test('acceptance 1: a new athlete sees the empty Feed with a Discover button', async ({ openApp }) => {
  const page = await openApp(null);

  await signUpOnScreen(page, 'Ana Reis');
  await completeOnboarding(page);

  await expect(findText(page, 'Follow athletes to see posts')).toBeVisible();
  await pressControl(page, 'Discover');
  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
});

test('an athlete signs up with a national phone number and the texted code', async ({ openApp }) => {
  const page = await openApp(null);

  await pressControl(page, 'Continue with phone');
  await fillField(page, 'Phone number', '912 345 678');
  await pressControl(page, 'Send code');
  await fillField(page, 'Code', await waitForCode('+351912345678'));
  await pressControl(page, 'Continue');
  await fillField(page, 'Name', 'Rui Costa');
  await pressControl(page, 'Continue');
  await completeOnboarding(page);

  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
});

test('an athlete resets a forgotten password with the emailed code', async ({ openApp }) => {
  const { email } = await createAthlete('Sara Melo');
  const page = await openApp(null);

  await pressControl(page, /Already a member/);
  await fillField(page, 'Email', email);
  await pressControl(page, 'Forgot your password?');
  await pressControl(page, 'Send code');
  await fillField(page, 'Code', await waitForCode(email));
  await fillField(page, 'New password', 'a different password');
  await pressControl(page, 'Set password and sign in');

  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
});
