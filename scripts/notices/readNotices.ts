import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from '../commandLine';
import { type ParsedLicense, parseLicenseFile } from './parseLicenseFile';

export type SourceNotice = ParsedLicense & { name: string; license: string };

type PackageManifest = { name: string; license?: string; author?: string | { name: string } };

/** Packages whose manifest has no `license` field, with the licence that their files state. */
const UNDECLARED_LICENSES: Record<string, string> = { 'react-native-confetti-cannon': 'MIT' };

const META_COPYRIGHT = 'Copyright (c) Meta Platforms, Inc. and affiliates.';
const GOOGLE_COPYRIGHT = 'Copyright Google LLC';

/** Holders of the packages that name none in a licence file or `author`, by package name prefix. */
const UNDECLARED_COPYRIGHTS = {
  '@mediapipe/': GOOGLE_COPYRIGHT,
  '@react-native/': META_COPYRIGHT,
  'metro-': META_COPYRIGHT,
};

function readLicenseFile(...pathSegments: string[]): ParsedLicense {
  return parseLicenseFile(
    readFileSync(path.resolve(REPOSITORY_DIRECTORY, ...pathSegments), 'utf8'),
  );
}

/** Throws when licenses/ has no text for the SPDX identifier `license`. */
function readStandardLicense(license: string): ParsedLicense {
  return readLicenseFile(__dirname, 'licenses', `${license}.txt`);
}

function getManifestCopyright({ name, author }: PackageManifest): string {
  const entry = Object.entries(UNDECLARED_COPYRIGHTS).find(([prefix]) => name.startsWith(prefix));
  if (entry) return entry[1];
  const authorName = typeof author === 'object' ? author.name : author?.replace(/\s*[<(].*/, '');
  return authorName ? `Copyright ${authorName}` : '';
}

/** A package without a licence file gets the standard text of the licence that it declares. */
export function readPackageNotice(packageDirectory: string): SourceNotice {
  const manifestPath = path.join(packageDirectory, 'package.json');
  const manifest = JSON.parse(readFileSync(manifestPath, 'utf8')) as PackageManifest;
  const { name, license = UNDECLARED_LICENSES[name] } = manifest;
  if (!license) throw new Error(`${manifestPath} has no license field.`);

  const fileName = readdirSync(packageDirectory).find((file) => /^licen[cs]e(\.|$)/i.test(file));
  const { copyright, text } = fileName
    ? readLicenseFile(packageDirectory, fileName)
    : readStandardLicense(license);
  return { name, license, copyright: copyright || getManifestCopyright(manifest), text };
}

function createStandardNotice(name: string, license: string, copyright: string): SourceNotice {
  return { ...readStandardLicense(license), name, license, copyright };
}

/** Work that ships inside a package or a native dependency, under its own notice. */
export function readEmbeddedNotices(): SourceNotice[] {
  return [
    createStandardNotice('BlazePose model', 'Apache-2.0', GOOGLE_COPYRIGHT),
    createStandardNotice(
      'TensorFlow Lite and LiteRT',
      'Apache-2.0',
      'Copyright The TensorFlow Authors',
    ),
    {
      name: 'Inter typeface',
      license: 'OFL-1.1',
      ...readLicenseFile('node_modules/@expo-google-fonts/inter/LICENSE_FONT'),
    },
    createStandardNotice('Feather icons', 'MIT', 'Copyright (c) Cole Bemis'),
    createStandardNotice('Hermes', 'MIT', META_COPYRIGHT),
  ];
}
