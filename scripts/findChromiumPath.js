const {existsSync} = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/**
 * Returns CHROMIUM_PATH if it is set, else the first Chromium on PATH.
 *
 * @returns {string}
 */
const findChromiumPath = () => {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  if (CHROMIUM_PATH) {
    if (!existsSync(CHROMIUM_PATH)) {
      throw new Error(`CHROMIUM_PATH ${CHROMIUM_PATH} does not exist`);
    }
    return CHROMIUM_PATH;
  }

  const directories = PATH.split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  ).find(existsSync);
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
};

module.exports = {findChromiumPath};
