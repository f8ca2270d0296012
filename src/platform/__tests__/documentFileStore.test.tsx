import { documentFileStore as fileStore } from '../documentFileStore';

// Jest runs the library's JavaScript over the in-memory file system that the library supplies.
afterEach(() => fileStore.deleteDirectory('cache'));

it('reads a missing file as null', async () => {
  expect(await fileStore.readText('cache/missing.json')).toBeNull();
});

it('creates the missing directories of a file', async () => {
  await fileStore.writeText('cache/days/ru/day.json', 'Утреня');
  expect(await fileStore.readText('cache/days/ru/day.json')).toBe('Утреня');
});

it('moves a file over an existing one', async () => {
  await fileStore.writeText('cache/day.json', 'old');
  await fileStore.writeText('cache/day.json.tmp', 'new');
  await fileStore.moveFile('cache/day.json.tmp', 'cache/day.json');
  expect(await fileStore.readText('cache/day.json')).toBe('new');
  expect(await fileStore.hasFile('cache/day.json.tmp')).toBe(false);
});

it('lists files with their sizes in bytes, and omits directories', async () => {
  await fileStore.writeText('cache/day.json', 'Час');
  await fileStore.writeText('cache/days/other.json', '');
  expect(await fileStore.listFiles('cache')).toEqual([{ name: 'day.json', byteCount: 6 }]);
});

it('lists a missing directory as empty', async () => {
  expect(await fileStore.listFiles('cache')).toEqual([]);
});

it('deletes a directory with its contents', async () => {
  await fileStore.writeText('cache/days/day.json', '{}');
  await fileStore.deleteDirectory('cache');
  expect(await fileStore.hasFile('cache/days/day.json')).toBe(false);
});

it('resolves when the file to delete is missing', async () => {
  await expect(fileStore.deleteFile('cache/missing.json')).resolves.toBeUndefined();
});
