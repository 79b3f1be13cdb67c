import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from '../commandLine';
import type { Job, JobResult } from './job';

/** Paths are relative to the repository, which is all that a compiler in a chroot can see. */
const BUILD_DIRECTORY = '.cache/watch';
const SWIFT_CORE_DIRECTORY = 'targets/watch/Core';
const KOTLIN_CORE_DIRECTORY = 'wear/src/main/kotlin/app/senbon/wear/core';
const RUNNER_DIRECTORY = 'test/watch/runners';

/** Where Debian's libgoogle-gson-java puts it. */
const GSON_JAR = process.env.GSON_JAR ?? '/usr/share/java/gson.jar';

function runProgram(program: string, programArguments: string[]): string {
  try {
    return execFileSync(program, programArguments, {
      cwd: REPOSITORY_DIRECTORY,
      encoding: 'utf8',
      stdio: 'pipe',
    });
  } catch (error) {
    const { code, stdout, stderr } = error as { code?: string; stdout?: string; stderr?: string };
    if (code === 'ENOENT') throw new Error(`${program} is not on PATH; see docs/watch.md.`);
    throw new Error(`${program} failed:\n${stdout}${stderr}`);
  }
}

/** `SWIFT_WRAPPER` names a program that runs its arguments where the Swift toolchain is. */
function runWithSwift(program: string, programArguments: string[]): string {
  const wrapper = process.env.SWIFT_WRAPPER;
  return wrapper
    ? runProgram(wrapper, [program, ...programArguments])
    : runProgram(program, programArguments);
}

function listSwiftFiles(directory: string): string[] {
  return fs
    .readdirSync(path.join(REPOSITORY_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.swift'))
    .map((file) => path.join(directory, file));
}

/** Writes `job` to an emptied directory, and returns the directory and the runner's arguments. */
function prepareJob(name: string, job: Job): { directory: string; runnerArguments: string[] } {
  const directory = path.join(BUILD_DIRECTORY, name);
  const absoluteDirectory = path.join(REPOSITORY_DIRECTORY, directory);
  fs.rmSync(absoluteDirectory, { recursive: true, force: true });
  fs.mkdirSync(absoluteDirectory, { recursive: true });
  fs.writeFileSync(path.join(absoluteDirectory, 'job.json'), JSON.stringify(job));
  return { directory, runnerArguments: [`${directory}/job.json`, `${directory}/storage`] };
}

export function runSwiftCore(job: Job): JobResult {
  const { directory, runnerArguments } = prepareJob('swift', job);
  const executable = `${directory}/runner`;
  const sources = [...listSwiftFiles(SWIFT_CORE_DIRECTORY), `${RUNNER_DIRECTORY}/main.swift`];
  runWithSwift('swiftc', ['-warnings-as-errors', ...sources, '-o', executable]);
  return JSON.parse(runWithSwift(executable, runnerArguments));
}

export function runKotlinCore(job: Job): JobResult {
  const { directory, runnerArguments } = prepareJob('kotlin', job);
  const jar = `${directory}/runner.jar`;
  const sources = [KOTLIN_CORE_DIRECTORY, `${RUNNER_DIRECTORY}/Main.kt`];
  runProgram('kotlinc', [...sources, '-Werror', '-cp', GSON_JAR, '-include-runtime', '-d', jar]);
  const classpath = [jar, GSON_JAR].join(path.delimiter);
  const mainClass = 'app.senbon.wear.core.MainKt';
  return JSON.parse(runProgram('java', ['-cp', classpath, mainClass, ...runnerArguments]));
}

/** Throws on a syntax error. Names and types are not checked, since that needs Apple's SDK. */
export function parseSwiftSources(): void {
  for (const directory of ['targets/watch', 'modules']) {
    runWithSwift('swiftc', ['-parse', ...listSwiftFiles(directory)]);
  }
}

/** Throws on a syntax or style error. Names and types are not checked: that needs the Android SDK. */
export function lintKotlinSources(): void {
  const directories = ['wear/src', 'modules/*/android/src', RUNNER_DIRECTORY];
  const patterns = [...directories.map((directory) => `${directory}/**/*.kt`), 'wear/*.kts'];
  runProgram('ktlint', ['--editorconfig=wear/.editorconfig', '--relative', ...patterns]);
}
