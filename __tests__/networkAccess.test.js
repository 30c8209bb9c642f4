import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const REPOSITORY_ROOT = path.join(__dirname, '..');
const NON_PRODUCT_ENTRY =
  /^(\.|(__tests__|android|coverage|dev|dist|e2e|ios|node_modules|playwright-report|plugins|scripts|test|test-results)$)|\.config\.js$/;

function listProductFiles() {
  return readdirSync(REPOSITORY_ROOT, { withFileTypes: true })
    .filter(({ name }) => !NON_PRODUCT_ENTRY.test(name))
    .flatMap((entry) => (entry.isDirectory() ? listFilesInDirectory(entry.name) : [entry.name]))
    .filter((filePath) => filePath.endsWith('.js'));
}

function listFilesInDirectory(directory) {
  return readdirSync(path.join(REPOSITORY_ROOT, directory), { recursive: true }).map((filePath) =>
    path.join(directory, filePath),
  );
}

function findFilesMatching(pattern) {
  return listProductFiles().filter((filePath) =>
    pattern.test(readFileSync(path.join(REPOSITORY_ROOT, filePath), 'utf8')),
  );
}

test('the scan covers the device adapters', () => {
  expect(findFilesMatching(/from 'expo-sharing'/)).toEqual([path.join('services', 'sharing.js')]);
});

test.each([
  ['a request API', /\bfetch\(|expo\/fetch|XMLHttpRequest|WebSocket|EventSource|sendBeacon/],
  ['a remote URL', /['"`](https?|wss?):\/\//],
  ['a push token request', /PushToken|subscribeToTopic/],
  ['a file transfer', /downloadFileAsync|(Download|Upload)Task|\.upload\(/],
])('no product file contains %s', (description, pattern) => {
  expect(findFilesMatching(pattern)).toEqual([]);
});
