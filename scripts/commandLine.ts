import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '..');

/** npm runs scripts in the package root, and records the directory of the user in `INIT_CWD`. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

/** Runs `main`, and turns a failure into its message on stderr and exit code 1. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : String(error));
    process.exitCode = 1;
  });
}
