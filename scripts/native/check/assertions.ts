import { isDeepStrictEqual } from 'node:util';

/** Prints one line. A failure sets the exit code and lets the other assertions run. */
export function assertTrue(description: string, isTrue: boolean, failureDetail = ''): void {
  console.log(isTrue ? `ok    ${description}` : `FAIL  ${description} ${failureDetail}`);
  if (!isTrue) process.exitCode = 1;
}

export function assertEqual(description: string, actual: unknown, expected: unknown): void {
  assertTrue(
    description,
    isDeepStrictEqual(actual, expected),
    `(expected ${JSON.stringify(expected)}, received ${JSON.stringify(actual)})`,
  );
}

export function assertIncludes(
  description: string,
  actual: string | readonly string[],
  expectedParts: readonly string[],
): void {
  const missingParts = expectedParts.filter((part) => !actual.includes(part));
  assertTrue(description, missingParts.length === 0, `(missing ${JSON.stringify(missingParts)})`);
}
