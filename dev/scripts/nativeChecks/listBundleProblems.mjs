/**
 * `sourcePaths` start at the project directory, as in `/index.js`.
 * @typedef {{ code: string, sourcePaths: string[], bytecodeBytes: number }} ReleaseBundle
 */

const MAX_BYTECODE_BYTES = 8_000_000;
// Every build of three contains this text once.
const THREE_MARKER = 'Multiple instances of Three.js';

/**
 * @param {ReleaseBundle} bundle
 * @returns {string[]}
 */
export function listBundleProblems({ code, sourcePaths, bytecodeBytes }) {
  const problems = sourcePaths
    .filter((path) => path.startsWith('/dev/'))
    .map((path) => `the bundle contains the development file ${path}`);
  if (!sourcePaths.includes('/index.js')) {
    problems.push('the source map lacks /index.js, so development files cannot be identified');
  }
  const threeCopyCount = code.split(THREE_MARKER).length - 1;
  if (threeCopyCount !== 1) {
    problems.push(`expected 1 copy of three, found ${threeCopyCount}`);
  }
  if (code.includes('emitWarning')) {
    problems.push('the bundle contains emitWarning, which React Native does not define');
  }
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    problems.push(`bytecode must be at most ${MAX_BYTECODE_BYTES} bytes, found ${bytecodeBytes}`);
  }
  return problems;
}
