import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { projectDirectory, runPackageScript } from './commands.mjs';

/** @typedef {{ packageName: string, androidDirectories: string[] }} LinkedLibrary */

/**
 * @param {'react-native-config' | 'resolve'} command
 * @param {'android' | 'ios' | 'apple'} platform
 */
async function runAutolinking(command, platform) {
  const commandArguments = [command, `--platform=${platform}`, '--json'];
  return JSON.parse(await runPackageScript('expo/bin/autolinking', commandArguments));
}

/**
 * Resolves React Native libraries and Expo modules, which are linked separately.
 * @param {'android' | 'ios'} platform
 * @returns {Promise<LinkedLibrary[]>}
 */
export async function resolveLinkedLibraries(platform) {
  const { dependencies } = await runAutolinking('react-native-config', platform);
  const { modules } = await runAutolinking('resolve', platform === 'ios' ? 'apple' : platform);
  return [
    ...Object.values(dependencies).map(({ name, platforms }) => ({
      packageName: name,
      androidDirectories: platforms.android ? [platforms.android.sourceDir] : [],
    })),
    ...modules.map(({ packageName, projects = [] }) => ({
      packageName,
      androidDirectories: projects.map((project) => project.sourceDir),
    })),
  ];
}

/**
 * @param {'android' | 'ios'} platform
 * @param {string} packageName
 * @returns {boolean}
 */
function hasNativeCode(platform, packageName) {
  const directoryNames = platform === 'ios' ? ['ios', 'apple'] : ['android'];
  const packageDirectory = join(projectDirectory, 'node_modules', packageName);
  return directoryNames.some((name) => existsSync(join(packageDirectory, name)));
}

/**
 * @param {'android' | 'ios'} platform
 * @param {LinkedLibrary[]} linkedLibraries
 * @returns {string[]}
 */
export function listAutolinkingProblems(platform, linkedLibraries) {
  const { dependencies } = JSON.parse(readFileSync(join(projectDirectory, 'package.json'), 'utf8'));
  const linkedNames = new Set(linkedLibraries.map((library) => library.packageName));
  return Object.keys(dependencies)
    .filter((packageName) => hasNativeCode(platform, packageName) && !linkedNames.has(packageName))
    .map((packageName) => `${platform}: ${packageName} has native code but is not autolinked`);
}
