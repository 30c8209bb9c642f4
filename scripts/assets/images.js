const { chromium } = require('@playwright/test');

// The geometry of components/ui/BrandMark.js: a ring around (24, 24).
const FOCUS_ARC = 'M28.66 6.61 A18 18 0 1 1 6 24';
const BREAK_ARC = 'M8.9 14.2 A18 18 0 0 1 18.44 6.88';
const STROKE_WIDTH = 6.5;
const MARK_CENTER = 24;
const MARK_DIAMETER = 2 * 18 + STROKE_WIDTH;

const ON_DARK = { focusColor: '#FF7F62', breakColor: '#5FD0A0' };
const ON_LIGHT = { focusColor: '#B93815', breakColor: '#10714A' };
const GRAYSCALE = { focusColor: '#FFFFFF', breakColor: '#9A9A9A' };
// Android reads only the alpha channel of monochrome and notification icons.
const ALPHA_MASK = { focusColor: '#FFFFFF', breakColor: '#FFFFFF' };

/**
 * markScale is the ring's diameter as a fraction of the image. Android launchers show the central
 * 72 of an adaptive icon's 108 units, so 0.43 there looks like 0.64 on iOS.
 */
const IMAGES = [
  { fileName: 'icon.png', size: 1024, markScale: 0.64, ...ON_DARK, background: '#17171A' },
  { fileName: 'icon-dark.png', size: 1024, markScale: 0.64, ...ON_DARK },
  { fileName: 'icon-tinted.png', size: 1024, markScale: 0.64, ...GRAYSCALE, background: '#000000' },
  { fileName: 'adaptive-icon.png', size: 432, markScale: 0.43, ...ON_DARK },
  { fileName: 'monochrome-icon.png', size: 432, markScale: 0.43, ...ALPHA_MASK },
  { fileName: 'notification-icon.png', size: 96, markScale: 0.88, ...ALPHA_MASK },
  { fileName: 'splash-light.png', size: 512, markScale: 0.96, ...ON_LIGHT },
  { fileName: 'splash-dark.png', size: 512, markScale: 0.96, ...ON_DARK },
];

function buildHtml({ size, markScale, focusColor, breakColor, background = 'transparent' }) {
  const viewBoxSize = MARK_DIAMETER / markScale;
  const viewBoxOrigin = MARK_CENTER - viewBoxSize / 2;
  return `
    <body style="margin: 0; background: ${background}">
      <svg width="${size}" height="${size}" style="display: block" fill="none"
        viewBox="${viewBoxOrigin} ${viewBoxOrigin} ${viewBoxSize} ${viewBoxSize}"
        stroke-width="${STROKE_WIDTH}" stroke-linecap="round">
        <path d="${FOCUS_ARC}" stroke="${focusColor}" />
        <path d="${BREAK_ARC}" stroke="${breakColor}" />
      </svg>
    </body>`;
}

async function renderImages(chromiumPath) {
  const browser = await chromium.launch({ executablePath: chromiumPath });
  try {
    const page = await browser.newPage();
    const files = [];
    for (const image of IMAGES) {
      await page.setViewportSize({ width: image.size, height: image.size });
      await page.setContent(buildHtml(image));
      const content = await page.screenshot({ omitBackground: true });
      files.push({ fileName: image.fileName, content });
    }
    return files;
  } finally {
    await browser.close();
  }
}

module.exports = { renderImages };
