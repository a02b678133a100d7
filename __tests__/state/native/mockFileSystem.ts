// Importing this module before an adapter replaces react-native-fs with a temporary directory on
// disk. Like Android, it overwrites targets, creates no parents and rejects a missing path.
import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { CachesDirectoryPath, DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';

jest.mock('react-native-device-info', () => ({ getFreeDiskStorage: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => {
  const { createHash, randomUUID } = require('node:crypto');
  const fs = require('node:fs/promises');
  const rootDirectory = `${require('node:os').tmpdir()}/cagetally-${randomUUID()}`;
  return {
    DocumentDirectoryPath: `${rootDirectory}/files`,
    CachesDirectoryPath: `${rootDirectory}/cache`,
    exists: async (path: string) => require('node:fs').existsSync(path),
    stat: fs.stat,
    readFile: fs.readFile,
    writeFile: fs.writeFile,
    copyFile: fs.copyFile,
    moveFile: fs.rename,
    readdir: fs.readdir,
    mkdir: (path: string) => fs.mkdir(path, { recursive: true }),
    unlink: (path: string) => fs.rm(path, { recursive: true }),
    hash: async (path: string, algorithm: string) =>
      createHash(algorithm)
        .update(await fs.readFile(path))
        .digest('hex'),
  };
});

export const cacheDirectory = CachesDirectoryPath;
export const privateDirectory = DocumentDirectoryPath;

/** Creates the parent directories too, and returns `path`. */
export function createFile(path: string, text: string) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, text);
  return path;
}

export function listCachedNames() {
  return readdirSync(cacheDirectory);
}

beforeEach(() => {
  mkdirSync(cacheDirectory, { recursive: true });
  mkdirSync(privateDirectory, { recursive: true });
});

afterEach(() => rmSync(dirname(cacheDirectory), { recursive: true }));
