// Serves the browser preview on loopback.
const {createReadStream} = require('node:fs');
const path = require('node:path');
const Metro = require('metro');

const HOST = '127.0.0.1';
const PORT = Number(process.env.PORT ?? 8090);
const FONT_DIRECTORY = 'node_modules/@expo-google-fonts';

const STATIC_FILES = new Map([
  ['/', 'dev/index.html'],
  ['/favicon.svg', 'assets/app-icon.svg'],
  ['/sql.wasm', 'node_modules/sql.js/dist/sql-wasm-browser.wasm'],
  [
    '/dotlottie.wasm',
    'node_modules/@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm',
  ],
  ['/canvaskit.js', 'node_modules/canvaskit-wasm/bin/full/canvaskit.js'],
  ['/canvaskit.wasm', 'node_modules/canvaskit-wasm/bin/full/canvaskit.wasm'],
  [
    '/medium.ttf',
    `${FONT_DIRECTORY}/m-plus-rounded-1c/500Medium/MPLUSRounded1c_500Medium.ttf`,
  ],
  [
    '/bold.ttf',
    `${FONT_DIRECTORY}/m-plus-rounded-1c/700Bold/MPLUSRounded1c_700Bold.ttf`,
  ],
  [
    '/emoji.ttf',
    `${FONT_DIRECTORY}/noto-color-emoji/400Regular/NotoColorEmoji_400Regular.ttf`,
  ],
]);

const CONTENT_TYPES = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.svg': 'image/svg+xml',
  '.ttf': 'font/ttf',
  '.wasm': 'application/wasm',
};

/**
 * @param {import('node:http').IncomingMessage} request
 * @param {import('node:http').ServerResponse} response
 * @param {() => void} next
 * @returns {void}
 */
const serveStaticFile = (request, response, next) => {
  const filePath = STATIC_FILES.get(request.url.split('?')[0]);
  if (filePath === undefined) {
    next();
    return;
  }
  response.setHeader('Content-Type', CONTENT_TYPES[path.extname(filePath)]);
  createReadStream(path.join(__dirname, '..', filePath)).pipe(response);
};

/** @returns {Promise<void>} */
const startServer = async () => {
  const config = await Metro.loadConfig({
    config: path.join(__dirname, 'metro.config.js'),
    port: PORT,
  });
  await Metro.runServer(config, {
    host: HOST,
    waitForBundler: true,
    unstable_extraMiddleware: [serveStaticFile],
  });
  console.log(`Shimepen preview: http://${HOST}:${PORT}/`);
  console.log(`With sample data: http://${HOST}:${PORT}/?scenario=sample`);
};

startServer();
