/** Writes the list behind the notices screen. Run it after a change to the app's dependencies. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '@/package.json';

import { REPOSITORY_DIRECTORY, runCommand } from '../commandLine';
import { readEmbeddedNotices, readPackageNotice, type SourceNotice } from './readNotices';
import { exportBundles, readExportedBundle } from '../native/exportedBundle';
import { withTemporaryDirectory } from '../withTemporaryDirectory';

const OUTPUT_PATH = 'app/notices/notices.json';
/** Matches up to the innermost package of a source path. */
const PACKAGE_DIRECTORY_PATTERN = /^.*\/node_modules\/(@[^/]+\/)?[^/]+/;

/** The bundles give the JavaScript that ships; direct dependencies add native code and assets. */
function listShippedPackageDirectories(exportDirectory: string): string[] {
  const bundledDirectories = ['ios', 'android']
    .flatMap((platform) => readExportedBundle(exportDirectory, platform).sourceMap.sources)
    .flatMap((source) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0] ?? []);
  const directDirectories = Object.keys(dependencies).map((name) => `/node_modules/${name}`);
  return [...new Set([...directDirectories, ...bundledDirectories])].map((directory) =>
    path.join(REPOSITORY_DIRECTORY, directory),
  );
}

function readPackageNotices(packageDirectories: string[]): SourceNotice[] {
  const noticesByName = new Map(
    packageDirectories.map(readPackageNotice).map((notice) => [notice.name, notice]),
  );
  return [...noticesByName.values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  );
}

function serializeNotices(sourceNotices: SourceNotice[]): string {
  const licenseTexts = [...new Set(sourceNotices.map(({ text }) => text))];
  const notices = sourceNotices.map(({ name, license, copyright, text }) => ({
    name,
    license,
    copyright,
    textIndex: licenseTexts.indexOf(text),
  }));
  return `${JSON.stringify({ notices, licenseTexts }, null, 2)}\n`;
}

runCommand(async () => {
  withTemporaryDirectory((exportDirectory) => {
    exportBundles(exportDirectory);
    const packageNotices = readPackageNotices(listShippedPackageDirectories(exportDirectory));
    const notices = [...readEmbeddedNotices(), ...packageNotices];
    writeFileSync(path.join(REPOSITORY_DIRECTORY, OUTPUT_PATH), serializeNotices(notices));
    console.log(`Wrote ${notices.length} notices to ${OUTPUT_PATH}.`);
  });
});
