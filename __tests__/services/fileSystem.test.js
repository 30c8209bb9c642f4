import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createFileSystem } from '../../services/fileSystem';

// expo-file-system ships an in-memory native mock; only the system pickers are replaced here.
const BACKUP = { fileName: 'backup.json', mimeType: 'application/json', text: '{"habits":[]}' };
const fileSystem = createFileSystem();

let directory;

function rejectDirectoryPick(code) {
  Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error(code), { code }));
}

beforeEach(() => {
  directory = new Directory(Paths.document, 'picked');
  directory.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
});

afterEach(() => {
  jest.restoreAllMocks();
  directory.delete();
});

test('writeFile saves the text in the picked directory', async () => {
  const { writeFile } = await fileSystem.pickDirectory();

  const savedFileName = await writeFile(BACKUP);

  expect(await new File(directory, savedFileName).text()).toBe(BACKUP.text);
});

test('an existing name gets the first unused numeric suffix', async () => {
  const { writeFile } = await fileSystem.pickDirectory();

  const fileNames = [await writeFile(BACKUP), await writeFile(BACKUP), await writeFile(BACKUP)];

  expect(fileNames).toEqual(['backup.json', 'backup (1).json', 'backup (2).json']);
});

test('an existing file keeps its content', async () => {
  const { writeFile } = await fileSystem.pickDirectory();
  await writeFile(BACKUP);

  await writeFile({ ...BACKUP, text: 'newer' });

  expect(await new File(directory, 'backup.json').text()).toBe(BACKUP.text);
});

test('a failed write rejects and leaves no file', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('No space left on device');
  });
  const { writeFile } = await fileSystem.pickDirectory();

  await expect(writeFile(BACKUP)).rejects.toThrow('No space left');

  expect(directory.list()).toEqual([]);
});

test('a canceled directory picker resolves with null', async () => {
  rejectDirectoryPick(
    Platform.select({ ios: 'ERR_FILE_PICKING_CANCELLED', android: 'ERR_PICKER_CANCELLED' }),
  );

  expect(await fileSystem.pickDirectory()).toBeNull();
});

test('any other directory picker error rejects', async () => {
  rejectDirectoryPick('ERR_PICKING_IN_PROGRESS');

  await expect(fileSystem.pickDirectory()).rejects.toThrow('ERR_PICKING_IN_PROGRESS');
});

test('a picked file has its name, size and text', async () => {
  const file = directory.createFile('backup.json', 'application/json');
  file.write('{}');
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: false, result: file });

  const { name, sizeBytes, readText } = await fileSystem.pickFile();

  expect([name, sizeBytes, await readText()]).toEqual(['backup.json', 2, '{}']);
});

test('a canceled file picker resolves with null', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: true, result: null });

  expect(await fileSystem.pickFile()).toBeNull();
});
