import type { Page } from '@playwright/test';
import { createAthlete } from './support/api';
import { API_URL } from './support/environment';
import { expect, fillField, findText, openLink, pressControl, test } from './support/fixtures';
import { pickPhoto, sendMessageOnScreen, sendMessages } from './support/messages';

const SEND_URL = `${API_URL}/conversations/*/messages`;

/** Recycled rows are not in document order, so the texts are sorted by position. */
function listBubbleTexts(page: Page): Promise<(string | null)[]> {
  return page
    .getByTestId('message')
    .evaluateAll((bubbles) =>
      bubbles
        .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
        .map((bubble) => bubble.textContent),
    );
}

const buildLapTexts = (lapCount: number) =>
  Array.from({ length: lapCount }, (_, index) => `Lap ${index + 1}`);

async function createConversation() {
  const [ana, rui] = [await createAthlete('Ana Reis'), await createAthlete('Rui Costa')];
  const conversationId = await sendMessages(rui, ana, ['Hi']);
  return { ana, rui, conversationId, path: `/messages/${conversationId}` };
}

test('acceptance 11: a message to a followed athlete arrives within 3 s, with an unread badge', async ({
  openApp,
}) => {
  const [ana, rui] = [await createAthlete('Ana Reis'), await createAthlete('Rui Costa')];
  await ana.api.put('/users/{id}/follow', { path: { id: rui.id } });
  const ruiPage = await openApp(rui);
  await expect(ruiPage.getByRole('button', { name: 'Messages', exact: true })).toBeVisible();
  const anaPage = await openApp(ana, `/athletes/${rui.id}`);
  await pressControl(anaPage, 'Message');

  await sendMessageOnScreen(anaPage, 'Tennis on Thursday?');

  await expect(ruiPage.getByRole('button', { name: 'Messages, 1 unread' })).toBeVisible({ timeout: 3000 });
  await pressControl(ruiPage, 'Messages, 1 unread');
  await pressControl(ruiPage, 'Ana Reis, 1 unread, Tennis on Thursday?');
  await expect(ruiPage.getByTestId('message')).toHaveText('Tennis on Thursday?');
  await expect(findText(anaPage, /· Read$/)).toBeVisible();
  await pressControl(ruiPage, 'Back');
  await expect(ruiPage.getByRole('button', { name: 'Ana Reis, Tennis on Thursday?' })).toBeVisible();
});

test('messages sent offline survive a restart, and arrive once and in order', async ({ openApp }) => {
  const { ana, rui, path } = await createConversation();
  const [ruiPage, anaPage] = [await openApp(rui, path), await openApp(ana, path)];
  await expect(anaPage.getByTestId('message')).toHaveText('Hi');
  await anaPage.context().setOffline(true);
  for (const text of ['One', 'Two', 'Three']) await sendMessageOnScreen(anaPage, text);
  await expect(findText(anaPage, /^Sending$/)).toBeVisible();

  // The page needs the network to load, so the server stays unreachable until after the restart.
  await anaPage.route(SEND_URL, (route) => route.abort());
  await anaPage.context().setOffline(false);
  await anaPage.goto(path);
  await expect(findText(anaPage, /^Sending$/)).toBeVisible();
  await anaPage.unroute(SEND_URL);

  await expect.poll(() => listBubbleTexts(ruiPage)).toEqual(['Hi', 'One', 'Two', 'Three']);
  await expect.poll(() => listBubbleTexts(anaPage)).toEqual(['Hi', 'One', 'Two', 'Three']);
  await expect(findText(anaPage, /^Sending$/)).toBeHidden();
});

test('a message whose acknowledgement is lost is stored once', async ({ openApp }) => {
  const { ana, rui, conversationId, path } = await createConversation();
  const page = await openApp(ana, path);
  await expect(page.getByTestId('message')).toHaveText('Hi');
  await page.route(SEND_URL, async (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await sendMessageOnScreen(page, 'One');
  await sendMessageOnScreen(page, 'Two');

  await expect
    .poll(async () =>
      (await rui.api.get('/conversations/{id}/messages', { path: { id: conversationId } })).items.map(
        ({ text }) => text,
      ),
    )
    .toEqual(['Two', 'One', 'Hi']);
});

test('an open thread catches up after a reconnect', async ({ openApp }) => {
  const { ana, rui, path } = await createConversation();
  const page = await openApp(ana, path);
  await expect(page.getByTestId('message')).toHaveText('Hi');
  await page.context().setOffline(true);
  await sendMessages(rui, ana, ['One', 'Two']);

  await page.context().setOffline(false);

  await expect.poll(() => listBubbleTexts(page)).toEqual(['Hi', 'One', 'Two']);
});

test('a long thread opens at its end, follows new messages and scrolls back to its start', async ({
  openApp,
}) => {
  const { ana, rui, path } = await createConversation();
  await sendMessages(rui, ana, buildLapTexts(50));
  const page = await openApp(ana, path);
  await expect(findText(page, 'Lap 50')).toBeInViewport();

  await sendMessages(rui, ana, ['Finished']);
  await expect(findText(page, 'Finished')).toBeInViewport();

  await findText(page, 'Finished').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(findText(page, /^Hi$/)).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('the last message stays in view when the thread gets shorter, as under a keyboard', async ({
  openApp,
}) => {
  const { ana, rui, path } = await createConversation();
  await sendMessages(rui, ana, buildLapTexts(18));
  const page = await openApp(ana, path);
  await expect(findText(page, 'Lap 18')).toBeInViewport();

  await page.setViewportSize({ width: 390, height: 480 });

  await expect(findText(page, 'Lap 18')).toBeInViewport();
});

test('a conversation starts from the list, with a photo', async ({ openApp }) => {
  const [ana, recipient] = [await createAthlete('Ana Reis'), await createAthlete('Quirino Valente')];
  const [recipientPage, anaPage] = [await openApp(recipient), await openApp(ana, '/messages')];
  await pressControl(anaPage, 'Write a message');
  await fillField(anaPage, 'Search athletes', 'quirino val');
  await pressControl(anaPage, 'Quirino Valente', 'checkbox');

  await pickPhoto(anaPage, 'Add a photo');
  await expect(findText(anaPage, 'Photo attached')).toBeVisible();
  await pressControl(anaPage, 'Send');

  await openLink(recipientPage, '/messages');
  await pressControl(recipientPage, 'Ana Reis, 1 unread, Photo');
  await pressControl(recipientPage, 'Open photo');
  await expect(recipientPage.getByLabel('Media viewer')).toBeVisible();
});
