// Fails when a source map under the given export directory lists a development or test module.
const assert = require("node:assert/strict");
const { readdirSync, readFileSync } = require("node:fs");
const { join } = require("node:path");

const FORBIDDEN_SOURCE_PATTERN = /mobile\/(dev|__tests__|e2e)\/|tesseract/;

const exportDirectory = process.argv[2];
const sources = readdirSync(exportDirectory, { recursive: true })
  .filter((path) => path.endsWith(".map"))
  .flatMap((path) => JSON.parse(readFileSync(join(exportDirectory, path), "utf8")).sources);
const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));

assert.ok(
  sources.some((source) => source.endsWith("mobile/index.ts")),
  `No source map in ${exportDirectory} lists mobile/index.ts`,
);
assert.deepEqual(forbiddenSources, []);
console.log(`Checked ${sources.length} bundled sources`);
