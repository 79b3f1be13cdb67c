/** Prints each named result, and sets a failing exit code if any is false. */
export function reportResults(heading: string, results: Record<string, boolean>): void {
  for (const [description, hasPassed] of Object.entries(results)) {
    console.log(`${hasPassed ? 'pass' : 'FAIL'}  ${heading}: ${description}`);
    if (!hasPassed) process.exitCode = 1;
  }
}
