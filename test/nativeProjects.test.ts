import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {name as componentName} from '../app.json';
import {version} from '../package.json';
import {darkColors, fontFamily, lightColors} from '../styles/tokens';

const resolvePath = (...segments) => path.join(__dirname, '..', ...segments);
const readText = filePath => readFileSync(resolvePath(filePath), 'utf8');
const listMatches = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

describe('Android', () => {
  const buildScript = readText('android/app/build.gradle');

  test('has the version in package.json', () => {
    expect(listMatches(buildScript, /versionName "(.+)"/g)).toEqual([version]);
  });

  test('starts the component named in app.json', () => {
    expect(
      readText('android/app/src/main/java/app/shimepen/MainActivity.kt'),
    ).toContain(`getMainComponentName(): String = "${componentName}"`);
  });

  // Gradle skips a missing source file without an error.
  test('copies font files that exist', () => {
    const [directory] = listMatches(
      buildScript,
      /fontPackageDirectory = .+"(.+)"/g,
    );
    const fontPaths = listMatches(buildScript, /\$fontPackageDirectory(.+)"/g);

    expect(
      fontPaths.map(fontPath =>
        existsSync(resolvePath('android', directory, fontPath)),
      ),
    ).toEqual([true, true]);
  });

  test('names the font files after the font tokens', () => {
    expect(listMatches(buildScript, /rename \{ "(.+)\.ttf"/g)).toEqual(
      Object.values(fontFamily),
    );
  });

  test.each([
    ['values', lightColors],
    ['values-night', darkColors],
  ])('has the token colours in %s', (directory, {background, primary}) => {
    const colors = readText(`android/app/src/main/res/${directory}/colors.xml`);

    expect(colors).toContain(`"background">${background}<`);
    expect(colors).toContain(`"primary">${primary}<`);
  });

  test('removes the INTERNET permission from a release', () => {
    expect(readText('android/app/src/release/AndroidManifest.xml')).toContain(
      '"android.permission.INTERNET" tools:node="remove"',
    );
  });
});

describe('iOS', () => {
  const project = readText('ios/Shimepen.xcodeproj/project.pbxproj');
  const referencedPaths = listMatches(
    project,
    /path = "?((?:Shimepen|\.\.)\/[^";]+)/g,
  ).map(filePath => resolvePath('ios', filePath));
  const fontPaths = referencedPaths.filter(filePath =>
    filePath.endsWith('.ttf'),
  );

  test('has the version in package.json in both configurations', () => {
    expect(listMatches(project, /MARKETING_VERSION = (.+);/g)).toEqual([
      version,
      version,
    ]);
  });

  test('starts the component named in app.json', () => {
    expect(readText('ios/Shimepen/SceneDelegate.swift')).toContain(
      `withModuleName: "${componentName}"`,
    );
  });

  test('references only files that exist', () => {
    expect(referencedPaths).not.toHaveLength(0);
    expect(referencedPaths.filter(existsSync)).toEqual(referencedPaths);
  });

  test('registers each bundled font in Info.plist', () => {
    expect(
      listMatches(readText('ios/Shimepen/Info.plist'), />(.+\.ttf)</g),
    ).toEqual(fontPaths.map(fontPath => path.basename(fontPath)));
  });

  test.each(Object.values(fontFamily))('bundles a font named %s', name => {
    // A TrueType name table stores its strings as UTF-16BE.
    const nameBytes = Buffer.from(name, 'utf16le').swap16();

    expect(
      fontPaths.filter(fontPath => readFileSync(fontPath).includes(nameBytes)),
    ).toHaveLength(1);
  });

  test('launches on the token background colours', () => {
    const {colors} = JSON.parse(
      readText(
        'ios/Shimepen/Images.xcassets/Background.colorset/Contents.json',
      ),
    );
    const hexColors = colors.map(({color}) => {
      const {red, green, blue} = color.components;
      return `#${red}${green}${blue}`.replaceAll('0x', '').toLowerCase();
    });

    expect(hexColors).toEqual([lightColors.background, darkColors.background]);
  });

  test('has an app icon without an alpha channel', () => {
    const PNG_COLOR_TYPE_OFFSET = 25;
    const PNG_COLOR_TYPE_RGB = 2;
    const png = readFileSync(
      resolvePath(
        'ios/Shimepen/Images.xcassets/AppIcon.appiconset/AppIcon.png',
      ),
    );

    expect(png[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
  });
});
