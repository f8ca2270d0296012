import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { env } from 'node:process';

const { REFERENCE_DATA_DIR }: Partial<Record<string, string>> = env;

/** Holds the third-party sources of docs/data-sources.md. It may be absent, and is never committed. */
export const REFERENCE_DATA_DIRECTORY = path.resolve(
  REFERENCE_DATA_DIR ?? path.join(__dirname, '../../shared/data'),
);

export function getReferencePath(relativePath: string): string {
  return path.join(REFERENCE_DATA_DIRECTORY, relativePath);
}

export function hasReferenceData(): boolean {
  return existsSync(getReferencePath('calendar-ru'));
}

export function readReferenceText(relativePath: string): string {
  return readFileSync(getReferencePath(relativePath), 'utf8');
}

export function readReferenceJson<Content>(relativePath: string): Content {
  return JSON.parse(readReferenceText(relativePath)) as Content;
}
