import { Directory, File } from 'expo-file-system';

import { runBestEffort } from './runBestEffort';

/** The codes of the iOS and the Android exception. */
const CANCELLATION_ERROR_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

// createFile throws for an existing name on iOS, and renames without reporting it on Android.
function findUnusedFileName(directory, fileName) {
  const existingNames = new Set(directory.list().map((entry) => entry.name));
  let candidate = fileName;
  for (let suffix = 1; existingNames.has(candidate); suffix += 1) {
    candidate = fileName.replace(/(\.[^.]+)?$/, ` (${suffix})$1`);
  }
  return candidate;
}

async function writeNewFile(directory, { fileName, mimeType, text }) {
  const savedFileName = findUnusedFileName(directory, fileName);
  const file = directory.createFile(savedFileName, mimeType);
  try {
    file.write(text);
  } catch (error) {
    // A truncated file would look like a valid backup.
    await runBestEffort('File.delete', () => file.delete());
    throw error;
  }
  return savedFileName;
}

async function pickDirectory() {
  try {
    const directory = await Directory.pickDirectoryAsync();
    return { writeFile: (request) => writeNewFile(directory, request) };
  } catch (error) {
    if (CANCELLATION_ERROR_CODES.includes(error.code)) return null;
    throw error;
  }
}

/** On Android, name is the last segment of a content URI and can be an opaque id. */
async function pickFile() {
  // Document providers report inconsistent MIME types for JSON, so the caller checks the content.
  const { canceled, result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
  if (canceled) return null;
  return { name: file.name, sizeBytes: file.size ?? 0, readText: () => file.text() };
}

export function createFileSystem() {
  return { pickDirectory, pickFile };
}
