// Writes the icons, splash images and chimes in assets/. Needs Chromium on PATH or CHROMIUM_PATH.
const { execFileSync } = require('node:child_process');
const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { renderChimes } = require('./assets/chimes');
const { renderImages } = require('./assets/images');

const ASSET_DIRECTORY = path.join(__dirname, '..', 'assets');

function findChromiumPath() {
  return process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim();
}

function writeAssets(directoryName, files) {
  const outputDirectory = path.join(ASSET_DIRECTORY, directoryName);
  mkdirSync(outputDirectory, { recursive: true });
  for (const { fileName, content } of files) {
    writeFileSync(path.join(outputDirectory, fileName), content);
    console.log(`assets/${directoryName}/${fileName}: ${content.length} bytes`);
  }
}

async function generateAssets() {
  writeAssets('sounds', renderChimes());
  writeAssets('images', await renderImages(findChromiumPath()));
}

generateAssets();
