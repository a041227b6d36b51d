// Builds the release JavaScript for both phones, which catches imports and
// syntax that Jest and the browser accept but Metro or Hermes do not.
const {execFileSync} = require('node:child_process');
const {mkdirSync, rmSync, statSync} = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 5_000_000;
const HERMESC_PATHS = {
  darwin: 'hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

/**
 * @param {string} executablePath
 * @param {string[]} args
 * @returns {void}
 */
const runCommand = (executablePath, args) => {
  execFileSync(executablePath, args, {cwd: ROOT_DIRECTORY, stdio: 'inherit'});
};

/**
 * @param {string} platform
 * @param {string} bundlePath
 * @returns {void}
 */
const bundleJavaScript = (platform, bundlePath) => {
  runCommand(process.execPath, [
    require.resolve('react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=true',
    // Metro's cache ignores changes to babel.config.js.
    '--reset-cache',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
};

/**
 * @param {string} bundlePath
 * @param {string} bytecodePath
 * @returns {void}
 */
const compileBytecode = (bundlePath, bytecodePath) => {
  runCommand(require.resolve(HERMESC_PATHS[process.platform]), [
    '-emit-binary',
    '-O',
    '-w',
    '-max-diagnostic-width=80',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
};

/**
 * @param {number} byteCount
 * @returns {string}
 */
const formatMegabytes = byteCount => `${(byteCount / 1_000_000).toFixed(2)} MB`;

for (const platform of PLATFORMS) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});

  bundleJavaScript(platform, bundlePath);
  compileBytecode(bundlePath, bytecodePath);

  const bundleBytes = statSync(bundlePath).size;
  const bytecodeBytes = statSync(bytecodePath).size;
  console.log(
    `${platform}: ${formatMegabytes(bundleBytes)} JavaScript, ${formatMegabytes(bytecodeBytes)} Hermes bytecode`,
  );
  if (bundleBytes > MAX_BUNDLE_BYTES) {
    console.error(
      `${platform}: bundle size ${bundleBytes} exceeds MAX_BUNDLE_BYTES ${MAX_BUNDLE_BYTES}`,
    );
    process.exitCode = 1;
  }
}
