import { mkdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { resolvePackageFile, runCommand, runPackageScript } from './commands.mjs';

const HERMES_COMPILERS = {
  darwin: 'hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

/**
 * Bundles and compiles index.js for release.
 * @param {'android' | 'ios'} platform
 * @param {string} outputDirectory
 * @returns {Promise<import('./listBundleProblems.mjs').ReleaseBundle>}
 */
export async function buildReleaseBundle(platform, outputDirectory) {
  const bundlePath = join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = join(outputDirectory, 'index.hbc');
  await mkdir(outputDirectory, { recursive: true });

  await runPackageScript('expo/bin/cli', [
    'export:embed',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  await runCommand(resolvePackageFile(HERMES_COMPILERS[process.platform]), [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  return {
    code: await readFile(bundlePath, 'utf8'),
    sourcePaths: JSON.parse(await readFile(sourceMapPath, 'utf8')).sources,
    bytecodeBytes: (await stat(bytecodePath)).size,
  };
}
