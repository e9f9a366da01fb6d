/**
 * Which route files are downloaded together. A route goes in the first group that fits, and the entry is
 * the page's only script. Anything else behind an `import()` gets a chunk of its own.
 */
const ROUTE_GROUPS = {
  entry: /(^|\/)_layout\.|^index\.|\(tabs\)\/jobs\.|^\(signed-in\)\/jobs\/|\/welcome\./,
  screens: /^\(signed-in\)\//,
  public: /./,
};

const { basename, extname, relative, sep } = require('node:path');

const importsOf = (module, { isAsync }) =>
  [...module.dependencies.values()]
    .filter(({ absolutePath, data }) => absolutePath && Boolean(data.data.asyncType) === isAsync)
    .map(({ absolutePath }) => absolutePath);

function reachedFrom(roots, modules) {
  const reached = new Set(roots);
  for (const path of reached) {
    for (const next of importsOf(modules.get(path), { isAsync: false })) reached.add(next);
  }
  return reached;
}

function groupOf(path, routesDir) {
  if (!path.startsWith(routesDir + sep)) return path;
  const route = relative(routesDir, path).replaceAll(sep, '/');
  return Object.keys(ROUTE_GROUPS).find((group) => ROUTE_GROUPS[group].test(route));
}

/**
 * Splits Metro's modules into chunks, the entry first. Each of the others holds all that it needs beyond
 * the entry, so they load in any order, and code that only later screens share never delays the first.
 */
function planChunks(entryPoint, modules, routesDir) {
  const groups = new Map([['entry', new Set([entryPoint])]]);
  for (const module of modules.values()) {
    for (const root of importsOf(module, { isAsync: true })) {
      const group = groupOf(root, routesDir);
      groups.set(group, (groups.get(group) ?? new Set()).add(root));
    }
  }
  const inEntry = reachedFrom(groups.get('entry'), modules);
  return [...groups]
    .map(([group, roots]) => ({
      name: basename(group, extname(group)),
      roots: [...roots],
      paths: [...reachedFrom(roots, modules)].filter((path) => group === 'entry' || !inEntry.has(path)),
    }))
    .filter(({ paths }) => paths.length > 0);
}

module.exports = { planChunks };
