import { DEMO_PASSWORD } from '../../dev/demoAccounts';
import { createAthlete, signInAthlete } from '../support/api';
import { API_URL } from '../support/environment';
import { expect, findText, openLink, pressControl, test } from '../support/fixtures';
import { pickPhoto, sendMessageOnScreen, sendMessages } from '../support/messages';
import { captureScreen } from './captureScreen';

test('conversations', async ({ openApp }) => {
  const page = await openApp(await signInAthlete('maya@outdo.test'), '/messages');
  await expect(findText(page, 'Shall I book a court')).toBeVisible();
  await captureScreen(page, 'messages/list');
  await pressControl(page, 'New message');
  await captureScreen(page, 'messages/recipient-picker');
  await pressControl(page, 'Close');

  await pressControl(page, /^Rui Costa/);
  await expect(findText(page, 'Rematch this week?')).toBeVisible();
  await captureScreen(page, 'messages/thread');
  await pressControl(page, 'Back');
  await pressControl(page, /^Ana Reis/);
  await expect(page.getByRole('button', { name: 'Open photo' })).toBeVisible();
  await captureScreen(page, 'messages/thread-photo');
  await pressControl(page, 'Back');
  await pressControl(page, /^\w+ with /);
  await expect(findText(page, 'I have a new can.')).toBeVisible();
  await captureScreen(page, 'messages/match-thread');
});

test('a new conversation, offline and refused', async ({ openApp }) => {
  const athlete = await createAthlete('Nora Quint');
  const partner = await createAthlete('Maximiliana Wolfeschlegelstein de Albuquerque Sá');
  const page = await openApp(athlete, '/messages');
  await expect(findText(page, 'No messages yet')).toBeVisible();
  await captureScreen(page, 'messages/list-empty');
  await openLink(page, `/messages/${await sendMessages(athlete, partner, [])}`);
  await expect(findText(page, 'Say hi to')).toBeVisible();
  await captureScreen(page, 'messages/thread-empty');

  await sendMessages(partner, athlete, ['What does the club shirt look like?']);
  await pickPhoto(page, 'Add a photo');
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('This goes on the front, with your name on the back.');
  await captureScreen(page, 'messages/composer-photo');
  await pressControl(page, 'Send');
  await expect(findText(page, /· Sent$/)).toBeVisible();

  await page.context().setOffline(true);
  await sendMessageOnScreen(page, 'Which size are you?');
  await captureScreen(page, 'messages/thread-offline');
  await partner.api.put('/users/{id}/block', { path: { id: athlete.id } });
  await page.context().setOffline(false);
  await expect(findText(page, /^Not sent/)).toBeVisible();
  await captureScreen(page, 'messages/thread-refused');
});

test('a conversation with a deleted athlete', async ({ openApp }) => {
  const [athlete, partner] = [await createAthlete('Nora Quint'), await createAthlete('Otto Lang')];
  const conversationId = await sendMessages(athlete, partner, ['Court 3 on Saturday?']);
  await partner.api.delete('/me', { body: { password: DEMO_PASSWORD } });
  const page = await openApp(athlete, `/messages/${conversationId}`);
  await expect(findText(page, 'Court 3 on Saturday?')).toBeVisible();
  await captureScreen(page, 'messages/thread-former-athlete');
});

test('messages while loading and after an error', async ({ openApp }) => {
  const [athlete, partner] = [await createAthlete('Nora Quint'), await createAthlete('Otto Lang')];
  const conversationId = await sendMessages(partner, athlete, ['Hello']);
  const page = await openApp(athlete);
  await page.route(`${API_URL}/conversations`, (route) => route.abort());
  await openLink(page, '/messages');
  await expect(findText(page, "Can't connect")).toBeVisible();
  await captureScreen(page, 'messages/list-error');

  await page.route(`${API_URL}/conversations/*/messages*`, () => undefined);
  await openLink(page, `/messages/${conversationId}`);
  await expect(findText(page, 'View profile')).toBeVisible();
  await captureScreen(page, 'messages/thread-loading', { isLoading: true });
});
