// Neither watch app is built in CI, so these tests stand in for the platforms' resource checks.
import fs from 'node:fs';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from '@/scripts/commandLine';

const WEAR_RESOURCE_DIRECTORY = 'wear/src/main/res';

const readText = (file) => fs.readFileSync(path.join(REPOSITORY_DIRECTORY, file), 'utf8');

function listFiles(directory, extension) {
  return fs
    .readdirSync(path.join(REPOSITORY_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith(extension))
    .map((file) => path.join(directory, file));
}

function findUniqueMatches(files, pattern) {
  const text = files.map(readText).join('\n');
  return [...new Set([...text.matchAll(pattern)].map((match) => match[1]))].sort();
}

const kotlinFiles = listFiles('wear/src', '.kt');

test.each(['values', 'values-ja'])('Wear OS %s has exactly the strings that are used', (name) => {
  const stringFile = `${WEAR_RESOURCE_DIRECTORY}/${name}/strings.xml`;

  expect(findUniqueMatches([stringFile], /<string name="(\w+)">/g)).toEqual(
    findUniqueMatches(kotlinFiles, /R\.string\.(\w+)/g),
  );
});

test('Wear OS has exactly the drawables that are used', () => {
  const drawableNames = listFiles(WEAR_RESOURCE_DIRECTORY, '')
    .filter((file) => path.dirname(file).includes('drawable'))
    .map((file) => path.parse(file).name);

  expect(drawableNames.sort()).toEqual(findUniqueMatches(kotlinFiles, /R\.drawable\.(\w+)/g));
});

test('every text of the watchOS views has a Japanese translation', () => {
  // Texts begin with a capital letter; symbol and image names do not.
  const texts = findUniqueMatches(listFiles('targets/watch/Views', '.swift'), /"([A-Z][^"]*)"/g);
  const { strings } = JSON.parse(readText('targets/watch/Localizable.xcstrings'));
  const translatedKeys = Object.keys(strings).filter((key) => strings[key].localizations?.ja);
  const removePlaceholder = (text) => text.replace(/(\\\(|%).*/, '');

  expect(translatedKeys.map(removePlaceholder).sort()).toEqual(texts.map(removePlaceholder).sort());
});

test('watchOS declares both background modes that haptics with the wrist down need', () => {
  const infoPlist = readText('targets/watch/Info.plist').replace(/\s/g, '');

  expect(infoPlist).toContain('<key>WKBackgroundModes</key><array><string>workout-processing<');
  expect(infoPlist).toContain('<key>UIBackgroundModes</key><array><string>audio<');
});
