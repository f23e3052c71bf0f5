import { DEMO_PASSWORD } from '../dev/demoAccounts';
import { createAthlete } from './support/api';
import { expect, fillField, findText, pressControl, test } from './support/fixtures';

test('a follow request arrives live, and its approval shows for the follower', async ({ openApp }) => {
  const followerPage = await openApp(await createAthlete('Quirino Vale'), '/discover');
  const followeePage = await openApp(await createAthlete('Zénia O’Hara', { defaultVisibility: 'followers' }));

  await fillField(followerPage, 'Search athletes', "zenia o'hara");
  await pressControl(followerPage, 'Follow Zénia O’Hara');
  await expect(followerPage.getByRole('button', { name: 'Requested Zénia O’Hara' })).toBeVisible();
  await pressControl(followeePage, 'Notifications, 1 unread');
  await pressControl(followeePage, /Quirino Vale asked to follow you/);
  await pressControl(followeePage, 'Approve Quirino Vale');

  await expect(followerPage.getByRole('button', { name: 'Following Zénia O’Hara' })).toBeVisible();
});

test("a deleted account disappears from another athlete's search", async ({ openApp }) => {
  const page = await openApp(await createAthlete('Wenceslau Fim'), '/settings');

  await pressControl(page, 'Delete account');
  await fillField(page, 'Password', DEMO_PASSWORD);
  await pressControl(page, 'Delete my account');
  await pressControl(page, 'Delete for good');
  await expect(findText(page, 'Create an account')).toBeVisible();

  const otherPage = await openApp(await createAthlete('Rui Costa'), '/discover');
  await fillField(otherPage, 'Search athletes', 'wenceslau');
  await expect(findText(otherPage, 'Nobody found')).toBeVisible();
});
