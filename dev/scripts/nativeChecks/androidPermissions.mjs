import configPlugins from 'expo/config-plugins.js';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

const EXPECTED_PERMISSIONS = ['android.permission.CAMERA', 'android.permission.VIBRATE'];
const PERMISSION_ELEMENTS = ['uses-permission', 'uses-permission-sdk-23'];
// In ascending merge priority. Some libraries select AndroidManifestNew.xml in build.gradle.
const MANIFEST_PATHS = [
  'src/main/AndroidManifest.xml',
  'src/main/AndroidManifestNew.xml',
  'src/release/AndroidManifest.xml',
];

/**
 * @param {string} moduleDirectory
 * @returns {Promise<{ name: string, isRemoval: boolean }[]>}
 */
async function readDeclarations(moduleDirectory) {
  const paths = MANIFEST_PATHS.map((path) => join(moduleDirectory, path)).filter(existsSync);
  const documents = await Promise.all(
    paths.map((path) => configPlugins.XML.readXMLAsync({ path })),
  );
  return documents
    .flatMap(({ manifest }) => PERMISSION_ELEMENTS.flatMap((element) => manifest[element] ?? []))
    .map(({ $: attributes }) => ({
      name: attributes['android:name'],
      isRemoval: attributes['tools:node'] === 'remove',
    }));
}

/**
 * Merges the manifests of the app and its libraries. Maven dependencies are not read.
 * @param {string} appDirectory
 * @param {string[]} libraryDirectories
 * @returns {Promise<string[]>}
 */
export async function readReleasePermissions(appDirectory, libraryDirectories) {
  const libraryDeclarations = (await Promise.all(libraryDirectories.map(readDeclarations))).flat();
  // A library's removal depends on the order of the libraries, so only the app's removals count.
  const permissions = new Set(
    libraryDeclarations.filter(({ isRemoval }) => !isRemoval).map(({ name }) => name),
  );
  for (const { name, isRemoval } of await readDeclarations(appDirectory)) {
    if (isRemoval) permissions.delete(name);
    else permissions.add(name);
  }
  return [...permissions].sort();
}

/**
 * @param {string[]} permissions
 * @returns {string[]}
 */
export function listPermissionProblems(permissions) {
  const unexpectedNames = permissions.filter((name) => !EXPECTED_PERMISSIONS.includes(name));
  const missingNames = EXPECTED_PERMISSIONS.filter((name) => !permissions.includes(name));
  return [
    ...unexpectedNames.map((name) => `android: the release manifest keeps ${name}`),
    ...missingNames.map((name) => `android: the release manifest lacks ${name}`),
  ];
}
