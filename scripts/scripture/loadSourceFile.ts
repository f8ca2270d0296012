import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

export interface SourceRepository {
  /** Relative to the reference data directory. */
  referenceDirectory: string;
  /** Pinned to a commit. */
  baseUrl: string;
}

export interface SourceFile {
  fileName: string;
  sha256: string;
}

export interface LoadOptions {
  referenceDataDirectory: string;
  isOffline: boolean;
  /** The longest wait for the response, and then for each part of its body. */
  idleTimeoutMs: number;
}

async function downloadFile(url: string, idleTimeoutMs: number): Promise<Buffer> {
  const controller = new AbortController();
  const abortDownload = () => controller.abort(new Error(`no data for ${idleTimeoutMs} ms`));
  let idleTimer = setTimeout(abortDownload, idleTimeoutMs);
  try {
    const response = await fetch(url, { signal: controller.signal });
    if (!response.ok || !response.body) throw new Error(`HTTP status ${response.status}`);
    const chunks: Uint8Array[] = [];
    for await (const chunk of response.body) {
      chunks.push(chunk);
      clearTimeout(idleTimer);
      idleTimer = setTimeout(abortDownload, idleTimeoutMs);
    }
    return Buffer.concat(chunks);
  } catch (error) {
    // fetch reports every network fault as "fetch failed" and puts the reason in `cause`.
    const { message, cause } = error as Error & { cause?: Error };
    throw new Error(`download of ${url} failed: ${cause?.message || message}`, { cause: error });
  } finally {
    clearTimeout(idleTimer);
  }
}

/** Reads the file from the reference data, else downloads it. Rejects unless its SHA-256 is the pinned one. */
export async function loadSourceFile(
  repository: SourceRepository,
  { fileName, sha256 }: SourceFile,
  { referenceDataDirectory, isOffline, idleTimeoutMs }: LoadOptions,
): Promise<string> {
  const localPath = path.join(referenceDataDirectory, repository.referenceDirectory, fileName);
  const url = `${repository.baseUrl}/${fileName}`;
  const isLocal = existsSync(localPath);
  if (!isLocal && isOffline)
    throw new Error(`${localPath} does not exist, and EXPO_OFFLINE forbids a download`);

  const content = isLocal ? await readFile(localPath) : await downloadFile(url, idleTimeoutMs);
  const actualSha256 = createHash('sha256').update(content).digest('hex');
  if (actualSha256 !== sha256) {
    throw new Error(`SHA-256 of ${isLocal ? localPath : url} must be ${sha256}, received ${actualSha256}`);
  }
  return content.toString('utf8');
}
