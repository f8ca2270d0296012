import { createDefaultSettings, settingsSchema } from '../../core/settings/settings';
import type { Settings } from '../../core/settings/settings';
import { createRecordRepository } from './recordRepository';
import type { RecordRepository } from './recordRepository';
import { createUserFile } from './userFile';
import type { StorageContext } from './userFile';

/** A setting that the file lacks takes its default, so adding one needs no new schema version. */
export function createSettingsRepository(
  storage: StorageContext,
  deviceLocale: string,
): RecordRepository<Settings> {
  const file = createUserFile(storage, 'settings.json', settingsSchema.partial());
  return createRecordRepository(file, createDefaultSettings(deviceLocale));
}
