import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { Command, InvalidArgumentError, Option } from 'commander';

import { runCommand } from '../../server/cli/runCommand';
import { LANGUAGES, THEME_NAMES } from '../../src/core/settings/settings';
import type { Language, ThemeName } from '../../src/core/settings/settings';
import { TEXT_SCALE } from '../../src/core/settings/textScale';
import { captureScenes, formatAppearance } from './captureScenes';
import type { CaptureJob } from './captureScenes';
import { DEVICE_NAMES } from './devices';
import type { DeviceName } from './devices';
import { loadPublicContent, loadSceneContent } from './loadSceneContent';
import { listReadmeJobs, README_IMAGE_DIRECTORY, writeOptimisedPng } from './readmeImages';
import { renderIndexHtml } from './renderIndexHtml';
import type { Scene } from './scene';
import { ALL_SCENES, findScenes } from './scenes/allScenes';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
const TEXT_SCALES = [TEXT_SCALE.min, TEXT_SCALE.max].map(String);

interface Options {
  scene?: Scene[];
  theme?: ThemeName[];
  language?: Language[];
  textScale?: string[];
  device?: DeviceName[];
  readme?: true;
}

function collectScenes(name: string, previousScenes: Scene[] = []): Scene[] {
  const scenes = findScenes(name);
  if (scenes.length === 0) {
    const sceneNames = ALL_SCENES.map((scene) => scene.name).join(', ');
    throw new InvalidArgumentError(`Expected a scene name or its first words. Scenes: ${sceneNames}.`);
  }
  return [...new Set([...previousScenes, ...scenes])];
}

function listJobs(options: Options): CaptureJob[] {
  const appearances = (options.textScale ?? TEXT_SCALES).flatMap((textScale) =>
    (options.language ?? LANGUAGES).flatMap((language) =>
      (options.theme ?? THEME_NAMES).map((theme) => ({ theme, language, textScale: Number(textScale) })),
    ),
  );
  return (options.scene ?? ALL_SCENES).flatMap((scene) =>
    appearances.map((appearance) => ({
      scene,
      appearance,
      images: (options.device ?? DEVICE_NAMES).map((deviceName) => ({
        deviceName,
        filePath: path.join(
          OUTPUT_DIRECTORY,
          `${scene.name}.${deviceName}-${formatAppearance(appearance)}.png`,
        ),
      })),
    })),
  );
}

async function captureGallery(options: Options): Promise<number> {
  const jobs = listJobs(options);
  const content = await loadSceneContent();
  const indexPath = path.join(OUTPUT_DIRECTORY, 'index.html');
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(indexPath, renderIndexHtml(jobs));
  const failedCount = await captureScenes(jobs, { content, deviceScaleFactor: 1, saveImage: writeFile });
  console.log(`Open ${indexPath}`);
  return failedCount;
}

async function captureReadmeImages(): Promise<number> {
  const content = await loadPublicContent();
  await mkdir(README_IMAGE_DIRECTORY, { recursive: true });
  return captureScenes(listReadmeJobs(), { content, deviceScaleFactor: 2, saveImage: writeOptimisedPng });
}

void runCommand(
  new Command('capture:screenshots')
    .description('Replaces build/screenshots with every combination of the selected values; all by default.')
    .option('--scene <names...>', 'scenes, such as day-pascha, or groups, such as day', collectScenes)
    .addOption(new Option('--theme <themes...>', 'colour themes').choices(THEME_NAMES))
    .addOption(new Option('--language <languages...>', 'interface languages').choices(LANGUAGES))
    .addOption(new Option('--text-scale <percents...>', 'text sizes').choices(TEXT_SCALES))
    .addOption(new Option('--device <devices...>', 'window sizes').choices(DEVICE_NAMES))
    .addOption(
      new Option('--readme', 'write docs/images instead, without official text').conflicts([
        'scene',
        'theme',
        'language',
        'textScale',
        'device',
      ]),
    )
    .action(async (options: Options) => {
      const failedCount = await (options.readme ? captureReadmeImages() : captureGallery(options));
      if (failedCount > 0) throw new Error(`${failedCount} capture jobs failed`);
    }),
);
