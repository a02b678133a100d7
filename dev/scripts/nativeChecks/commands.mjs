import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const projectDirectory = fileURLToPath(new URL('../../..', import.meta.url));

export const resolvePackageFile = createRequire(import.meta.url).resolve;

/**
 * Resolves with standard output, and rejects on a non-zero exit code.
 * @param {string} executablePath
 * @param {string[]} commandArguments
 * @returns {Promise<string>}
 */
export async function runCommand(executablePath, commandArguments) {
  const { stdout } = await promisify(execFile)(executablePath, commandArguments, {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return stdout;
}

/**
 * @param {string} moduleSpecifier
 * @param {string[]} scriptArguments
 * @returns {Promise<string>}
 */
export function runPackageScript(moduleSpecifier, scriptArguments) {
  return runCommand(process.execPath, [resolvePackageFile(moduleSpecifier), ...scriptArguments]);
}
