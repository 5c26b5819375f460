import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { fileServices } from './files';

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  FileMode: { ReadOnly: 'r' },
  File: Object.assign(jest.fn(), { pickFileAsync: jest.fn() }),
  Directory: jest.fn((_parent, name) => ({
    create: jest.fn(),
    list: () => [
      { name: 'run.fit', uri: `file:///picked/${name}/run.fit`, size: 9 },
    ],
  })),
}));

function willPick(count) {
  const result = Array.from({ length: count }, () => ({
    copy: jest.fn(),
    move: jest.fn(),
  }));
  File.pickFileAsync.mockResolvedValue({ result, canceled: false });
  return result;
}

it('gives no files when the picker is closed', async () => {
  File.pickFileAsync.mockResolvedValue({ result: null, canceled: true });

  expect(await fileServices.pickFiles('many')).toEqual([]);
});

it('keeps two files of one name apart', async () => {
  willPick(2);

  const [one, other] = await fileServices.pickFiles('many');

  expect(one.uri).not.toBe(other.uri);
});

it('copies the user’s own file on Android, and never moves it', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const [{ copy, move }] = willPick(1);

  await fileServices.pickFiles('many');

  expect([copy.mock.calls.length, move.mock.calls.length]).toEqual([1, 0]);
});

it('gives the other files when one cannot be copied', async () => {
  const [{ copy, move }] = willPick(2);
  [copy, move].forEach(call => call.mockRejectedValue(new Error('No space')));

  expect(await fileServices.pickFiles('many')).toMatchObject([
    { size: 0 },
    { size: 9 },
  ]);
});

it('closes a file after reading a piece from its offset', () => {
  const handle = {
    offset: 0,
    close: jest.fn(),
    readBytes: length => [handle.offset, length],
  };
  File.mockReturnValue({ open: () => handle });

  expect(fileServices.readFilePiece('file:///run.fit', 100, 16)).toEqual([
    100, 16,
  ]);
  expect(handle.close).toHaveBeenCalled();
});
