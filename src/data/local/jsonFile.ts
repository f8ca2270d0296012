import { z } from 'zod';

import type { FileStore } from '../../core/dependencies/fileStore';
import { runWithFileLock } from './fileLock';

const SCHEMA_VERSION = 1;

const envelopeSchema = z.object({ schemaVersion: z.int().positive(), data: z.unknown().optional() });

/** The file was written by a later release, so it must be neither interpreted nor replaced. */
export class NewerSchemaError extends Error {}

export interface JsonFile<Data> {
  /** Resolves to null when no valid copy exists. Rejects when the file cannot be read or has a newer schema. */
  read: () => Promise<Data | null>;
  /** A queued read-modify-write. Rejects without writing whenever `read` would reject or `transform` throws. */
  update: (transform: (storedData: Data | null) => Data) => Promise<Data>;
}

interface JsonFileOptions<Data> {
  fileStore: FileStore;
  path: string;
  schema: z.ZodType<Data>;
  /** Whether the previous content remains as `.bak` after a completed write. */
  retainsBackup: boolean;
  /** Must move or delete the file at `corruptPath`. */
  removeCorruptFile: (corruptPath: string) => Promise<void>;
}

function parseEnvelope(text: string): z.infer<typeof envelopeSchema> | null {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** A JSON file whose previous or new content is readable after an interruption at any step of a write. */
export function createJsonFile<Data>(options: JsonFileOptions<Data>): JsonFile<Data> {
  const { fileStore, path, schema, retainsBackup, removeCorruptFile } = options;
  const temporaryPath = `${path}.tmp`;
  const backupPath = `${path}.bak`;

  async function readCopy(copyPath: string): Promise<Data | null> {
    const text = await fileStore.readText(copyPath);
    if (text === null) return null;

    const envelope = parseEnvelope(text);
    if (envelope && envelope.schemaVersion > SCHEMA_VERSION) {
      throw new NewerSchemaError(
        `schemaVersion of "${copyPath}" must be at most ${SCHEMA_VERSION}, received ${envelope.schemaVersion}`,
      );
    }
    const result = schema.safeParse(envelope?.data);
    if (result.success) return result.data;

    await removeCorruptFile(copyPath);
    return null;
  }

  async function readData(): Promise<Data | null> {
    return (await readCopy(path)) ?? readCopy(backupPath);
  }

  async function writeData(data: Data): Promise<void> {
    // Invalid data is rejected here; once written, it would make the whole file unreadable.
    const envelope = { schemaVersion: SCHEMA_VERSION, data: schema.parse(data) };
    await fileStore.writeText(temporaryPath, JSON.stringify(envelope));
    const isReplacement = await fileStore.hasFile(path);
    if (isReplacement) await fileStore.moveFile(path, backupPath);
    await fileStore.moveFile(temporaryPath, path);
    if (!retainsBackup) await fileStore.deleteFile(backupPath);
  }

  return {
    read: () => runWithFileLock(fileStore, path, readData),
    update: (transform) =>
      runWithFileLock(fileStore, path, async () => {
        const storedData = await readData();
        const data = transform(storedData);
        if (data !== storedData) await writeData(data);
        return data;
      }),
  };
}
