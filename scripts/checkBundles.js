// Exports the iOS and Android release bundles and fails if either contains development code.
// Arguments go to `expo export`: pass --no-bytecode on Linux Arm, which has no Hermes compiler.
const { execFileSync } = require('node:child_process');
const { mkdtempSync, readFileSync, rmSync, statSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const REPOSITORY_ROOT = path.join(__dirname, '..');
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test|__tests__|e2e)\//;
const ENTRY_MODULE = '/index.js';

function exportBundles(outputDirectory) {
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...['--output-dir', outputDirectory, '--source-maps'],
      ...process.argv.slice(2),
    ],
    {
      cwd: REPOSITORY_ROOT,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundle(outputDirectory, platform) {
  const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const { sources } = readJson(`${bundlePath}.map`);

  // A different path format would make the pattern below match nothing.
  if (!sources.includes(ENTRY_MODULE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_MODULE}.`);
  }
  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source));
  if (developmentModules.length > 0) {
    throw new Error(`The ${platform} bundle contains:\n${developmentModules.join('\n')}`);
  }

  const sizeMegabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  const format = bundlePath.endsWith('.hbc') ? 'Hermes bytecode' : 'JavaScript';
  console.log(`${platform}: ${sizeMegabytes} MB of ${format}, ${sources.length} modules`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'interlude-bundles-'));
try {
  exportBundles(outputDirectory);
  PLATFORMS.forEach((platform) => checkBundle(outputDirectory, platform));
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
