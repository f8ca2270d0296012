import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import os from 'node:os';
import path from 'node:path';

import { BOOKS } from '../../../src/core/scripture/books';
import { writeAssetIndex } from '../assetIndex';
import { findScriptureAssetError } from '../assetManifest';
import { buildScripture } from '../buildScripture';
import type { LoadOptions } from '../loadSourceFile';
import pinnedSources from '../sources.json';

const SOURCE_TEXTS: Record<string, string> = {
  'words.txt': 'свѣ́тъ\tсвет\t1\n',
  'Gen.text': '#1\n1| свѣ́тъ\n#2\n1| два̀\n#3\n1| трѝ\n#4\n1| четы́ри\n',
  'genesis.dat': '#1:1#свет\n#2:1#два\n#3:1#три\n#4:1#четыре\n',
};

const sendFile = jest.fn<void, [fileName: string, response: ServerResponse]>();
const server = createServer((request, response) => sendFile(path.basename(request.url ?? ''), response));
let baseUrl: string;
let rootDirectory: string;
let outputDirectory: string;

function describeFile(fileName: string) {
  return {
    fileName,
    sha256: createHash('sha256')
      .update(SOURCE_TEXTS[fileName] ?? '')
      .digest('hex'),
  };
}

function runBuild(options: Partial<LoadOptions> = {}): Promise<void> {
  const repository = { referenceDirectory: 'reference', baseUrl };
  const sources = {
    repositories: { slavonic: repository, russian: repository, dictionary: repository },
    dictionary: describeFile('words.txt'),
    books: [
      {
        code: 'GEN',
        chapters: '1,3-4',
        slavonic: describeFile('Gen.text'),
        russian: describeFile('genesis.dat'),
      },
    ],
  };
  const defaultOptions = { referenceDataDirectory: rootDirectory, isOffline: false, idleTimeoutMs: 30_000 };
  return buildScripture(sources, outputDirectory, { ...defaultOptions, ...options });
}

function replaceResponse(faultyFileName: string, sendResponse: (response: ServerResponse) => void): void {
  sendFile.mockImplementation((fileName, response) =>
    fileName === faultyFileName ? sendResponse(response) : response.end(SOURCE_TEXTS[fileName]),
  );
}

function writeReferenceFiles(textsByFileName: Record<string, string>): void {
  mkdirSync(path.join(rootDirectory, 'reference'));
  for (const [fileName, text] of Object.entries(textsByFileName)) {
    writeFileSync(path.join(rootDirectory, 'reference', fileName), text);
  }
}

function readOutputFile(fileName: string): string {
  return readFileSync(path.join(outputDirectory, fileName), 'utf8');
}

beforeEach(async () => {
  sendFile.mockReset().mockImplementation((fileName, response) => response.end(SOURCE_TEXTS[fileName]));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  rootDirectory = mkdtempSync(path.join(os.tmpdir(), 'scripture-'));
  outputDirectory = path.join(rootDirectory, 'scripture');
});

afterEach(() => {
  server.close().closeAllConnections();
  rmSync(rootDirectory, { recursive: true });
});

describe('buildScripture', () => {
  it('downloads the sources and writes three texts for each book', async () => {
    await runBuild();
    expect(readdirSync(outputDirectory).sort()).toEqual([
      'civil_gen.txt',
      'manifest.json',
      'russian_gen.txt',
      'slavonic_gen.txt',
    ]);
  });

  it('writes only the listed chapters', async () => {
    await runBuild();
    expect(readOutputFile('russian_gen.txt')).toBe('#1\n1 свет\n#3\n1 три\n#4\n1 четыре\n');
  });

  it('makes no request when the reference data has the sources', async () => {
    writeReferenceFiles(SOURCE_TEXTS);
    await runBuild();
    expect(sendFile).not.toHaveBeenCalled();
  });

  it('rejects a reference file with a wrong checksum', async () => {
    writeReferenceFiles({ 'Gen.text': 'edited' });
    await expect(runBuild()).rejects.toThrow(/SHA-256 of .*reference.Gen\.text must be/);
  });

  it('makes no request when offline', async () => {
    await expect(runBuild({ isOffline: true })).rejects.toThrow('EXPO_OFFLINE forbids a download');
    expect(sendFile).not.toHaveBeenCalled();
  });

  it.each<[string, (response: ServerResponse) => void, RegExp]>([
    ['a wrong checksum', (response) => response.end('edited'), /SHA-256 of .*genesis\.dat must be/],
    ['an error status', (response) => response.writeHead(404).end(), /genesis\.dat failed: HTTP status 404/],
    [
      'a partial download',
      (response) => response.writeHead(200, { 'content-length': 100 }).write('#1', () => response.destroy()),
      /genesis\.dat failed/,
    ],
  ])('writes nothing after %s', async (_, sendResponse, expectedMessage) => {
    replaceResponse('genesis.dat', sendResponse);
    await expect(runBuild()).rejects.toThrow(expectedMessage);
    expect(readdirSync(rootDirectory)).toEqual([]);
  });

  it('times out when a body stalls', async () => {
    replaceResponse('words.txt', (response) => response.write('partial'));
    await expect(runBuild({ idleTimeoutMs: 100 })).rejects.toThrow('no data for 100 ms');
  });

  it('names the cause when the server is unreachable', async () => {
    await once(server.close(), 'close');
    await expect(runBuild()).rejects.toThrow('ECONNREFUSED');
  });

  it('keeps the previous assets when a rebuild fails', async () => {
    await runBuild();
    replaceResponse('genesis.dat', (response) => response.end('edited'));
    await expect(runBuild()).rejects.toThrow('SHA-256');
    expect(findScriptureAssetError(outputDirectory)).toBeNull();
  });
});

describe('findScriptureAssetError', () => {
  it('reports assets that were never built', () => {
    expect(findScriptureAssetError(outputDirectory)).toContain('are missing; run "npm run build:scripture"');
  });

  it.each([
    ['a truncated file', 'civil_gen.txt', '#1\n', 'lack a complete civil_gen.txt'],
    ['a build from other sources', 'manifest.json', '{"sourcesSha256":"0"}', 'another sources.json'],
  ])('reports %s', async (_, fileName, text, expectedCause) => {
    await runBuild();
    writeFileSync(path.join(outputDirectory, fileName), text);
    expect(findScriptureAssetError(outputDirectory)).toContain(expectedCause);
  });
});

describe('writeAssetIndex', () => {
  function generateIndex(): string {
    const indexPath = path.join(rootDirectory, 'generated/index.ts');
    writeAssetIndex(outputDirectory, indexPath);
    return readFileSync(indexPath, 'utf8');
  }

  it('requires each asset by its relative path', async () => {
    await runBuild();
    expect(generateIndex()).toContain(`'civil_gen.txt': require('../scripture/civil_gen.txt'),`);
  });

  it('writes an empty index when there are no assets', () => {
    expect(generateIndex()).toContain('SCRIPTURE_ASSETS: Record<string, number> = {\n};');
  });
});

it('pins a source for every book of the lectionary', () => {
  expect(pinnedSources.books.map(({ code }) => code)).toEqual(BOOKS.map(({ code }) => code));
});
