import { checkBundledSource } from '../bundledSources';

it.each([
  'dev/demo.json',
  'testing/builders.ts',
  'src/db/__tests__/rows.ts',
  'src/components/ui/Button.stories.tsx',
])('refuses %s in a release bundle', sourcePath => {
  expect(checkBundledSource(sourcePath, '')).toEqual([
    `${sourcePath} must not be in a release bundle`,
  ]);
});

it.each([
  ['new TextDecoder()', 'TextDecoder'],
  ['structuredClone({})', 'structuredClone'],
  ['Buffer.from("a")', 'Buffer'],
  ['globalThis.crypto.randomUUID()', 'crypto'],
  ['new Intl.RelativeTimeFormat()', 'Intl.RelativeTimeFormat'],
])('reports the built-in in %s', (code, name) => {
  expect(checkBundledSource('src/a.ts', code)).toEqual([
    `src/a.ts uses ${name}, which Hermes lacks`,
  ]);
});

it('accepts an import that has the name of a missing built-in', () => {
  const code = 'import { Buffer } from "buffer"; Buffer.from("a");';

  expect(checkBundledSource('src/a.ts', code)).toEqual([]);
});
