import path from 'node:path';

import sharp from 'sharp';

import type { ThemeName } from '../../src/core/settings/settings';
import type { CaptureJob } from './captureScenes';
import type { DeviceName } from './devices';
import { findScenes } from './scenes/allScenes';

export const README_IMAGE_DIRECTORY = path.join(__dirname, '../../docs/images');

const README_IMAGES: { fileName: string; sceneName: string; theme: ThemeName; deviceName: DeviceName }[] = [
  { fileName: 'day.png', sceneName: 'day-great-feast', theme: 'light', deviceName: 'phone' },
  { fileName: 'calendar.png', sceneName: 'calendar-grid', theme: 'light', deviceName: 'phone' },
  { fileName: 'readings.png', sceneName: 'readings-slavonic', theme: 'dark', deviceName: 'phone' },
  { fileName: 'lectern.png', sceneName: 'lectern-read-aloud', theme: 'church', deviceName: 'phone' },
  { fileName: 'tablet.png', sceneName: 'day-great-feast', theme: 'light', deviceName: 'tablet' },
];

export function listReadmeJobs(): CaptureJob[] {
  return README_IMAGES.flatMap(({ fileName, sceneName, theme, deviceName }) =>
    findScenes(sceneName).map((scene) => ({
      scene,
      appearance: { theme, language: 'ru', textScale: 100 },
      images: [{ deviceName, filePath: path.join(README_IMAGE_DIRECTORY, fileName) }],
    })),
  );
}

export function writeOptimisedPng(filePath: string, png: Buffer): Promise<unknown> {
  return sharp(png).png({ palette: true, dither: 0, effort: 10 }).toFile(filePath);
}
