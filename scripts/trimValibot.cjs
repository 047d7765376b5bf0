// A Babel plugin. Metro does not drop unused exports, and valibot is one file of some 300 checks,
// so a release bundle keeps only those that rules/ names as `v.something`.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const RULES = path.join(__dirname, '..', 'rules');

function namesInUse() {
  const names = readdirSync(RULES, { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .flatMap(
      (file) => readFileSync(path.join(RULES, file), 'utf8').match(/(?<=\bv\s*\.)\w+/g) ?? [],
    );
  return [...new Set(names)].sort();
}

// Each check names itself, so none is ever quite unreferenced.
const isUsedOnlyByItself = (binding) =>
  binding.referencePaths.every((use) => use.isDescendant(binding.path));

function dropUnreferenced(program) {
  program.scope.crawl();
  const unused = Object.values(program.scope.bindings).filter(
    (binding) => binding.constant && isUsedOnlyByItself(binding),
  );
  for (const binding of unused) binding.path.remove();
  if (unused.length > 0) dropUnreferenced(program);
}

const trimValibot = ({ types }) => ({
  visitor: {
    Program(program, { filename }) {
      if (!/node_modules[\\/]valibot[\\/]dist[\\/]index\.mjs$/.test(filename)) return;
      // A removed function's "no side effects" note would pass to the next one, which may have some.
      program.node.body.forEach(types.removeComments);
      const used = namesInUse();
      const list = program.node.body.find((node) => types.isExportNamedDeclaration(node));
      list.specifiers = list.specifiers.filter(({ exported }) => used.includes(exported.name));
      dropUnreferenced(program);
    },
  },
});

/** Changes whenever the trimmed file would. */
const cacheKey = () => [readFileSync(__filename, 'utf8'), ...namesInUse()].join();

module.exports = { cacheKey, namesInUse, trimValibot };
