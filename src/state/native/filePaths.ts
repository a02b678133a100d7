const FILE_SCHEME = 'file://';

export function toFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function toFilePath(fileUri: string): string {
  if (!fileUri.startsWith(FILE_SCHEME)) {
    throw new Error(`fileUri must start with ${FILE_SCHEME}, received ${fileUri}`);
  }
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
