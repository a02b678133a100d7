// Checks everything about the phone builds that needs neither the Android SDK nor Xcode.
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import {
  listPermissionProblems,
  readReleasePermissions,
} from './nativeChecks/androidPermissions.mjs';
import { listAutolinkingProblems, resolveLinkedLibraries } from './nativeChecks/autolinking.mjs';
import { buildReleaseBundle } from './nativeChecks/buildReleaseBundle.mjs';
import { projectDirectory, runPackageScript } from './nativeChecks/commands.mjs';
import { listBundleProblems } from './nativeChecks/listBundleProblems.mjs';
import { listSceneProblems } from './nativeChecks/listSceneProblems.mjs';

const outputDirectory = join(projectDirectory, 'build/native-check');

async function checkProjects() {
  const android = await resolveLinkedLibraries('android');
  const ios = await resolveLinkedLibraries('ios');
  console.log(`Autolinking: ${android.length} Android and ${ios.length} iOS libraries`);

  const permissions = await readReleasePermissions(
    join(projectDirectory, 'android/app'),
    android.flatMap((library) => library.androidDirectories),
  );
  console.log(`Release permissions: ${permissions.join(', ')}`);

  return [
    ...listAutolinkingProblems('android', android),
    ...listAutolinkingProblems('ios', ios),
    ...listPermissionProblems(permissions),
    ...listSceneProblems(join(projectDirectory, 'ios/CageTally/Info.plist')),
  ];
}

async function runCodegen() {
  await runPackageScript('react-native/scripts/generate-codegen-artifacts.js', [
    `--path=${projectDirectory}`,
    '--targetPlatform=all',
    `--outputPath=${join(outputDirectory, 'codegen')}`,
    // Otherwise React Native's own specs are written into node_modules.
    '--forceOutputPath',
  ]);
  console.log('Codegen: generated for Android and iOS');
}

/** @param {'android' | 'ios'} platform */
async function checkBundle(platform) {
  const bundle = await buildReleaseBundle(platform, join(outputDirectory, platform));
  const sizeMb = (bundle.bytecodeBytes / 1_000_000).toFixed(2);
  console.log(`${platform}: ${bundle.sourcePaths.length} modules, ${sizeMb} MB of Hermes bytecode`);
  return listBundleProblems(bundle).map((problem) => `${platform}: ${problem}`);
}

await rm(outputDirectory, { recursive: true, force: true });
await runCodegen();
const results = await Promise.all([checkProjects(), checkBundle('android'), checkBundle('ios')]);
const problems = results.flat();

problems.forEach((problem) => console.error(`FAILED ${problem}`));
if (problems.length > 0) process.exitCode = 1;
else console.log('All native checks passed.');
