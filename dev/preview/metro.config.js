const { cpSync } = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const projectRoot = path.dirname(require.resolve('./package.json'));

// tesseract.js loads these by URL, from a CDN unless the page serves them. Git ignores dist/.
const TESSERACT_FILES = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];

for (const file of TESSERACT_FILES) {
  cpSync(require.resolve(file), path.join(projectRoot, 'public/dist', path.basename(file)));
}

const config = getDefaultConfig(projectRoot);
config.watchFolders = [path.resolve(projectRoot, '../..')];
// An export inlines this variable, and Metro's cache key does not include it.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? config.cacheVersion;

module.exports = config;
