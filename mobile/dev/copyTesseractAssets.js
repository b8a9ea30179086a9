// tesseract.js loads these files from a CDN by default. Serving them from public/ keeps photos and tests offline.
const { cpSync } = require("node:fs");
const { basename } = require("node:path");

const ASSET_MODULES = [
  "tesseract.js/dist/worker.min.js",
  "tesseract.js-core/tesseract-core-simd-lstm.wasm.js",
  "@tesseract.js-data/fra/4.0.0_best_int/fra.traineddata.gz",
];

for (const assetModule of ASSET_MODULES) {
  cpSync(require.resolve(assetModule), `public/tesseract/${basename(assetModule)}`);
}
