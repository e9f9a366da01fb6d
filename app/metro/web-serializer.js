const { createHash } = require('node:crypto');
const { addParamsToDefineCall } = require('@expo/metro/metro-transform-plugins');
const { planChunks } = require('./plan-chunks');

const codeOf = (module) => module.output.find(({ type }) => type.startsWith('js/')).data.code;

/** A module's `__d` call, with the addresses that `import()` downloads its targets from. */
function define(module, idOf, addressOf) {
  const imports = [...module.dependencies.values()];
  const ids = imports.map(({ absolutePath }) => (absolutePath ? idOf(absolutePath) : null));
  const paths = imports
    .filter(({ data }) => data.data.asyncType)
    .map(({ absolutePath }) => [idOf(absolutePath), addressOf(absolutePath)]);
  const map = paths.length > 0 ? { ...ids, paths: Object.fromEntries(paths) } : ids;
  return addParamsToDefineCall(codeOf(module), idOf(module.path), map);
}

function writeChunks(routesDir, entryPoint, preModules, { dependencies: modules }, options) {
  const chunks = planChunks(entryPoint, modules, routesDir);
  const ids = new Map([...new Set(chunks.flatMap(({ paths }) => paths))].map((path, id) => [path, id]));
  const idOf = (path) => ids.get(path);
  // Run after the script and not by it: V8 would parse the whole file again for the first stack trace.
  const run = [...options.runBeforeMainModule.filter((path) => modules.has(path)), entryPoint]
    .map((path) => options.getRunModuleStatement(idOf(path), options.globalPrefix))
    .join('');

  function write(build) {
    const filenames = chunks.map(({ name }, at) => `_expo/static/js/web/${name}-${build}${at}.js`);
    const addressOf = (path) => {
      const at = chunks.findIndex(({ roots }) => roots.includes(path));
      return at > 0 ? `/${filenames[at]}` : undefined;
    };
    return chunks.map(({ name, paths }, at) => {
      const lines = paths.map((path) => define(modules.get(path), idOf, addressOf));
      if (at === 0) {
        lines.unshift(...preModules.map(codeOf));
        lines.push(`queueMicrotask(() => {${run}});`);
      }
      const metadata = { isAsync: at > 0, requires: [] };
      return {
        type: 'js',
        filename: filenames[at],
        originFilename: name,
        metadata,
        source: lines.join('\n'),
      };
    });
  }
  // Chunks name each other and share one numbering of modules, so they share one hash too.
  return write(
    createHash('md5')
      .update(JSON.stringify(write('')))
      .digest('hex'),
  );
}

/** Expo's serializer, but for the scripts of a web export: it would put all shared code in the first download. */
function withWebChunks(expoSerializer, routesDir) {
  return async (entryPoint, preModules, graph, options) => {
    if (graph.transformOptions.platform !== 'web' || !options.serializerOptions?.exporting) {
      return expoSerializer(entryPoint, preModules, graph, options);
    }
    const unsplit = { ...options, serializerOptions: { ...options.serializerOptions, splitChunks: false } };
    const { artifacts, assets } = await expoSerializer(entryPoint, preModules, graph, unsplit);
    const styles = artifacts.filter(({ type }) => type.startsWith('css'));
    return {
      assets,
      artifacts: [...writeChunks(routesDir, entryPoint, preModules, graph, options), ...styles],
    };
  };
}

module.exports = { withWebChunks };
