import { readFileSync } from 'node:fs';

const SCENE_KEYS = ['UIApplicationSceneManifest', 'UISceneDelegateClassName'];

/**
 * An Xcode 27 build terminates at launch without the scene life cycle.
 * @param {string} infoPlistPath
 * @returns {string[]}
 */
export function listSceneProblems(infoPlistPath) {
  const infoPlist = readFileSync(infoPlistPath, 'utf8');
  const missingKeys = SCENE_KEYS.filter((key) => !infoPlist.includes(`<key>${key}</key>`));
  return missingKeys.map((key) => `ios: Info.plist lacks ${key}`);
}
