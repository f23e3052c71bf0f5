import { fileAdapter } from './file.adapter';

it('reads a missing file as null', async () => {
  expect(await fileAdapter.readText('missing.txt')).toBeNull();
});

it('creates a file on the first append and extends it on the next', async () => {
  await fileAdapter.appendText('appended.txt', 'a');
  await fileAdapter.appendText('appended.txt', 'b');

  expect(await fileAdapter.readText('appended.txt')).toBe('ab');
});

it('replaces the content on write', async () => {
  await fileAdapter.writeText('written.txt', 'long text');
  await fileAdapter.writeText('written.txt', 'short');

  expect(await fileAdapter.readText('written.txt')).toBe('short');
});

it('deletes a file twice without an error', async () => {
  await fileAdapter.writeText('deleted.txt', 'text');

  await fileAdapter.deleteFile('deleted.txt');
  await fileAdapter.deleteFile('deleted.txt');

  expect(await fileAdapter.readText('deleted.txt')).toBeNull();
});
