import { useEffect, useState } from 'react';
import { resolveStoredPath } from '../files/storedFiles';
import type { FileStore } from '../services/FileStore';
import { useDependencies } from './DependenciesContext';

async function findDisplayUri(fileStore: FileStore, path: string): Promise<string | null> {
  return (await fileStore.hasFile(path)) ? fileStore.getDisplayUri(path) : null;
}

/** `path` is relative when `isStored`. Undefined while loading, and null for a missing file. */
export function useFileUri(path: string, isStored: boolean): string | null | undefined {
  const { fileStore } = useDependencies();
  const absolutePath = isStored ? resolveStoredPath(fileStore, path) : path;
  const [result, setResult] = useState<{ absolutePath: string; uri: string | null }>();

  useEffect(() => {
    let isCurrent = true;
    void findDisplayUri(fileStore, absolutePath)
      .catch(() => null)
      .then((uri) => isCurrent && setResult({ absolutePath, uri }));
    return () => {
      isCurrent = false;
    };
  }, [fileStore, absolutePath]);

  return result?.absolutePath === absolutePath ? result.uri : undefined;
}
