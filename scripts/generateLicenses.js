// Writes assets/licenses.json for the Licences screen. Run `npm run bundle`
// first: its source maps list the packages that ship.
const {readdirSync, readFileSync, writeFileSync} = require('node:fs');
const path = require('node:path');
const {dependencies} = require('../package.json');

const ROOT_DIRECTORY = path.join(__dirname, '..');

/**
 * @param {string} platform
 * @returns {string[]}
 */
const listBundledDirectories = platform => {
  const mapPath = path.join(
    ROOT_DIRECTORY,
    'build',
    platform,
    'index.bundle.map',
  );
  const {sources} = JSON.parse(readFileSync(mapPath, 'utf8'));
  return sources.flatMap(
    source => source.match(/^.*node_modules\/(@[^/]+\/)?[^/]+/)?.[0] ?? [],
  );
};

/**
 * @param {string} directory
 * @returns {{name: string, license: string, paragraphs: string[]}}
 */
const readNotice = directory => {
  const {name, license = '', homepage = ''} = require(
    path.join(directory, 'package.json'),
  );
  const texts = readdirSync(directory)
    .filter(fileName => /^licen[cs]e/i.test(fileName))
    .map(fileName => readFileSync(path.join(directory, fileName), 'utf8'));
  const paragraphs = (
    texts.length > 0 ? texts : [`${license} licence. ${homepage}`]
  )
    .flatMap(text => text.split(/\n\s*\n/))
    .map(paragraph =>
      paragraph
        .replace(/[-=]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean);
  return {name, license, paragraphs};
};

const directories = [
  ...['ios', 'android'].flatMap(listBundledDirectories),
  ...Object.keys(dependencies).map(name =>
    path.join(ROOT_DIRECTORY, 'node_modules', name),
  ),
];
const noticesByName = new Map(
  [...new Set(directories)]
    .map(readNotice)
    .map(notice => [notice.name, notice]),
);
const notices = [...noticesByName.keys()]
  .sort()
  .map(name => noticesByName.get(name));

// Most packages repeat the same paragraphs, so each is stored once.
const paragraphs = [...new Set(notices.flatMap(notice => notice.paragraphs))];
const packages = notices.map(notice => ({
  name: notice.name,
  license: notice.license,
  paragraphIndexes: notice.paragraphs.map(paragraph =>
    paragraphs.indexOf(paragraph),
  ),
}));

writeFileSync(
  path.join(ROOT_DIRECTORY, 'assets', 'licenses.json'),
  JSON.stringify({packages, paragraphs}),
);
console.log(`Wrote the notices of ${packages.length} packages`);
