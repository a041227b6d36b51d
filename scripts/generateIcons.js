// Renders every icon and launch image from assets/app-icon.svg.
const {readFileSync} = require('node:fs');
const path = require('node:path');
const {chromium} = require('@playwright/test');
const {findChromiumPath} = require('./findChromiumPath');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Shimepen/Images.xcassets';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

// Android tints a monochrome icon and reads only its alpha channel, so this
// filter makes black transparent and leaves white opaque.
const SILHOUETTE_FILTER = `
  <svg width="0" height="0">
    <filter id="silhouette" color-interpolation-filters="sRGB">
      <feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  1 0 0 0 0" />
    </filter>
  </svg>`;

const styles = {
  circle: '#icon {clip-path: circle(48%)}',
  noBackground: '#icon rect {display: none}',
  // Android shows the central two thirds of an adaptive or splash icon.
  inset: '#icon {scale: calc(2 / 3)}',
  mascotOnly: `
    #icon svg > :not(g) {display: none}
    #icon {scale: 1.45; translate: -4% 0}`,
  silhouette: `
    #icon {filter: url(#silhouette); background: black}
    #icon :is(rect, circle, [fill='#ffc2cc']) {display: none}
    #icon [fill]:not([fill='none']) {fill: white}
    #icon [fill][fill='#ffffff'] {fill: black}
    #icon [stroke] {stroke: white}`,
};

/** @typedef {{outputPath: string, pixelSize: number, css: string[]}} Icon */

/** @type {Icon[]} */
const ICONS = [
  {outputPath: 'assets/app-icon.png', pixelSize: 192, css: []},
  {
    outputPath: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    pixelSize: 1024,
    css: [],
  },
  ...[2, 3].map(scale => ({
    outputPath: `${IOS_ASSETS}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
    pixelSize: 192 * scale,
    css: [styles.noBackground],
  })),
  {
    outputPath: `${ANDROID_RESOURCES}/drawable-xxxhdpi/splash_icon.png`,
    pixelSize: 288 * ANDROID_SCALES.xxxhdpi,
    css: [styles.noBackground, styles.inset],
  },
  ...Object.entries(ANDROID_SCALES).flatMap(([density, scale]) => [
    {
      outputPath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      pixelSize: 48 * scale,
      css: [styles.circle],
    },
    {
      outputPath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
      pixelSize: 108 * scale,
      css: [styles.noBackground, styles.inset],
    },
    {
      outputPath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_monochrome.png`,
      pixelSize: 108 * scale,
      css: [styles.silhouette, styles.inset],
    },
    {
      outputPath: `${ANDROID_RESOURCES}/drawable-${density}/ic_notification.png`,
      pixelSize: 24 * scale,
      css: [styles.silhouette, styles.mascotOnly],
    },
  ]),
];

/** @returns {Promise<void>} */
const generateIcons = async () => {
  const svg = readFileSync(
    path.join(ROOT_DIRECTORY, 'assets/app-icon.svg'),
    'utf8',
  );
  const browser = await chromium.launch({executablePath: findChromiumPath()});
  try {
    const page = await browser.newPage();
    for (const {outputPath, pixelSize, css} of ICONS) {
      await page.setViewportSize({width: pixelSize, height: pixelSize});
      await page.setContent(`
        <style>body {margin: 0} svg {display: block} ${css.join('\n')}</style>
        <div id="icon">${svg}</div>
        ${SILHOUETTE_FILTER}`);
      // Chromium omits the alpha channel of an opaque image, as the App Store
      // requires for the app icon.
      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, outputPath),
        omitBackground: true,
      });
      console.log(outputPath);
    }
  } finally {
    await browser.close();
  }
};

generateIcons();
