// Checks the output of `expo export --source-maps` in dist/.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const EXPORT_DIRECTORY = 'dist';
const MAX_BYTECODE_BYTES = 6_000_000;
const ENTRY_MODULE = '/index.ts';
const NON_PRODUCTION_MODULE = /^\/(dev|test|e2e)\/|\.test\.tsx?$/;

const platformMetadataSchema = z.object({ bundle: z.string().endsWith('.hbc') });
const metadataSchema = z.object({
  fileMetadata: z.object({ ios: platformMetadataSchema, android: platformMetadataSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readExportedJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

function reportViolation(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function checkModules(platform: string, bundlePath: string): void {
  const { sources } = sourceMapSchema.parse(readExportedJson(`${bundlePath}.map`));
  // If Metro changed the form of these paths, the pattern below would match nothing and pass.
  if (!sources.includes(ENTRY_MODULE)) {
    reportViolation(`${platform}: the source map does not list ${ENTRY_MODULE}`);
  }
  for (const modulePath of sources.filter((source) => NON_PRODUCTION_MODULE.test(source))) {
    reportViolation(`${platform}: the bundle contains ${modulePath}`);
  }
}

function checkSize(platform: string, bundlePath: string): void {
  const { size } = statSync(path.join(EXPORT_DIRECTORY, bundlePath));
  console.log(`${platform}: ${size} bytes of Hermes bytecode`);
  if (size > MAX_BYTECODE_BYTES) {
    reportViolation(`${platform}: size ${size} exceeds MAX_BYTECODE_BYTES ${MAX_BYTECODE_BYTES}`);
  }
}

const { fileMetadata } = metadataSchema.parse(readExportedJson('metadata.json'));
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  checkModules(platform, bundle);
  checkSize(platform, bundle);
}
