import type { Services } from '../services/Services';

/** An unused path for a file (`suffix` is its extension) or a directory. */
export function createTemporaryPath({ fileStore, createId }: Services, suffix = ''): string {
  return `${fileStore.temporaryDirectory}/${createId()}${suffix}`;
}

/** Never rejects: the next launch empties the temporary directory. */
export function deleteTemporaryPath({ fileStore }: Services, path: string): Promise<void> {
  return fileStore.deletePath(path).catch(() => undefined);
}
