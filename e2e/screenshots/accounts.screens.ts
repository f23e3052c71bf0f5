import { createAthlete } from '../support/api';
import { API_URL } from '../support/environment';
import { expect, fillField, findText, pressControl, test } from '../support/fixtures';
import { signUpOnScreen } from '../support/onboarding';
import { captureScreen } from './captureScreen';

test('sign-in screens', async ({ openApp }) => {
  const page = await openApp(null);
  await expect(findText(page, 'Continue with phone')).toBeVisible();
  await captureScreen(page, 'accounts/welcome');

  await pressControl(page, 'Create an account');
  await pressControl(page, 'Create account');
  await captureScreen(page, 'accounts/sign-up-invalid');
  await pressControl(page, 'Back');

  await pressControl(page, 'Continue with phone');
  await captureScreen(page, 'accounts/phone');
  await pressControl(page, /Portugal/);
  await captureScreen(page, 'accounts/phone-country');
  await pressControl(page, 'Close');
  await fillField(page, 'Phone number', '912 000 111');
  await pressControl(page, 'Send code');
  await fillField(page, 'Code', '000000');
  await pressControl(page, 'Continue');
  await expect(findText(page, "That code isn't right")).toBeVisible();
  await captureScreen(page, 'accounts/phone-code-incorrect');
  await pressControl(page, 'Back');
  await pressControl(page, 'Back');

  await pressControl(page, /Already a member/);
  await fillField(page, 'Email', 'maya@outdo.test');
  await fillField(page, 'Password', 'a password');
  await page.route(`${API_URL}/auth/login`, (route) => route.abort());
  await pressControl(page, 'Sign in');
  await expect(findText(page, "Can't connect")).toBeVisible();
  await captureScreen(page, 'accounts/sign-in-unreachable');

  await pressControl(page, 'Forgot your password?');
  await captureScreen(page, 'accounts/password-reset-request');
  await pressControl(page, 'Send code');
  await expect(findText(page, 'Check your email')).toBeVisible();
  await captureScreen(page, 'accounts/password-reset');
});

test('onboarding screens', async ({ openApp }) => {
  const page = await openApp(null);
  await signUpOnScreen(page, 'Nora Quint');
  await pressControl(page, 'Run', 'checkbox');
  await pressControl(page, 'Padel', 'checkbox');
  await captureScreen(page, 'accounts/onboarding-sports');
  await pressControl(page, 'Continue');
  await captureScreen(page, 'accounts/onboarding-levels');
  await pressControl(page, 'Continue');
  await fillField(page, 'Search cities', 'lis');
  await pressControl(page, /Lisbon Portugal/, 'radio');
  await captureScreen(page, 'accounts/onboarding-city');
  await pressControl(page, 'Continue');
  await captureScreen(page, 'accounts/onboarding-visibility');
  await pressControl(page, /^Public/, 'radio');
  await pressControl(page, "Let's go");
  await expect(findText(page, 'Follow athletes to see posts')).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'accounts/first-feed-offline');
});

test('a session that the server ended', async ({ openApp }) => {
  const athlete = await createAthlete('Nora Quint');
  const page = await openApp(athlete);
  await expect(findText(page, 'Follow athletes to see posts')).toBeVisible();
  await athlete.api.post('/auth/logout', { body: { refreshToken: athlete.session.refreshToken } });
  await expect(findText(page, 'You were signed out')).toBeVisible();
  await captureScreen(page, 'accounts/session-ended');
});
