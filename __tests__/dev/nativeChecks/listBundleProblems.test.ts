import { listBundleProblems } from '../../../dev/scripts/nativeChecks/listBundleProblems.mjs';

const threeCode = "warn('WARNING: Multiple instances of Three.js being imported.');";
const validBundle = {
  code: threeCode,
  sourcePaths: ['/index.js', '/node_modules/library/dev/index.js'],
  bytecodeBytes: 8_000_000,
};

test('listBundleProblems accepts a bundle at the size limit', () => {
  expect(listBundleProblems(validBundle)).toEqual([]);
});

test.each([
  ['development file /dev/main.tsx', { sourcePaths: ['/index.js', '/dev/main.tsx'] }],
  ['lacks /index.js', { sourcePaths: ['/project/index.js'] }],
  ['1 copy of three, found 2', { code: threeCode.repeat(2) }],
  ['1 copy of three, found 0', { code: '' }],
  ['contains emitWarning', { code: `${threeCode}process.emitWarning();` }],
  ['8000000 bytes, found 8000001', { bytecodeBytes: 8_000_001 }],
])('listBundleProblems reports "%s"', (expectedText, overrides) => {
  expect(listBundleProblems({ ...validBundle, ...overrides })).toEqual([
    expect.stringContaining(expectedText),
  ]);
});
