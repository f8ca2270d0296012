import { readReferenceReply } from '../../dev/officialApi/referenceDays';
import { buildOfficialDay } from '../../server/parser/buildOfficialDay';
import type { DayEntry } from '../../src/core/day/dayEntry';
import { hasReferenceData } from '../referenceData';
import { SCRIPTURE_ASSET_DIRECTORY } from '../scripture/assetManifest';
import { ensureScriptureAssets } from '../scripture/buildScripture';
import { createFixtureContent, createSceneDays } from './sceneContent';
import type { SceneContent } from './sceneContent';

async function replaceWithOfficialDay(day: DayEntry): Promise<DayEntry> {
  const { date, version } = day;
  const reply = day.edition === 'ru' ? await readReferenceReply(date) : null;
  if (!reply) return day;
  return {
    ...buildOfficialDay({ date, content: reply.content, calendarText: reply.calendar_text ?? null }),
    version,
  };
}

/** Generated instructions and the real Scripture: content that may be redistributed. */
export async function loadPublicContent(): Promise<Required<SceneContent>> {
  await ensureScriptureAssets();
  return { days: createSceneDays(), scriptureDirectory: SCRIPTURE_ASSET_DIRECTORY };
}

/** Official days and the real Scripture with the reference data; generated days and fixtures without it. */
export async function loadSceneContent(): Promise<SceneContent> {
  if (!hasReferenceData()) return createFixtureContent();
  const { days, scriptureDirectory } = await loadPublicContent();
  return { days: await Promise.all(days.map(replaceWithOfficialDay)), scriptureDirectory };
}
