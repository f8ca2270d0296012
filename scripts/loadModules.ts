import { readdirSync } from 'node:fs';
import path from 'node:path';

/**
 * Loads the default export of each `<name>.ts` of `directory`, one at a time: those in `requestedNames`, or
 * all when it is empty. Exits with status 2 on an unknown name.
 */
export function* loadModules<Export>(
  directory: string,
  requestedNames: string[],
): Generator<[string, Export]> {
  const names = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => path.basename(fileName, '.ts'));
  const unknownName = requestedNames.find((name) => !names.includes(name));
  if (unknownName !== undefined) {
    console.error(`argument must be one of ${names.join(', ')}; received "${unknownName}"`);
    process.exit(2);
  }
  for (const name of requestedNames.length > 0 ? requestedNames : names) {
    yield [name, (require(path.join(directory, name)) as { default: Export }).default];
  }
}
