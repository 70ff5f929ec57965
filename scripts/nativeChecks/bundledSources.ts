import { parseSync, traverse } from '@babel/core';

const UNSHIPPED_PATH_PATTERN = /^(dev|e2e|testing)\/|\/__tests__\/|\.stories\./;

// The type check rejects the methods that Hermes lacks, such as `toSorted`. It
// accepts these globals, because some dependencies' types import Node's.
const UNAVAILABLE_GLOBALS = new Set([
  'Atomics',
  'BroadcastChannel',
  'Buffer',
  'CompressionStream',
  'crypto',
  'DecompressionStream',
  'Intl.DisplayNames',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'MessageChannel',
  'ReadableStream',
  'SharedArrayBuffer',
  'structuredClone',
  'TextDecoder',
  'TransformStream',
  'WebAssembly',
  'WritableStream',
]);

function findUnavailableGlobals(sourcePath: string, code: string): string[] {
  const syntaxTree = parseSync(code, {
    configFile: false,
    parserOpts: {
      plugins: sourcePath.endsWith('.ts')
        ? ['typescript']
        : ['typescript', 'jsx'],
    },
  });
  if (!syntaxTree) {
    throw new Error(`Babel produced no syntax tree for ${sourcePath}`);
  }
  const usedGlobals = new Set<string>();
  traverse(syntaxTree, {
    ReferencedIdentifier({ node, parent, scope }) {
      if (scope.getBinding(node.name)) {
        return;
      }
      usedGlobals.add(node.name);
      if (
        parent.type === 'MemberExpression' &&
        parent.property.type === 'Identifier'
      ) {
        const memberName = `${node.name}.${parent.property.name}`;
        usedGlobals.add(memberName.replace(/^global(This)?\./, ''));
      }
    },
  });
  return [...usedGlobals].filter(name => UNAVAILABLE_GLOBALS.has(name));
}

/** `sourcePath` is relative to the repository, with forward slashes. */
export function checkBundledSource(sourcePath: string, code: string): string[] {
  if (sourcePath.includes('node_modules/')) {
    return [];
  }
  if (UNSHIPPED_PATH_PATTERN.test(sourcePath)) {
    return [`${sourcePath} must not be in a release bundle`];
  }
  if (!/\.[jt]sx?$/.test(sourcePath)) {
    return [];
  }
  return findUnavailableGlobals(sourcePath, code).map(
    name => `${sourcePath} uses ${name}, which Hermes lacks`,
  );
}
