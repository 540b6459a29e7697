// An Oxlint plugin that enforces the direction of imports in the app's source.
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

/** Top to bottom. A module imports only from its own directory and from the layers below. */
const LAYERS = [
  ['index.tsx'],
  ['src/app'],
  ['src/features/shell'],
  ['src/features/home'],
  ['src/features/jobs', 'src/features/stock', 'src/features/backup', 'src/features/spreadsheets'],
  ['src/features/reels', 'src/features/calculator'],
  ['src/features/reports'],
  ['src/features/movements', 'src/features/reservations'],
  ['src/features/ledger', 'src/features/templates'],
  ['src/features/catalog'],
  ['src/features/settings'],
  ['src/features/measure', 'src/features/premium'],
  ['src/components'],
  ['src/utils'],
  ['assets'],
];

const MEMBERS = LAYERS.flatMap((names, layerIndex) => names.map((name) => ({ name, layerIndex })));

function findMember(filePath) {
  return MEMBERS.find(({ name }) =>
    (filePath + path.sep).startsWith(path.join(ROOT_DIRECTORY, name, path.sep)),
  );
}

/** Returns null when `specifier` names a package. */
function resolveSpecifier(specifier, importerPath) {
  if (specifier.startsWith('.')) return path.resolve(path.dirname(importerPath), specifier);
  const aliasedPath = specifier.replace(/^@\//, 'src/').replace(/^@test\//, 'test/');
  return aliasedPath === specifier ? null : path.join(ROOT_DIRECTORY, aliasedPath);
}

function isAllowedImport(importerPath, importedPath) {
  const importer = findMember(importerPath);
  const imported = findMember(importedPath);
  if (!importer || !imported) return false;
  return importer === imported || importer.layerIndex < imported.layerIndex;
}

function createVisitor(context) {
  function checkImport({ source }) {
    const importedPath = source?.value && resolveSpecifier(source.value, context.filename);
    if (!importedPath || isAllowedImport(context.filename, importedPath)) return;
    context.report({
      node: source,
      message: `"${source.value}" is not below this file in LAYERS.`,
    });
  }

  return {
    ImportDeclaration: checkImport,
    ImportExpression: checkImport,
    ExportAllDeclaration: checkImport,
    ExportNamedDeclaration: checkImport,
  };
}

export default {
  meta: { name: 'cabletally' },
  rules: { 'import-direction': { create: createVisitor } },
};
