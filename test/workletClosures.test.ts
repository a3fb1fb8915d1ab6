import { readdirSync, readFileSync } from 'node:fs';
import { findWorkletErrors } from './findWorkletErrors';

// Browsers and Jest run worklets on the JavaScript thread, so only a phone throws on these errors.
test('every worklet in src/ can run on the UI thread', () => {
  const sources = readdirSync('src', { recursive: true })
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
    .map((path) => [`src/${path}`, readFileSync(`src/${path}`, 'utf8')])
    .filter(([, source]) => /'worklet'|use(Animated|Derived|FrameCallback)|Gesture\./.test(source));
  expect(sources.length).toBeGreaterThan(0);
  expect(findWorkletErrors(Object.fromEntries(sources))).toEqual([]);
});

test.each([
  [
    'an imported function without the directive',
    `import { getSize } from './size';
     export function getArea() { 'worklet'; return getSize(); }`,
    'getSize is called on the UI thread',
  ],
  [
    'a callback that React Compiler moves out of the worklet',
    `import { useDerivedValue } from 'react-native-reanimated';
     export function useIds(items) { return useDerivedValue(() => items.get().map((item) => item.id)); }`,
    '_temp is called on the UI thread',
  ],
  [
    'a worklet that is defined after its caller',
    `export function getArea() { 'worklet'; return getSize(); }
     function getSize() { 'worklet'; return 1; }`,
    'getSize is captured before its definition',
  ],
  [
    'a captured default parameter',
    `import { SIZE } from './size';
     export function getArea(size = SIZE) { 'worklet'; return size; }`,
    'SIZE is a default parameter',
  ],
])('reports %s', (_, source, expectedError) => {
  expect(findWorkletErrors({ 'src/example.ts': source })).toEqual([
    expect.stringContaining(expectedError),
  ]);
});
