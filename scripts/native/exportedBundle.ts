import { readFileSync } from 'node:fs';
import { SourceMap, type SourceMapPayload } from 'node:module';
import path from 'node:path';
import { runInNewContext } from 'node:vm';

type ModuleExports = Record<string, unknown>;
type RequireModule = (moduleId: number) => ModuleExports;
type ModuleFactory = (
  global: object,
  require: RequireModule,
  importDefault: (moduleId: number) => unknown,
  importAll: RequireModule,
  module: { exports: ModuleExports },
  exports: ModuleExports,
  dependencyIds: number[],
) => void;
type BundledModule = { source: string; factory: ModuleFactory; dependencyIds: number[] };

type ExportMetadata = {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
};

export type ExportedBundle = {
  code: string;
  /** Its `sources` are paths from the project root, with a leading slash. */
  sourceMap: SourceMapPayload;
  assetPaths: string[];
};

/** Reads what `expo export --no-bytecode --source-maps` wrote for `platform`. */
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

/** A minified Metro bundle defines one module on each line: `__d(factory, id, dependencyIds)`. */
function parseModules(bundle: ExportedBundle): Map<number, BundledModule> {
  const sourceMap = new SourceMap(bundle.sourceMap);
  const modules = new Map<number, BundledModule>();
  const definitions = bundle.code
    .split('\n')
    .map((line, lineIndex) => (line.startsWith('__d(') ? `lineIndex=${lineIndex};${line}` : line))
    // The polyfills come before the first module, and `__r(id)` starts the app.
    .join('\n')
    .replace(/^[^]*?(?=^lineIndex=)/m, '')
    .replace(/^__r\(\d+\);$/gm, '');
  const context = {
    lineIndex: 0,
    __d(factory: ModuleFactory, moduleId: number, dependencyIds: number[]): void {
      const entry = sourceMap.findEntry(context.lineIndex, Number.MAX_SAFE_INTEGER);
      const source = 'originalSource' in entry ? entry.originalSource : '';
      modules.set(moduleId, { source, factory, dependencyIds });
    },
  };
  runInNewContext(definitions, context);
  return modules;
}

/**
 * Evaluates the module built from `source`, and its imports, without starting the app.
 * `stubs` replaces the exports of modules that need native code, keyed by source path prefix.
 */
export function loadBundledModule(
  bundle: ExportedBundle,
  source: string,
  stubs: Record<string, ModuleExports>,
): ModuleExports {
  const modules = parseModules(bundle);
  const loadedModules = new Map<number, { exports: ModuleExports }>();

  function requireModule(moduleId: number): ModuleExports {
    const definition = modules.get(moduleId)!;
    const stub = Object.entries(stubs).find(([prefix]) => definition.source.startsWith(prefix));
    if (stub) return stub[1];
    const loadedModule = loadedModules.get(moduleId);
    if (loadedModule) return loadedModule.exports;

    const module = { exports: {} };
    loadedModules.set(moduleId, module);
    definition.factory(
      globalThis,
      requireModule,
      (dependencyId) => requireModule(dependencyId).default,
      requireModule,
      module,
      module.exports,
      definition.dependencyIds,
    );
    return module.exports;
  }

  const entry = [...modules].find(([, definition]) => definition.source === source);
  if (!entry) throw new Error(`The bundle has no module for ${source}.`);
  return requireModule(entry[0]);
}
