import { File } from 'expo-file-system';
import Share from 'react-native-share';
import { shareFile, shareText } from './share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: jest.fn(),
  File: jest.fn((_folder, name) => ({
    uri: `file:///cache/shared/${name}`,
    create: jest.fn(),
    write: jest.fn(),
  })),
}));

beforeEach(() => jest.clearAllMocks());

it('appends each piece of a large file as it comes', async () => {
  async function* pieces() {
    yield Uint8Array.of(1);
    yield Uint8Array.of(2);
  }

  await shareFile({
    name: 'a.zip',
    mimeType: 'application/zip',
    content: pieces(),
  });

  expect(File.mock.results[0].value.write.mock.calls).toEqual([
    [Uint8Array.of(1), { append: true }],
    [Uint8Array.of(2), { append: true }],
  ]);
});

it('hands the file to the share sheet, where closing it is no failure', async () => {
  await shareFile({
    name: 'a.json',
    mimeType: 'application/json',
    content: '{}',
  });

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/shared/a.json',
    type: 'application/json',
    failOnCancel: false,
  });
});

it('shares text as a message, never as an address', async () => {
  await shareText('file:///private');

  expect(Share.open).toHaveBeenCalledWith({
    message: 'file:///private',
    failOnCancel: false,
  });
});
