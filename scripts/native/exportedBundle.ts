import { readFileSync } from 'node:fs';
import { type SourceMapPayload } from 'node:module';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from '../commandLine';
import { runExpoProgram } from './runExpoProgram';

type ExportMetadata = {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
};

export type ExportedBundle = {
  code: string;
  /** Its `sources` are paths from the project root, with a leading slash. */
  sourceMap: SourceMapPayload;
  assetPaths: string[];
};

/** Exports the iOS and Android release bundles. Without bytecode, Node can evaluate them. */
export function exportBundles(outputDirectory: string): void {
  runExpoProgram(
    'expo',
    ['export', '--no-bytecode', '--source-maps', '--output-dir', outputDirectory],
    REPOSITORY_DIRECTORY,
  );
}

/** Reads what `exportBundles` wrote for `platform`. */
export function readExportedBundle(outputDirectory: string, platform: string): ExportedBundle {
  const readText = (file: string): string => readFileSync(path.join(outputDirectory, file), 'utf8');
  const { fileMetadata } = JSON.parse(readText('metadata.json')) as ExportMetadata;
  const { bundle, assets } = fileMetadata[platform]!;
  return {
    code: readText(bundle),
    sourceMap: JSON.parse(readText(`${bundle}.map`)) as SourceMapPayload,
    assetPaths: assets.map((asset) => path.join(outputDirectory, asset.path)),
  };
}
