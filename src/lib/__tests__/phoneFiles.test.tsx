import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createPhoneFiles } from '../phoneFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const kept = () => new Directory(Paths.cache, 'exports').list().map(({ name }) => name);

test('a file written in pieces is shared whole and kept a while, and a discarded one is gone', async () => {
  // Expo's test file system dates its files from 0.
  const now = jest.spyOn(Date, 'now').mockReturnValue(60_000);
  const files = createPhoneFiles();
  const whole = files.create('whole.csv');
  whole.append('name\r\n');
  whole.append('Tést 李\r\n');
  await whole.share();
  const half = files.create('half.csv');
  half.append('name\r\n');
  half.discard();

  const [uri, options] = jest.mocked(shareAsync).mock.calls[0];
  expect(await new File(uri).text()).toBe('name\r\nTést 李\r\n');
  expect(options).toMatchObject({ mimeType: 'text/csv' });
  expect(kept()).toEqual(['whole.csv']);

  now.mockReturnValue(2 * 3_600_000);
  files.create('later.csv');
  expect(kept()).toEqual(['later.csv']);
});
