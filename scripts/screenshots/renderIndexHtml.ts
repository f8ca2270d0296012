import path from 'node:path';

import { formatAppearance } from './captureScenes';
import type { CaptureJob } from './captureScenes';

const STYLE = `
  body { margin: 24px; background: #d8d9de; font: 14px system-ui, sans-serif; }
  nav { columns: 200px; } nav a { display: block; }
  section { display: flex; gap: 12px; overflow-x: auto; }
  figure { margin: 0; } img { height: 520px; min-width: 240px; }`;

function renderFigures({ appearance, images }: CaptureJob): string[] {
  return images.map(({ deviceName, filePath }) => {
    const fileName = path.basename(filePath);
    const caption = `<figcaption>${deviceName} ${formatAppearance(appearance)}</figcaption>`;
    return `<figure>${caption}<a href="${fileName}"><img src="${fileName}" alt="${fileName}" loading="lazy"></a></figure>`;
  });
}

/** A page with one row of images for each scene. It belongs in the directory of the images. */
export function renderIndexHtml(jobs: CaptureJob[]): string {
  const sceneNames = [...new Set(jobs.map(({ scene }) => scene.name))];
  const links = sceneNames.map((name) => `<a href="#${name}">${name}</a>`);
  const rows = sceneNames.map((name) => {
    const figures = jobs.filter(({ scene }) => scene.name === name).flatMap(renderFigures);
    return `<h2 id="${name}">${name}</h2><section>${figures.join('\n')}</section>`;
  });
  return `<!doctype html><meta charset="utf-8"><title>Canonarch screenshots</title><style>${STYLE}</style>
<nav>${links.join('\n')}</nav>
${rows.join('\n')}`;
}
