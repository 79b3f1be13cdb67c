import { licenseTexts, notices } from '@/app/notices/notices.json';
import { dependencies } from '@/package.json';
import { parseLicenseFile } from '@/scripts/notices/parseLicenseFile';

const noticeNames = notices.map(({ name }) => name);

test('every direct dependency has a notice (`npm run notices` updates the list)', () => {
  expect(Object.keys(dependencies).filter((name) => !noticeNames.includes(name))).toEqual([]);
});

test.each([
  ['BlazePose model', 'Apache License'],
  ['TensorFlow Lite and LiteRT', 'Apache License'],
  ['Inter typeface', 'SIL OPEN FONT LICENSE'],
  ['Feather icons', 'Permission is hereby granted'],
])('the notice of %s has its licence text', (name, expectedText) => {
  const { textIndex } = notices.find((notice) => notice.name === name);
  expect(licenseTexts[textIndex]).toContain(expectedText);
});

test('every notice has a copyright holder and a licence text', () => {
  expect(
    notices.filter(({ copyright, textIndex }) => !copyright || !licenseTexts[textIndex]),
  ).toEqual([]);
});

test('licence files that differ in holder, title and line breaks share one text', () => {
  const first = parseLicenseFile('MIT License\n\nCopyright (c) 2020 A\n\nUse it\nfreely.\n');
  const second = parseLicenseFile('Copyright 2021 B\r\n\r\nUse it freely.\r\n');

  expect(first).toEqual({ copyright: 'Copyright (c) 2020 A', text: 'Use it freely.' });
  expect(second).toEqual({ copyright: 'Copyright 2021 B', text: 'Use it freely.' });
});
