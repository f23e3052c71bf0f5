import { randomUUID } from 'node:crypto';
import path from 'node:path';
import type { Page } from '@playwright/test';
import type { TestAthlete } from './api';
import { ROOT_DIRECTORY } from './environment';
import { pressControl } from './fixtures';

/** Sends each text through the API, and returns the id of the conversation. */
export async function sendMessages(
  sender: TestAthlete,
  recipient: TestAthlete,
  texts: string[],
): Promise<string> {
  const { id } = await sender.api.post('/conversations', { body: { userId: recipient.id } });
  for (const text of texts) {
    await sender.api.post('/conversations/{id}/messages', { path: { id }, body: { id: randomUUID(), text } });
  }
  return id;
}

export async function sendMessageOnScreen(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await pressControl(page, 'Send');
}

/** Presses the control that opens the photo picker, and picks the app's icon. */
export async function pickPhoto(page: Page, controlName: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, controlName);
  await (await fileChooser).setFiles(path.join(ROOT_DIRECTORY, 'assets/icon.png'));
}
