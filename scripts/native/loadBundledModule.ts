import { SourceMap } from 'node:module';
import { compileFunction } from 'node:vm';

import type { ExportedBundle } from './exportedBundle';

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

/** In a minified Metro bundle, each `__d(factory, id, dependencyIds)` call starts a line. */
function parseModules(bundle: ExportedBundle): Map<number, BundledModule> {
  const sourceMap = new SourceMap(bundle.sourceMap);
  const lines = bundle.code.split('\n');
  const modules = new Map<number, BundledModule>();

  for (const [lineIndex, line] of lines.entries()) {
    // This skips the few libraries whose licence comment spreads them over several lines.
    if (!/^__d\(.*,\d+,\[[\d,]*\]\);$/s.test(line)) continue;
    // The wrapper at both ends of the line has no mapping.
    const entry = sourceMap.findEntry(lineIndex, Math.floor(line.length / 2));
    const source = ('originalSource' in entry && entry.originalSource) || '';
    const defineModule = compileFunction(line, ['__d']);
    defineModule((factory: ModuleFactory, moduleId: number, dependencyIds: number[]) => {
      modules.set(moduleId, { source, factory, dependencyIds });
    });
  }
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
