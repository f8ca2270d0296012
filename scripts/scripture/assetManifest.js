// CommonJS, so that the Expo config can load it without a TypeScript loader.
const { createHash } = require('node:crypto');
const { existsSync, readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const sources = require('./sources.json');

const SCRIPTURE_ASSET_DIRECTORY = path.join(__dirname, '../../assets/scripture');
const MANIFEST_FILE_NAME = 'manifest.json';
const SOURCES_SHA256 = createHash('sha256').update(JSON.stringify(sources)).digest('hex');

/**
 * @param {Map<string, string>} fileTextsByName
 * @returns {string} The manifest of a build that wrote those files.
 */
function serializeManifest(fileTextsByName) {
  const byteCounts = [...fileTextsByName].map(([fileName, text]) => [fileName, Buffer.byteLength(text)]);
  return JSON.stringify(
    { sourcesSha256: SOURCES_SHA256, byteCounts: Object.fromEntries(byteCounts) },
    null,
    2,
  );
}

/**
 * @param {string} [assetDirectory]
 * @returns {string | null} Why the Scripture assets cannot be released, or null when they are complete and current.
 */
function findScriptureAssetError(assetDirectory = SCRIPTURE_ASSET_DIRECTORY) {
  const describeError = (cause) =>
    `Scripture assets in ${assetDirectory} ${cause}; run "npm run build:scripture"`;

  const manifestPath = path.join(assetDirectory, MANIFEST_FILE_NAME);
  if (!existsSync(manifestPath)) return describeError('are missing');

  const { sourcesSha256, byteCounts } = JSON.parse(readFileSync(manifestPath, 'utf8'));
  if (sourcesSha256 !== SOURCES_SHA256) return describeError('were built from another sources.json');

  const damagedFileName = Object.keys(byteCounts).find(
    (fileName) =>
      statSync(path.join(assetDirectory, fileName), { throwIfNoEntry: false })?.size !== byteCounts[fileName],
  );
  return damagedFileName ? describeError(`lack a complete ${damagedFileName}`) : null;
}

module.exports = {
  findScriptureAssetError,
  MANIFEST_FILE_NAME,
  SCRIPTURE_ASSET_DIRECTORY,
  serializeManifest,
};
