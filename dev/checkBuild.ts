/** Checks the output of `npm run build` against the size budgets and for development code. */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { BRANDS } from './sampleData/catalogue';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 5_500_000;
const MAX_ASSET_BYTES = 1_000_000;

/** Strings that occur only in the sample data and in the preview's services. */
const DEVELOPMENT_STRINGS = [BRANDS[0], 'data-launched'];

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

function reportCheck(description: string, hasPassed: boolean): void {
  console.log(`${hasPassed ? 'pass' : 'FAIL'}  ${description}`);
  if (!hasPassed) {
    process.exitCode = 1;
  }
}

function checkSize(name: string, filePaths: string[], maxBytes: number): void {
  const byteCount = filePaths
    .map((filePath) => statSync(path.join(OUTPUT_DIRECTORY, filePath)).size)
    .reduce((sum, size) => sum + size, 0);
  reportCheck(`${name}: ${byteCount} bytes, at most ${maxBytes}`, byteCount <= maxBytes);
}

const metadataText = readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8');
const { fileMetadata } = JSON.parse(metadataText) as ExportMetadata;

for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform];
  const bytecode = readFileSync(path.join(OUTPUT_DIRECTORY, bundle));
  const assetPaths = assets.map((asset) => asset.path);
  checkSize(`${platform} bundle`, [bundle], MAX_BUNDLE_BYTES);
  checkSize(`${platform} assets`, assetPaths, MAX_ASSET_BYTES);
  reportCheck(
    `${platform} bundle has no sample data or stand-in`,
    !DEVELOPMENT_STRINGS.some((text) => bytecode.includes(text)),
  );
}
