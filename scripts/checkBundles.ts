import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { findViolations } from './bundles/findViolations';

const OUTPUT_DIRECTORY = 'dist';

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string; assets: { path: string }[] }>;
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));
}

function getFileBytes(filePath: string): number {
  return statSync(path.join(OUTPUT_DIRECTORY, filePath)).size;
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

const { fileMetadata } = readJson<ExportMetadata>('metadata.json');

for (const platform of ['ios', 'android'] as const) {
  const { bundle, assets } = fileMetadata[platform];
  const bytecodeBytes = getFileBytes(bundle);
  const assetBytes = assets.reduce((total, asset) => total + getFileBytes(asset.path), 0);
  console.log(
    `${platform}: ${formatMegabytes(bytecodeBytes)} bytecode, ${formatMegabytes(assetBytes)} assets`,
  );

  const sourcePaths = readJson<{ sources: string[] }>(`${bundle}.map`).sources;
  for (const violation of findViolations({ bytecodeBytes, sourcePaths })) {
    console.error(`The ${platform} bundle ${violation}`);
    process.exitCode = 1;
  }
}
