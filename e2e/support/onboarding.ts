import type { Page } from '@playwright/test';
import { DEMO_PASSWORD } from '../../dev/demoAccounts';
import { buildEmail } from './api';
import { fillField, pressControl } from './fixtures';

export async function signUpOnScreen(page: Page, displayName: string): Promise<void> {
  await pressControl(page, 'Create an account');
  await fillField(page, 'Name', displayName);
  await fillField(page, 'Email', buildEmail());
  await fillField(page, 'Password', DEMO_PASSWORD);
  await pressControl(page, 'Create account');
}

/** Picks running, Lisbon and public visibility. */
export async function completeOnboarding(page: Page): Promise<void> {
  await pressControl(page, 'Run', 'checkbox');
  await pressControl(page, 'Continue');
  await pressControl(page, 'Continue');
  await fillField(page, 'Search cities', 'lisb');
  await pressControl(page, /Lisbon Portugal/, 'radio');
  await pressControl(page, 'Continue');
  await pressControl(page, /^Public/, 'radio');
  await pressControl(page, "Let's go");
}
